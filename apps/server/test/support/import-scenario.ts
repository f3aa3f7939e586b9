import type { ImportRow } from '@kievit/domain/imports';
import { listSightings, moveNorth, UTRECHT, type Account } from './index.ts';

export type Rows = Partial<ImportRow>[];

/** One observation as Merlin's life list has it. */
export const ESTIMATED_ROW = {
  observedAt: '2020-06-15T10:00:00.000Z',
  ...moveNorth(2),
  isPositionEstimated: true,
  placeName: 'Utrecht',
};

/** The same observation as eBird has it. */
export const EXACT_ROW = {
  observedAt: '2020-06-15T05:40:00.000Z',
  ...UTRECHT,
  count: 3,
  placeName: 'Utrecht--Singel',
  note: 'Fishing',
  visibility: 'friends',
} as const;

/** The fields that do not depend on the account or on the time of the import. */
export const readLog = async (account: Account) =>
  (await listSightings(account)).map(
    ({ speciesId, observedAt, lat, lng, count, placeName, note, visibility }) => ({
      speciesId,
      observedAt,
      lat,
      lng,
      count,
      placeName,
      note,
      visibility,
    }),
  );

export async function editOnlySighting(account: Account, changes: object): Promise<void> {
  const [sighting] = await listSightings(account);
  await account.patch(`/sightings/${sighting?.id ?? ''}`, changes);
}
