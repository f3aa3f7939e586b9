import { useEffect, useEffectEvent } from 'react';
import { useScreenOpening } from '@/hooks/useScreenOpening';
import { addDraftSource, type DraftBackup } from '@/services/draft-backup';

/** Registers the opened form. `buildBackup` is called when the image picker is about to open. */
export function useDraftBackup(buildBackup: () => DraftBackup): void {
  const { isPreloaded } = useScreenOpening();
  const buildLatestBackup = useEffectEvent(buildBackup);
  useEffect(() => {
    if (isPreloaded) return;
    return addDraftSource(() => buildLatestBackup());
  }, [isPreloaded]);
}
