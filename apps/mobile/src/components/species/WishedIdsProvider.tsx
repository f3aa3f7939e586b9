import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { WishedIdsContext, wishesQuery } from '@/hooks/useWishes';

/** One query for the whole app, since every pin, feed card and guide row reads the wish list. */
export function WishedIdsProvider({ children }: PropsWithChildren) {
  const { data: wishes } = useQuery(wishesQuery);
  const wishedIds = new Set(wishes?.map(({ speciesId }) => speciesId));
  return <WishedIdsContext value={wishedIds}>{children}</WishedIdsContext>;
}
