import { LIMITS } from '@kievit/domain';
import { hasEditedTime, hasExactPosition } from '@kievit/domain/imports';
import type { IdentifiedDetails, MatchedRow, StoredSighting } from './imported-sightings.ts';

/** The stored note is never truncated: `rowNote` is left out if both do not fit. */
function joinNotes(storedNote: string, rowNote: string): string {
  const note = `${storedNote}\n${rowNote}`.trim();
  return storedNote.includes(rowNote) || note.length > LIMITS.noteLength ? storedNote : note;
}

/** Returns the new values of `sighting`, which was imported without an exact position, for a `row` with one. */
export function refineSighting(sighting: StoredSighting, row: MatchedRow): IdentifiedDetails {
  const { id, isEdited, note } = sighting;
  if (!isEdited && !note) return { ...row, id };
  const { lat, lng } = hasExactPosition(sighting) ? sighting : row;
  return {
    id,
    speciesId: sighting.speciesId,
    observedAtMs: hasEditedTime(sighting) ? sighting.observedAtMs : row.observedAtMs,
    lat,
    lng,
    count: sighting.count,
    placeName: sighting.placeName ?? row.placeName,
    note: joinNotes(note ?? '', row.note ?? ''),
    // The narrower of the two, because the sighting now reveals values of the row.
    visibility: sighting.visibility === 'private' ? 'private' : row.visibility,
    origin: sighting.origin && row,
  };
}
