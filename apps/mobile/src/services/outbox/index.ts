import type { User } from '@kievit/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useMe } from '@/hooks/useMe';
import type { ChangesById, LocalSighting } from '@/lib/logbook';
import { toPerson } from '@/lib/user';
import { getOutbox } from './account-outbox';
import type { OutboxEntry } from './core';

export type { EditableFields, OutboxEntry } from './core';

/** The signed-in account's outbox. */
export const useOutbox = () => getOutbox(useMe().id);

export function useOutboxEntries(): readonly OutboxEntry[] {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}

/** How many of this account's sightings have a create, edit or delete that has not reached the server. */
export const useUnsentCount = () => useOutboxEntries().length;

/** Removes an account's queue and queued photos from this phone. */
export const wipeOutbox = (accountId: string) => getOutbox(accountId).wipeQueue();

function toLocalSighting(entry: OutboxEntry, user: User): LocalSighting {
  const { sighting, localPhoto, localPhotoUri, status, errorCode } = entry;
  return {
    ...sighting,
    userId: user.id,
    observer: toPerson(user),
    rounded: false,
    photoId: sighting.photo?.id ?? null,
    photo: localPhoto
      ? { id: localPhoto.path, width: localPhoto.width, height: localPhoto.height }
      : sighting.photo,
    localPhotoUri,
    syncState: status,
    errorCode,
  };
}

/** The outbox as changes to apply on top of the server's data. */
export function usePendingChanges(): ChangesById<LocalSighting> {
  const me = useMe();
  const entries = useOutboxEntries();
  return useMemo(
    () =>
      new Map(
        entries.map((entry) => [
          entry.sighting.id,
          entry.operation === 'delete' ? null : toLocalSighting(entry, me),
        ]),
      ),
    [entries, me],
  );
}
