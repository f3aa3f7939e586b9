import { z } from 'zod';

// These schemas describe data that is already on phones. They do not reuse the API contracts, because a later
// change to a contract must not make a stored entry unreadable. See docs/logging.md before changing them.
export const ENTRY_VERSION = 1;

const editableFieldsSchema = z.object({
  speciesId: z.string(),
  observedAt: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeName: z.string().nullable(),
  count: z.number(),
  note: z.string(),
  visibility: z.enum(['private', 'friends', 'public']),
});
export type EditableFields = z.infer<typeof editableFieldsSchema>;

const dimensionsSchema = z.object({ width: z.number(), height: z.number() });

const snapshotSchema = editableFieldsSchema.extend({
  id: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  photo: dimensionsSchema.extend({ id: z.string() }).nullable(),
  source: z.enum(['app', 'import']),
  createdAt: z.string(),
});
/** A sighting with all local edits applied. */
export type SightingSnapshot = z.infer<typeof snapshotSchema>;

export const storedEntrySchema = z.object({
  version: z.literal(ENTRY_VERSION),
  operation: z.enum(['create', 'update', 'delete']),
  /** Entries are sent in ascending order. */
  sequence: z.number(),
  /** Incremented by each edit or delete, so that the response to an older revision cannot remove a newer one. */
  revision: z.number(),
  sighting: snapshotSchema,
  /** The PATCH body. `photoId: null` means that the photo was removed, or replaced by `localPhoto`. */
  changes: editableFieldsSchema.extend({ photoId: z.null() }).partial(),
  localPhoto: dimensionsSchema.extend({ path: z.string(), uploadedId: z.string().nullable() }).nullable(),
  status: z.enum(['queued', 'failed']),
  failureCount: z.number(),
  errorCode: z.string().nullable(),
});
export type StoredEntry = z.infer<typeof storedEntrySchema>;

export interface OutboxEntry extends StoredEntry {
  /** The absolute URI of `localPhoto`. It is never stored, because an app update moves the directory. */
  localPhotoUri: string | null;
}

/** A JPEG outside the outbox, such as the image picker's cache file. */
export interface PhotoInput {
  uri: string;
  width: number;
  height: number;
}
