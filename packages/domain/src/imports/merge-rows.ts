import { LIMITS } from '../rules/limits.ts';
import { isImportable, isPrivacyFlag, type ParsedRow } from './parse-row.ts';
import { sanitizeText } from './parse-values.ts';

/** The rows of one species at one time and place. */
interface RowGroup {
  firstRow: ParsedRow;
  sourceNames: Set<string>;
  recordIds: Set<string>;
  subgroupKeys: Set<string>;
}

const getGroupKey = ({ speciesId, sourceName, observedAt, position, placeName }: ParsedRow) =>
  [speciesId ?? sourceName, observedAt, position ? `${position.lat},${position.lng}` : placeName].join('|');

const getSubgroupKey = ({ recordId, subgroup }: ParsedRow) => `${recordId}|${subgroup}`;

const createGroup = (firstRow: ParsedRow): RowGroup => ({
  firstRow,
  sourceNames: new Set([firstRow.sourceName]),
  recordIds: new Set([firstRow.recordId]),
  subgroupKeys: new Set([getSubgroupKey(firstRow)]),
});

/** True for another subspecies or another subgroup of a record. Any other repetition is a duplicate. */
function hasOtherIndividuals(group: RowGroup, row: ParsedRow): boolean {
  if (!group.sourceNames.has(row.sourceName)) return true;
  const isSameRecord = row.recordId !== '' && group.recordIds.has(row.recordId);
  return isSameRecord && !group.subgroupKeys.has(getSubgroupKey(row));
}

function mergeIntoGroup(group: RowGroup, row: ParsedRow): void {
  const { firstRow } = group;
  const count = (firstRow.count ?? 0) + (row.count ?? 0);
  const note = firstRow.note.includes(row.note) ? firstRow.note : `${firstRow.note}\n${row.note}`;
  const flags = new Set([...firstRow.flags, ...row.flags.filter(isPrivacyFlag)]).add('countSummed');
  if (count > LIMITS.count.max) flags.add('countCapped');
  if (note.length > LIMITS.noteLength) flags.add('noteTruncated');

  firstRow.count = Math.min(count, LIMITS.count.max);
  firstRow.note = sanitizeText(note, LIMITS.noteLength);
  firstRow.flags = [...flags];
  row.speciesId = null;
  row.reason = 'mergedIntoPreviousRow';
  group.sourceNames.add(row.sourceName);
  group.recordIds.add(row.recordId);
  group.subgroupKeys.add(getSubgroupKey(row));
}

/**
 * Returns a function to call with each row in file order. It sums rows that describe different individuals
 * of one sighting, which duplicate matching would otherwise discard. It mutates both rows of a merge.
 */
export function createRowMerger(): (row: ParsedRow) => void {
  const firstRows = new Map<string, ParsedRow>();
  // Most keys occur once, so a group is only allocated for the second row.
  const groups = new Map<string, RowGroup>();
  return (row) => {
    if (!isImportable(row)) return;
    const key = getGroupKey(row);
    const firstRow = firstRows.get(key);
    if (!firstRow) {
      firstRows.set(key, row);
      return;
    }
    const group = groups.get(key) ?? createGroup(firstRow);
    groups.set(key, group);
    if (hasOtherIndividuals(group, row)) mergeIntoGroup(group, row);
  };
}
