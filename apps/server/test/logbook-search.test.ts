import { HOUR_MS, type Page, type Sighting } from '@kievit/domain';
import { expect, it } from 'vitest';
import { BIRD } from '../../../test/support/api-client.ts';
import { importRows } from '../../../test/support/imports.ts';
import { PAGE_SIZE } from '../src/http/paging.ts';
import { RECENT_ROW_COUNT } from '../src/sightings/logbook-search.query.ts';
import { startTestServer } from './support/index.ts';

const { api } = await startTestServer();
const account = await api.signUp();

const SPOONBILL = 'platalea-leucorodia';

/** Oldest first: the herons at the end fill the recent rows, so only the indexes can find the other rows. */
const ROWS = [
  { speciesId: BIRD.lapwing, note: 'Kievit met kuikens' },
  { speciesId: BIRD.bluethroat, note: 'Kanji 𠮷田' },
  ...Array.from({ length: PAGE_SIZE + 5 }, () => ({ placeName: 'De Slufter' })),
  ...Array.from({ length: PAGE_SIZE + 5 }, () => ({ speciesId: SPOONBILL })),
  ...Array.from({ length: RECENT_ROW_COUNT }, () => ({ placeName: 'Utrecht' })),
];
/** Gives `PAGE_SIZE` matches in the recent rows, and one more before them. */
const NOTE_INTERVAL = Math.ceil(RECENT_ROW_COUNT / PAGE_SIZE);
const getObservedAt = (rowIndex: number) => new Date(Date.UTC(2020, 0) + rowIndex * HOUR_MS).toISOString();
await importRows(
  account,
  ROWS.map((row, rowIndex) => ({
    note: rowIndex % NOTE_INTERVAL === 2 ? 'Zingend' : '',
    ...row,
    observedAt: getObservedAt(rowIndex),
  })),
);

const searchLog = (query: string) => account.get<Page<Sighting>>(`/me/sightings?${query}`);

it('starts with the newest match of a frequent term', async () => {
  const { items } = await searchLog('q=utrecht');
  expect(items[0]?.observedAt).toBe(getObservedAt(ROWS.length - 1));
});

it.each([
  ['species', 'blauwborst', BIRD.bluethroat],
  ['misspelled species', 'blauborst', BIRD.bluethroat],
  ['note', 'kuikens', BIRD.lapwing],
  ['note, given two letters', 'ku', BIRD.lapwing],
  ['note, given its last character', '田', BIRD.bluethroat],
  ['note with a surrogate pair', 'kanji𠮷田', BIRD.bluethroat],
  ['species and note at once', 'kievit', BIRD.lapwing],
])('finds an old sighting exactly once by its %s', async (_field, searchText, expectedSpeciesId) => {
  const { items } = await searchLog(`q=${searchText}`);
  expect(items.map(({ speciesId }) => speciesId)).toEqual([expectedSpeciesId]);
});

it('finds nothing if only the start of a long term matches', async () => {
  expect((await searchLog('q=sluftervallei')).items).toEqual([]);
});

it.each([
  ['place', 'slufter', 2],
  ['species', 'lepelaar', 2 + PAGE_SIZE + 5],
])(
  'pages through the old matches of a %s without gaps or repeats',
  async (_field, searchText, firstRowIndex) => {
    const firstPage = await searchLog(`q=${searchText}`);
    const secondPage = await searchLog(`q=${searchText}&cursor=${firstPage.nextCursor ?? ''}`);

    const expectedTimes = Array.from({ length: PAGE_SIZE + 5 }, (_, index) =>
      getObservedAt(firstRowIndex + index),
    ).reverse();
    expect([...firstPage.items, ...secondPage.items].map(({ observedAt }) => observedAt)).toEqual(
      expectedTimes,
    );
  },
);

it('continues past the recent rows for a term that nearly fills the page', async () => {
  const { nextCursor } = await searchLog('q=zingend');
  const { items } = await searchLog(`q=zingend&cursor=${nextCursor ?? ''}`);
  expect(items.map(({ observedAt }) => observedAt)).toEqual([getObservedAt(2)]);
});
