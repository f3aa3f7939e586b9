import { startOfAmsterdamYear } from '@kievit/domain';
import { maySeeSighting } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';

/** Condition that the `sighting` row aliased `s` was observed in `year`, Amsterdam time. */
export const isObservedInYear = (year: number) =>
  sql`s.observed_at >= ${startOfAmsterdamYear(year)} AND s.observed_at < ${startOfAmsterdamYear(year + 1)}`;

/** Scalar subquery: the number of species that `ownerId` logged in `year` in sightings visible to the viewer. */
export const countAnnualSpecies = (viewerId: string, ownerId: Sql, year: number) => sql`(
  SELECT count(*)::int FROM (
    SELECT DISTINCT s.species_id FROM sighting s
    WHERE s.user_id = ${ownerId} AND ${isObservedInYear(year)} AND ${maySeeSighting(viewerId, 's')}) annual_species)`;
