import type { Sighting } from '@kievit/domain';
import { placeNameOf, sightingSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeSighting } from '../access/visibility.ts';
import { empty, sql, type Queries, type Sql } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { personJson } from '../users/user.view.ts';

export type SightingRow = Omit<Sighting, 'observedAt' | 'createdAt' | 'updatedAt' | 'syncState'> &
  NamedSpot & { observedAt: Date; createdAt: Date; updatedAt: Date };

interface Selection {
  /** May use `s` (the sighting), `sp` (its species), `observer` and `spot` (its position as shown). */
  where: Sql;
  /** Further columns. */
  also?: Sql;
}

/** Selects the sightings that the viewer may see, as precisely as they may. Follow it with ORDER BY and LIMIT. */
export const selectSightings = (viewerId: string, { where, also }: Selection) => sql`
  SELECT s.id, s.user_id AS "userId", ${personJson('observer')} AS observer, s.species_id AS "speciesId",
    s.observed_at AS "observedAt", spot.*, s.count, s.note, s.photo_id AS "photoId",
    (SELECT json_build_object('id', id, 'width', width, 'height', height) FROM photo WHERE id = s.photo_id) AS photo,
    s.visibility, s.source, s.import_batch_id AS "importBatchId",
    s.created_at AS "createdAt", s.updated_at AS "updatedAt" ${also ? sql`, ${also}` : empty}
  FROM sighting s
  JOIN species sp ON sp.id = s.species_id
  JOIN app_user observer ON observer.id = s.user_id
  CROSS JOIN ${sightingSpot(viewerId, { sighting: 's', species: 'sp', observer: 'observer' })} spot
  WHERE (${where}) AND ${maySeeSighting(viewerId, 's')}`;

/** Converts `row` to its API representation. Columns selected through `also` are copied unchanged. */
export function toSighting<ExtraColumns = unknown>(
  row: SightingRow & NoInfer<ExtraColumns>,
  viewerId: string,
): Sighting & NoInfer<ExtraColumns> {
  const { cell, updatedAt, importBatchId, ...publicColumns } = row;
  return {
    ...(publicColumns as SightingRow & ExtraColumns),
    placeName: placeNameOf({ cell, placeName: row.placeName }),
    observedAt: row.observedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    syncState: 'synced',
    // The time of an edit would tell others that a rounded point had moved.
    updatedAt: row.userId === viewerId ? updatedAt.toISOString() : undefined,
    importBatchId: row.userId === viewerId ? importBatchId : undefined,
  };
}

/** Throws 404 for a sighting that is missing or not the viewer's to see. */
export async function readSighting(queries: Queries, viewerId: string, id: string): Promise<Sighting> {
  const [row] = await queries.prepared<SightingRow>(selectSightings(viewerId, { where: sql`s.id = ${id}` }));
  if (!row) throw notFound('sighting');
  return toSighting(row, viewerId);
}
