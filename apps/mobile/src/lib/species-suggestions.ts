export type SuggestionSection = 'recent' | 'nearby' | 'likely';

/** A row of the species picker: a section heading or a species. */
export type PickerRow = { section: SuggestionSection } | { speciesId: string };

const SECTIONS = [
  { section: 'recent', maxLength: 6 },
  { section: 'nearby', maxLength: 8 },
  { section: 'likely', maxLength: Infinity },
] as const;

/** Lists each species once, in the first section that has room for it. Empty sections get no heading. */
export function buildSuggestionRows(
  speciesIdsBySection: Record<SuggestionSection, readonly string[]>,
): PickerRow[] {
  const listedIds = new Set<string>();
  const rows: PickerRow[] = [];
  for (const { section, maxLength } of SECTIONS) {
    const speciesIds = [...new Set(speciesIdsBySection[section])]
      .filter((id) => !listedIds.has(id))
      .slice(0, maxLength);
    if (speciesIds.length > 0) rows.push({ section });
    for (const speciesId of speciesIds) {
      listedIds.add(speciesId);
      rows.push({ speciesId });
    }
  }
  return rows;
}
