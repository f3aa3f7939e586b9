import { z } from 'zod';
import { radarItemSchema } from '../contracts/radar.ts';

const monthlyCountsSchema = z.array(z.int()).length(12);

export const statsSchema = z
  .object({
    year: z.int(),
    firstYear: z.int().nullable().describe('Year of the earliest sighting; null without sightings'),
    sightingCount: z.int().describe('Sightings in all years'),
    lifeSpeciesCount: z.int(),
    yearSpeciesCount: z.int(),
    speciesPerMonth: monthlyCountsSchema.describe('Distinct species per month of `year`, January first'),
    previousYearSpeciesPerMonth: monthlyCountsSchema,
  })
  .meta({ id: 'Stats' });
export type Stats = z.infer<typeof statsSchema>;

/** The latest report of a wished species that the viewer may see. */
export const wishReportSchema = radarItemSchema
  .pick({ id: true, speciesId: true, origin: true, observedAt: true, lat: true, lng: true, rounded: true })
  .extend({ placeName: z.string().nullable() })
  .meta({ id: 'WishReport' });
export type WishReport = z.infer<typeof wishReportSchema>;
