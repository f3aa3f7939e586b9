import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { accountKey, readStored, storeEssential } from './storage';

const positionSchema = z.object({ lat: z.number(), lng: z.number() });

const photoSchema = z.object({
  uri: z.string(),
  width: z.number(),
  height: z.number(),
  takenAt: z.string().optional(),
  position: positionSchema.optional(),
});

/** A stored format: later releases must still parse it. The values are form input, so they may be invalid. */
const draftBackupSchema = z.object({
  /** The sighting that is being edited, or null for a new one. */
  sightingId: z.string().nullable(),
  values: z
    .object({
      speciesId: z.string(),
      observedAt: z.string(),
      location: positionSchema.extend({ placeName: z.string().nullable() }).nullable(),
      count: z.string(),
      note: z.string(),
      visibility: z.enum(['private', 'friends', 'public']).nullable(),
      photo: z.union([photoSchema, z.literal('unchanged')]).nullable(),
    })
    .partial(),
});
export type DraftBackup = z.infer<typeof draftBackupSchema>;

type DraftSource = () => DraftBackup;

/** One per opened form, topmost last. */
let draftSources: DraftSource[] = [];

const getStorageKey = (accountId: string) => accountKey(accountId, 'draft-backup');

export const hasDraftSource = () => draftSources.length > 0;

/** Returns a function that removes `source`. */
export function addDraftSource(source: DraftSource): () => void {
  draftSources.push(source);
  return () => {
    draftSources = draftSources.filter((candidate) => candidate !== source);
  };
}

/**
 * Keeps the topmost form's draft in storage until `task` settles. Android can destroy the app while the camera
 * is in the foreground; `task` then never settles, and the backup remains for `takeDraftBackup`.
 */
export async function runTaskWithDraftBackup<Result>(
  accountId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const getBackup = draftSources.at(-1);
  if (!getBackup) return task();
  const storageKey = getStorageKey(accountId);
  // A storage error must not fail `task`: the draft is still in memory.
  await storeEssential(storageKey, getBackup()).catch(() => undefined);
  try {
    return await task();
  } finally {
    await AsyncStorage.removeItem(storageKey).catch(() => undefined);
  }
}

/** Returns the backup of `accountId` and removes it from storage, or returns null when there is none. */
export async function takeDraftBackup(accountId: string): Promise<DraftBackup | null> {
  const storageKey = getStorageKey(accountId);
  const storedValue = await readStored(storageKey);
  if (storedValue === null) return null;
  await AsyncStorage.removeItem(storageKey);
  return draftBackupSchema.parse(storedValue);
}
