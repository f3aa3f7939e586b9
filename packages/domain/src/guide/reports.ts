import { z } from 'zod';
import { pageSchema } from '../contracts/common.ts';
import { radarItemSchema } from '../contracts/radar.ts';

export const MAX_SPECIES_REPORTS = 20;

/** The newest public report of a species in one 1 km cell. */
const speciesReportSchema = radarItemSchema
  .pick({
    id: true,
    count: true,
    lat: true,
    lng: true,
    rounded: true,
    placeName: true,
    observedAt: true,
    origin: true,
    reports: true,
  })
  .meta({ id: 'SpeciesReport' });
export type SpeciesReport = z.infer<typeof speciesReportSchema>;

export const speciesReportsSchema = pageSchema(speciesReportSchema).extend({
  total: z.int().describe('All reports of the last 7 days, including those in cells that are not listed'),
});
export type SpeciesReports = z.infer<typeof speciesReportsSchema>;
