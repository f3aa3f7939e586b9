import { MINUTE_MS, SECOND_MS } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { BUNDLED_CATALOGUE, indexCatalogue } from '@/lib/catalogue';
import { fetchCatalogue } from '@/services/api/species';
import { keptOffline } from '@/services/query-client';

/** After the first screen has been rendered, and before the first keystroke. */
const SEARCH_INDEX_DELAY_MS = 2 * SECOND_MS;

const CatalogueContext = createContext(BUNDLED_CATALOGUE);

/** One query for the whole app, since every row of every list reads the catalogue. */
export function CatalogueProvider({ children }: PropsWithChildren) {
  const { data } = useQuery({
    queryKey: ['catalogue'],
    queryFn: fetchCatalogue,
    staleTime: MINUTE_MS,
    refetchInterval: 10 * MINUTE_MS,
    ...keptOffline(),
  });
  const catalogue = useMemo(() => (data ? indexCatalogue(data) : BUNDLED_CATALOGUE), [data]);
  useEffect(() => {
    const timer = setTimeout(catalogue.prepareSearch, SEARCH_INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [catalogue]);
  return <CatalogueContext value={catalogue}>{children}</CatalogueContext>;
}

/** The server's catalogue once fetched, and the bundled one until then: it is never loading. */
export const useCatalogue = () => use(CatalogueContext);

export const useSpecies = (id: string) => useCatalogue().get(id);
