import { useState, type PropsWithChildren } from 'react';
import { shallow } from 'zustand/shallow';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { CurrentListsContext, LifeListContext, useLists } from '@/hooks/useLists';
import type { LocalLists } from '@/lib/species-lists';

/** Keeps its identity until a species or its first sighting changes, since every pin and card reads it. */
function useLifeListIndex(lists: LocalLists | undefined) {
  const latestIndex = lists && new Map(lists.life.map((entry) => [entry.speciesId, entry.sightingId]));
  const [index, setIndex] = useState(latestIndex);
  if (!shallow(index, latestIndex)) setIndex(latestIndex);
  return index;
}

/** Applies the outbox to this year's lists once for the screens that stay mounted. */
export function ListsProvider({ children }: PropsWithChildren) {
  // Delayed, so that a save is confirmed before the other screens are updated.
  const lists = useDelayedValue(useLists().lists);
  const lifeListIndex = useLifeListIndex(lists);
  return (
    <CurrentListsContext value={lists}>
      <LifeListContext value={lifeListIndex}>{children}</LifeListContext>
    </CurrentListsContext>
  );
}
