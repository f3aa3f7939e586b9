import {
  fromAmsterdam,
  isInFuture,
  latitudeSchema,
  LIMITS,
  longitudeSchema,
  RADAR_WINDOW_MS,
  roundToGrid,
  startOfAmsterdamDay,
  textSchema,
  type LatLng,
} from '@kievit/domain';
import type { SpeciesMatcher } from '@kievit/domain/imports';
import { z } from 'zod';

const ESCAPE_CATEGORY = 'X';

/** One row of eBird's "recent notable observations". Observer names are deliberately not read. */
const observationSchema = z.object({
  speciesCode: textSchema(50, 1),
  comName: z.string().default(''),
  sciName: z.string(),
  subId: textSchema(50, 1),
  obsDt: z
    .string()
    .transform((text) => ({ date: text.slice(0, 10), time: text.slice(11) || null }))
    .pipe(z.object({ date: z.iso.date(), time: z.iso.time().nullable() })),
  howMany: z.int().min(0).nullish(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  locName: textSchema(LIMITS.placeNameLength, 1).nullable().catch(null),
  locationPrivate: z.boolean(),
  obsValid: z.boolean().default(false),
  exoticCategory: z.string().nullish(),
});
type Observation = z.infer<typeof observationSchema>;

export interface ExternalItem extends LatLng {
  /** Identifies the item across polls: the checklist id and the species id. */
  sourceKey: string;
  speciesId: string;
  observedAt: Date;
  count: number;
  placeName: string | null;
  isPrivateLocation: boolean;
  isConfirmed: boolean;
}

/** Reads `obsDt` as Amsterdam time. A date without a time means noon, or `now` on the morning of that day. */
function parseObservedAt({ date, time }: Observation['obsDt'], now: Date): Date {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const [hour = 0, minute = 0] = (time ?? '12:00').split(':').map(Number);
  const observedAt = fromAmsterdam({ year, month, day, hour, minute });
  return !time && startOfAmsterdamDay(date) <= now && now < observedAt ? now : observedAt;
}

function toExternalItem(
  observation: Observation,
  matchSpecies: SpeciesMatcher,
  now: Date,
): ExternalItem | null {
  const { sciName, comName, subId, howMany, lat, lng, locationPrivate } = observation;
  const { species } = matchSpecies(sciName, comName);
  if (!species || howMany === 0 || observation.exoticCategory === ESCAPE_CATEGORY) return null;
  const observedAt = parseObservedAt(observation.obsDt, now);
  if (isInFuture(observedAt, now) || now.getTime() - observedAt.getTime() >= RADAR_WINDOW_MS) return null;
  return {
    sourceKey: `${subId}/${species.id}`,
    speciesId: species.id,
    observedAt,
    count: howMany ?? 1,
    // The exact point and the name of a private location, often an address, are never stored.
    ...(locationPrivate ? roundToGrid({ lat, lng }) : { lat, lng }),
    placeName: locationPrivate ? null : (observation.locName?.replaceAll('--', ', ') ?? null),
    isPrivateLocation: locationPrivate,
    isConfirmed: observation.obsValid,
  };
}

/** Returns the items for the radar, and the number of rows that do not match the format. */
export function parseFeed(rows: unknown[], matchSpecies: SpeciesMatcher, now: Date) {
  const observations = rows.flatMap((row) => observationSchema.safeParse(row).data ?? []);
  const distinctObservations = new Map(observations.map((row) => [`${row.subId}/${row.speciesCode}`, row]));

  // Subspecies of one checklist that map to the same species are summed.
  const itemsByKey = new Map<string, ExternalItem>();
  for (const observation of distinctObservations.values()) {
    const item = toExternalItem(observation, matchSpecies, now);
    if (!item) continue;
    const count = Math.min(item.count + (itemsByKey.get(item.sourceKey)?.count ?? 0), LIMITS.count.max);
    itemsByKey.set(item.sourceKey, { ...item, count });
  }
  return {
    items: [...itemsByKey.values()],
    invalidRowCount: rows.length - observations.length,
  };
}
