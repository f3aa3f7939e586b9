import { MINUTE_MS } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { BUNDLED_CATALOGUE, indexCatalogue } from '@/lib/catalogue';
import { fetchCatalogue } from '@/services/api/species';
import { keptOffline } from '@/services/query-client';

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
  return <CatalogueContext value={catalogue}>{children}</CatalogueContext>;
}

/** The server's catalogue once fetched, and the bundled one until then: it is never loading. */
export const useCatalogue = () => use(CatalogueContext);

export const useSpecies = (id: string) => useCatalogue().get(id);
