import { LIMITS } from '@kievit/domain';
import type { IdentifiedDetails, MatchedRow, StoredSighting } from './imported-sightings.ts';

/** The stored note is never truncated: `rowNote` is left out if both do not fit. */
function joinNotes(storedNote: string, rowNote: string): string {
  const note = `${storedNote}\n${rowNote}`.trim();
  return storedNote.includes(rowNote) || note.length > LIMITS.noteLength ? storedNote : note;
}

/** Returns the new values of `sighting`, which has no exact position, for a `row` of that day which has one. */
export function refineSighting(sighting: StoredSighting, row: MatchedRow): IdentifiedDetails {
  const { id, isEdited, note } = sighting;
  if (!isEdited && !note) return { ...row, id };
  return {
    ...row,
    id,
    count: sighting.count,
    placeName: sighting.placeName ?? row.placeName,
    note: joinNotes(note ?? '', row.note ?? ''),
    visibility: sighting.visibility === 'private' ? 'private' : row.visibility,
  };
}
