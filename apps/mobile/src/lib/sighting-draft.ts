import {
  countSchema,
  fromAmsterdam,
  isInFuture,
  observedAtSchema,
  sightingFieldsSchema,
  speciesIdSchema,
  visibilitySchema,
  type LatLng,
  type Sighting,
} from '@kievit/domain';
import { nearestPlace } from '@kievit/domain/catalogue';
import { z } from 'zod';
import type { EditableFields } from '@/services/outbox/core';
import type { PickedPhoto } from '@/services/pick-photo';

export interface NamedLocation extends LatLng {
  placeName: string | null;
}

export const nameLocation = ({ lat, lng }: LatLng): NamedLocation => ({
  lat,
  lng,
  placeName: nearestPlace({ lat, lng })?.name ?? null,
});

export const IN_FUTURE_MESSAGE = 'observedAt may not be in the future';

/** The values of the sighting form, validated with the server's field schemas. */
export const sightingDraftSchema = z.object({
  speciesId: speciesIdSchema,
  /** Null until the user chooses a time. */
  observedAt: observedAtSchema
    .refine((observedAt) => !isInFuture(observedAt, Date.now()), IN_FUTURE_MESSAGE)
    .nullable(),
  /** Null until the user chooses a place. A GPS fix is never written here, so it cannot overwrite that choice. */
  location: z.custom<NamedLocation | null>(),
  count: z.string().trim().regex(/^\d+$/).transform(Number).pipe(countSchema),
  note: sightingFieldsSchema.shape.note.unwrap().unwrap(),
  /** Null until the user chooses one. */
  visibility: visibilitySchema.nullable(),
  /** `unchanged` is the photo that an edited sighting already has. */
  photo: z.custom<PickedPhoto | 'unchanged' | null>(),
});
export type SightingDraft = z.input<typeof sightingDraftSchema>;
export type ValidDraft = z.output<typeof sightingDraftSchema>;

export function buildNewDraft(speciesId = '', photo: PickedPhoto | null = null): SightingDraft {
  return { speciesId, observedAt: null, location: null, count: '1', note: '', visibility: null, photo };
}

export function buildEditDraft(sighting: Sighting): SightingDraft {
  const { speciesId, observedAt, lat, lng, placeName, count, note, visibility, photo } = sighting;
  return {
    speciesId,
    observedAt,
    location: lat === null || lng === null ? null : { lat, lng, placeName },
    count: String(count),
    note,
    visibility,
    photo: photo ? 'unchanged' : null,
  };
}

export const getPickedPhoto = ({ photo }: Pick<SightingDraft, 'photo'>) =>
  photo === 'unchanged' ? null : photo;

export function listChangedFields(initial: SightingDraft, draft: SightingDraft): (keyof SightingDraft)[] {
  return sightingDraftSchema
    .keyof()
    .options.filter((name) => JSON.stringify(initial[name]) !== JSON.stringify(draft[name]));
}

/** Only the edited fields, so that an edit does not revert what another phone changed in the others. */
export function buildChanges(initial: SightingDraft, draft: ValidDraft): Partial<EditableFields> {
  const { speciesId, observedAt, location, count, note, visibility } = draft;
  const changedFields = listChangedFields(initial, { ...draft, count: String(count) });
  return {
    ...(changedFields.includes('speciesId') && { speciesId }),
    ...(changedFields.includes('observedAt') && observedAt && { observedAt }),
    ...(changedFields.includes('location') && location),
    ...(changedFields.includes('count') && { count }),
    ...(changedFields.includes('note') && { note }),
    ...(changedFields.includes('visibility') && visibility && { visibility }),
  };
}

/** The ISO instant of a `YYYY-MM-DD` day and an `HH:MM` time in Amsterdam. */
export function combineDayAndTime(calendarDay: string, clockTime: string): string {
  const [year = 0, month = 0, day = 0] = calendarDay.split('-').map(Number);
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return fromAmsterdam({ year, month, day, hour, minute }).toISOString();
}
