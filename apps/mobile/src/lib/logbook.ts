import type { Page, Sighting } from '@kievit/domain';

/** A sighting as the screens show it. `localPhotoUri` is a photo that is still in the outbox. */
export type LocalSighting = Sighting & { localPhotoUri?: string | null; errorCode?: string | null };

export type DatedSighting = Pick<Sighting, 'id' | 'speciesId' | 'observedAt'>;

/** The new state of each changed sighting by id; null for a deleted one. */
export type ChangesById<Item> = ReadonlyMap<string, Item | null>;

export function compareDescending(a: string, b: string): number {
  if (a === b) return 0;
  return a > b ? -1 : 1;
}

/** The server's order. `observedAt` is always in UTC, so the strings compare chronologically. */
function compareNewestFirst(a: DatedSighting, b: DatedSighting): number {
  return compareDescending(a.observedAt, b.observedAt) || compareDescending(a.id, b.id);
}

export const listSavedSightings = <Item>(changes: ChangesById<Item>) =>
  [...changes.values()].filter((sighting) => sighting !== null);

/** Applies `changes` to a newest-first array in one pass, since the array can hold 50,000 items. */
export function mergeSightings<Item extends DatedSighting>(
  sightings: readonly Item[],
  changes: ChangesById<Item>,
): readonly Item[] {
  if (changes.size === 0) return sightings;
  const additions = listSavedSightings(changes).sort(compareNewestFirst);
  const merged: Item[] = [];
  for (const sighting of sightings) {
    while (additions[0] && compareNewestFirst(additions[0], sighting) < 0) {
      merged.push(additions[0]);
      additions.shift();
    }
    if (!changes.has(sighting.id)) merged.push(sighting);
  }
  return merged.concat(additions);
}

/** Moves sighting `id` to the page that covers its time. One beyond the last loaded page is left to that page. */
export function updatePages<Item extends DatedSighting>(
  pages: Page<Item>[],
  id: string,
  sighting: Item | null,
): Page<Item>[] {
  const targetIndex = pages.findIndex(({ items, nextCursor }) => {
    const oldest = items.at(-1);
    return nextCursor === null || (sighting && oldest && compareNewestFirst(sighting, oldest) <= 0);
  });
  return pages.map((page, index) => {
    if (index !== targetIndex && !page.items.some((item) => item.id === id)) return page;
    const changes = new Map([[id, index === targetIndex ? sighting : null]]);
    return { ...page, items: [...mergeSightings(page.items, changes)] };
  });
}
