import { z } from 'zod';
import { MINUTE_MS, type Instant } from '../rules/amsterdam-time.ts';
import { LIMITS } from '../rules/limits.ts';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  queryNumber,
  searchTextSchema,
  textSchema,
} from './common.ts';
import { speciesIdSchema } from './species.ts';
import { personSchema } from './users.ts';

export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

export const EARLIEST_YEAR = 1900;
const FUTURE_GRACE_MS = 5 * MINUTE_MS;

/** The form and the server each ask this of their own clock, so it is not part of the schema. */
export const isInFuture = (observedAt: Instant, now: Instant) =>
  new Date(observedAt).getTime() > new Date(now).getTime() + FUTURE_GRACE_MS;

export const observedAtSchema = instantSchema.refine(
  (instant) => Date.parse(instant) >= Date.UTC(EARLIEST_YEAR, 0),
  `May not be before ${EARLIEST_YEAR}`,
);
export const countSchema = z.int().min(LIMITS.count.min).max(LIMITS.count.max);

/** What an observer fills in. */
export const sightingFieldsSchema = z.object({
  speciesId: speciesIdSchema,
  observedAt: observedAtSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  count: countSchema,
  visibility: visibilitySchema,
  placeName: textSchema(LIMITS.placeNameLength).nullish(),
  note: textSchema(LIMITS.noteLength).nullish(),
  photoId: idSchema.nullish(),
});
export type SightingFields = z.infer<typeof sightingFieldsSchema>;

export const newSightingSchema = sightingFieldsSchema.extend({ id: idSchema }).meta({ id: 'NewSighting' });
export type NewSighting = z.infer<typeof newSightingSchema>;

export const sightingChangesSchema = sightingFieldsSchema
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give lat and lng together')
  .meta({ id: 'SightingChanges' });
export type SightingChanges = z.infer<typeof sightingChangesSchema>;

export const photoSchema = z.object({ id: idSchema, width: z.int(), height: z.int() }).meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const photoQuerySchema = z.object({ size: z.enum(['small', 'full']).default('full') });
export type PhotoQuery = z.infer<typeof photoQuerySchema>;
export type PhotoSize = PhotoQuery['size'];

/** A sighting as one viewer may see it. */
export const sightingSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    observer: personSchema,
    speciesId: speciesIdSchema,
    observedAt: instantSchema,
    lat: z.number().nullable().describe('Only an imported sighting can lack a position'),
    lng: z.number().nullable(),
    rounded: z.boolean().describe('The position is the centre of a 1 km cell'),
    placeName: z.string().nullable(),
    count: z.int(),
    note: z.string(),
    photoId: idSchema.nullable(),
    photo: photoSchema.nullable(),
    visibility: visibilitySchema,
    source: z.enum(['app', 'import']),
    syncState: z.enum(['queued', 'synced', 'failed']),
    createdAt: instantSchema,
    updatedAt: instantSchema.optional().describe('For the owner only'),
    importBatchId: idSchema.nullish().describe('For the owner only'),
  })
  .meta({ id: 'Sighting' });
export type Sighting = z.infer<typeof sightingSchema>;

export const sightingsQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional().describe('Finds species names, places and notes'),
  speciesId: speciesIdSchema.optional(),
});
export type SightingsQuery = z.infer<typeof sightingsQuerySchema>;

export const yearQuerySchema = z.object({
  year: queryNumber(z.int().min(EARLIEST_YEAR).max(2200)).optional(),
});
export type YearQuery = z.infer<typeof yearQuerySchema>;

const listEntrySchema = z.object({
  speciesId: speciesIdSchema,
  firstSeenAt: instantSchema,
  sightingId: idSchema,
  /** In own lists only: the sighting that replaces the first if that is deleted offline, or null without one. */
  secondSightingId: idSchema.nullish(),
  secondSeenAt: instantSchema.nullish(),
  /** In own lists only: the species has at least this many sightings in the list's period. Exact below 10. */
  sightingCount: z.int().optional(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** Both lists run from the latest addition to the earliest. */
export const listsSchema = z
  .object({ year: z.int(), annual: z.array(listEntrySchema), life: z.array(listEntrySchema) })
  .meta({ id: 'Lists' });
export type Lists = z.infer<typeof listsSchema>;
