import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';
import {
  createNameSchema,
  idSchema,
  instantSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
} from './common.ts';
import { speciesIdSchema } from './species.ts';

export const RADAR_RADII_KM = [5, 10, 25, 50] as const;
export const radarRadiusSchema = z.literal(RADAR_RADII_KM);
export type RadarRadiusKm = z.infer<typeof radarRadiusSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const displayNameSchema = createNameSchema(LIMITS.displayName);
const timeOfDaySchema = z.iso.time({ precision: -1 });

/** All that one user ever learns of another's account. */
export const personSchema = z
  .object({ id: idSchema, displayName: z.string(), avatarId: idSchema.nullable() })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

const userSettingsSchema = z.object({
  displayName: displayNameSchema,
  avatarId: idSchema.nullable(),
  language: languageSchema,
  homeLat: latitudeSchema.nullable(),
  homeLng: longitudeSchema.nullable(),
  radarRadiusKm: radarRadiusSchema,
  notifyWish: z.boolean(),
  notifyRareNearby: z.boolean(),
  notifyFriends: z.boolean(),
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  pushToken: textSchema(500, 1).nullable(),
});

export const userSchema = userSettingsSchema
  .extend({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable().describe('Null until chosen after the first sign-in'),
    createdAt: instantSchema,
    deletionRequestedAt: instantSchema.nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = userSettingsSchema.partial().meta({ id: 'UserChanges' });
export type UserChanges = z.infer<typeof userChangesSchema>;

export const wishSchema = z
  .object({ speciesId: speciesIdSchema, addedAt: instantSchema })
  .meta({ id: 'WishBird' });
export type Wish = z.infer<typeof wishSchema>;
