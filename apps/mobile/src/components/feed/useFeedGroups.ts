import { groupFeedBatches, sortBestFirst, type FeedBatch, type FeedGroup } from '@kievit/domain/feed';
import { useMemo } from 'react';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useWishedIds } from '@/hooks/useWishes';

/** One group per card, newest card first, each with its best bird first. */
export function useFeedGroups(batches: FeedBatch[] | undefined): FeedGroup[] {
  const catalogue = useCatalogue();
  const wishedIds = useWishedIds();
  return useMemo(() => {
    const getRarity = (speciesId: string) => catalogue.get(speciesId).rarity;
    const groups = groupFeedBatches(batches ?? []);
    return groups.map((group) => sortBestFirst(group, { getRarity, wishedIds }));
  }, [batches, catalogue, wishedIds]);
}
