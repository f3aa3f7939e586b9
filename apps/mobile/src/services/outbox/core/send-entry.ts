import type { Sighting } from '@kievit/domain';
import { ApiError } from '../../api/api-error.ts';
import type { OutboxDependencies, OutboxTransport } from './dependencies.ts';
import type { StoredEntry } from './entry.ts';
import { getErrorCode } from './retry-policy.ts';

const DELETED_CODES = { create: 'sighting_deleted', update: 'not_found', delete: 'not_found' };

/** Resolves with the server's id for the photo at the relative `path`. */
export async function uploadLocalPhoto(
  { photoFiles, transport }: OutboxDependencies,
  path: string,
): Promise<string> {
  const uri = await photoFiles.uriOf(path);
  if (!uri) throw new ApiError('photo_missing', `Queued photo ${path} does not exist`, 400);
  return (await transport.uploadPhoto(uri)).id;
}

function sendUpdate(transport: OutboxTransport, { sighting, changes, localPhoto }: StoredEntry) {
  return transport.updateSighting(
    sighting.id,
    localPhoto ? { ...changes, photoId: localPhoto.uploadedId } : changes,
  );
}

async function sendCreate(transport: OutboxTransport, entry: StoredEntry): Promise<Sighting> {
  const { lat, lng, photo, source, createdAt, ...fields } = entry.sighting;
  if (lat === null || lng === null)
    throw new ApiError('invalid', `New sighting ${fields.id} has no lat and lng`, 400);
  const created = await transport.createSighting({
    ...fields,
    lat,
    lng,
    photoId: entry.localPhoto?.uploadedId,
  });
  // If an earlier POST committed and its response was lost, the server ignored this one and its edits.
  return Object.keys(entry.changes).length > 0 ? sendUpdate(transport, entry) : created;
}

/** Idempotent. Resolves with the server's sighting, or with null when the sighting has been deleted. */
export async function sendEntry(transport: OutboxTransport, entry: StoredEntry): Promise<Sighting | null> {
  try {
    if (entry.operation === 'create') return await sendCreate(transport, entry);
    if (entry.operation === 'update') return await sendUpdate(transport, entry);
    await transport.deleteSighting(entry.sighting.id);
    return null;
  } catch (error) {
    if (getErrorCode(error) === DELETED_CODES[entry.operation]) return null;
    throw error;
  }
}
