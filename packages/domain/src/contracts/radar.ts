import { z } from 'zod';
import { DAY_MS } from '../rules/amsterdam-time.ts';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema, queryNumber } from './common.ts';
import { speciesIdSchema } from './species.ts';
import { radarRadiusSchema } from './users.ts';

export const RADAR_WINDOW_MS = 7 * DAY_MS;

export const radarModeSchema = z.enum(['nearby', 'nationwide']);
export type RadarMode = z.infer<typeof radarModeSchema>;

export const radarFilterSchema = z.enum(['wish', 'rare', 'wish,rare', 'all']);
export type RadarFilter = z.infer<typeof radarFilterSchema>;

/** The lowest rarity that counts as rare. */
export const RARE_FROM = { nearby: 3, nationwide: 4 } as const satisfies Record<RadarMode, number>;
export const DEFAULT_RADAR_FILTER: Record<RadarMode, RadarFilter> = {
  nearby: 'wish,rare',
  nationwide: 'rare',
};

export const radarQuerySchema = z
  .object({
    lat: queryNumber(latitudeSchema).optional(),
    lng: queryNumber(longitudeSchema).optional(),
    radiusKm: queryNumber(radarRadiusSchema).default(10),
    mode: radarModeSchema.default('nearby'),
    filter: radarFilterSchema.optional(),
  })
  .refine(
    ({ mode, lat, lng }) => mode === 'nationwide' || (lat !== undefined && lng !== undefined),
    'The nearby radar needs lat and lng',
  )
  .refine(
    ({ mode, filter }) => mode === 'nearby' || filter !== 'all',
    'The nationwide radar has no "all" filter',
  );
export type RadarQuery = z.infer<typeof radarQuerySchema>;

export const radarItemSchema = z
  .object({
    id: idSchema.describe('For a community item, the id of its sighting'),
    speciesId: speciesIdSchema,
    count: z.int().nullable(),
    lat: z.number(),
    lng: z.number(),
    rounded: z.boolean().describe('The position is the centre of a 1 km cell'),
    placeName: z.string(),
    distanceKm: z.number().nullable(),
    observedAt: instantSchema,
    origin: z.enum(['community', 'external']),
    photoId: idSchema.nullable(),
    rarity: z.int(),
    wished: z.boolean(),
    reports: z.int().describe('Reports of this species in this 1 km cell'),
  })
  .meta({ id: 'RadarItem' });
export type RadarItem = z.infer<typeof radarItemSchema>;

export const radarSchema = z
  .object({ items: z.array(radarItemSchema), total: z.int(), fetchedAt: instantSchema })
  .meta({ id: 'Radar' });
export type Radar = z.infer<typeof radarSchema>;
