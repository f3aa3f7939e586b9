import { useMemo, type PropsWithChildren } from 'react';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { LifeListContext, useLists } from '@/hooks/useLists';

/** Indexes the life list once for the whole app, since every pin and card reads it. */
export function LifeListProvider({ children }: PropsWithChildren) {
  // Delayed, so that a save is confirmed before the marks in the other tabs are updated.
  const entries = useDelayedValue(useLists().lists?.life);
  const lifeList = useMemo(
    () => entries && new Map(entries.map((entry) => [entry.speciesId, entry])),
    [entries],
  );
  return <LifeListContext value={lifeList}>{children}</LifeListContext>;
}
