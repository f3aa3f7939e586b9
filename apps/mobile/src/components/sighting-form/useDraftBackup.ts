import { useEffect, useEffectEvent } from 'react';
import { addDraftSource, type DraftBackup } from '@/services/draft-backup';

/** Registers the mounted form. `buildBackup` is called when the image picker is about to open. */
export function useDraftBackup(buildBackup: () => DraftBackup): void {
  const buildLatestBackup = useEffectEvent(buildBackup);
  useEffect(() => addDraftSource(() => buildLatestBackup()), []);
}
