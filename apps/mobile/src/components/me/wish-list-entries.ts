import type { Wish } from '@kievit/domain';
import type { WishReport } from '@kievit/domain/me';

export interface WishListEntry {
  speciesId: string;
  /** Null if the species has no visible report; undefined while the reports have not loaded. */
  report: WishReport | null | undefined;
}

/** Reported species come first, in the order of `reports`. The others keep the order of `wishes`. */
export function buildWishListEntries(wishes: Wish[], reports: WishReport[] | undefined): WishListEntry[] {
  if (!reports) return wishes.map(({ speciesId }) => ({ speciesId, report: undefined }));
  const wishedIds = new Set(wishes.map(({ speciesId }) => speciesId));
  const reportedIds = new Set(reports.map(({ speciesId }) => speciesId));
  return [
    // `reports` can still contain a species that was just removed from `wishes`.
    ...reports
      .filter(({ speciesId }) => wishedIds.has(speciesId))
      .map((report) => ({ speciesId: report.speciesId, report })),
    ...wishes
      .filter(({ speciesId }) => !reportedIds.has(speciesId))
      .map(({ speciesId }) => ({ speciesId, report: null })),
  ];
}
