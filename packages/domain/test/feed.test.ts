import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  compareNewestFirst,
  countNewItems,
  FEED_PAGE_SIZES,
  fetchFeedBatch,
  FIRST_BATCH_CURSOR,
  groupFeedBatches,
  groupFeedItems,
  MAX_GROUPS_PER_FRIEND_DAY,
  sortBestFirst,
  summarizeOuting,
  type FeedItem,
  type FetchFeedPage,
} from '../src/feed/index.ts';
import { amsterdamDay, MINUTE_MS } from '../src/index.ts';

const EVENING_MS = Date.parse('2026-05-09T18:00:00Z');
const PAGE_SIZE = FEED_PAGE_SIZES.small;

const subtractMinutes = (minutes: number) => new Date(EVENING_MS - minutes * MINUTE_MS).toISOString();
/** Consecutive sites are 11 km apart. */
const buildSite = (index: number) => ({ lat: 52 + index / 10, placeName: `Site ${index}` });

/** A higher `index` gives an older sighting. */
function buildItem(index: number, fields: Partial<FeedItem> = {}): FeedItem {
  return {
    id: String(index),
    userId: 'anna',
    observer: { id: 'anna', displayName: 'Anna', avatarId: null },
    speciesId: `species-${index}`,
    observedAt: subtractMinutes(index),
    createdAt: subtractMinutes(index),
    ...buildSite(0),
    lng: 5,
    rounded: false,
    count: 1,
    note: '',
    photoId: null,
    photo: null,
    visibility: 'friends',
    source: 'app',
    syncState: 'synced',
    first: null,
    liked: false,
    likeCount: 0,
    commentCount: 0,
    ...fields,
  };
}

const buildItems = (length: number, getFields: (index: number) => Partial<FeedItem> = () => ({})) =>
  Array.from({ length }, (_, index) => buildItem(index, getFields(index)));
const getIds = (items: FeedItem[]) => items.map(({ id }) => id);
const groupIds = (items: FeedItem[]) => groupFeedItems(items).map(getIds);

const feedArbitrary = fc
  .array(fc.record({ friend: fc.nat(4), site: fc.nat(5), hoursAgo: fc.nat(72) }), {
    maxLength: 150,
    size: 'max',
  })
  .map((rows) =>
    rows
      .map(({ friend, site, hoursAgo }, index) =>
        buildItem(index, {
          userId: `friend-${friend}`,
          observedAt: subtractMinutes(60 * hoursAgo),
          ...buildSite(site),
        }),
      )
      .sort(compareNewestFirst),
  );

describe('groupFeedItems', () => {
  it('groups the interleaved sightings of two friends separately', () => {
    const items = buildItems(6, (index) => ({ userId: index % 2 === 0 ? 'anna' : 'bas' }));
    expect(groupIds(items)).toEqual([
      ['0', '2', '4'],
      ['1', '3', '5'],
    ]);
  });

  it('leaves two sightings ungrouped', () => {
    expect(groupIds(buildItems(2))).toEqual([['0'], ['1']]);
  });

  it('separates distant places', () => {
    const items = buildItems(6, (index) => buildSite(Math.floor(index / 3)));
    expect(groupIds(items)).toEqual([
      ['0', '1', '2'],
      ['3', '4', '5'],
    ]);
  });

  it('includes a nearby rounded sighting that has another place name', () => {
    const rounded = buildItem(2, { rounded: true, lat: 52.005, placeName: 'Nearest village' });
    expect(groupIds([...buildItems(2), rounded])).toEqual([['0', '1', '2']]);
  });

  it('splits at Amsterdam midnight', () => {
    const items = buildItems(6, (index) => ({
      observedAt: index < 3 ? '2026-12-31T23:30:00.000Z' : '2026-12-31T22:30:00.000Z',
    }));
    expect(groupIds(items)).toEqual([
      ['2', '1', '0'],
      ['5', '4', '3'],
    ]);
  });

  it('merges a big day at 15 places into one group', () => {
    const groups = groupFeedItems(buildItems(150, (index) => buildSite(Math.floor(index / 10))));
    expect(groups.map(summarizeOuting)).toMatchObject([{ speciesCount: 150, placeCount: 15 }]);
  });

  it('puts every sighting in exactly one group, even when the input repeats it', () => {
    fc.assert(
      fc.property(feedArbitrary, (items) => {
        expect(
          groupIds([...items, ...items])
            .flat()
            .sort(),
        ).toEqual(getIds(items).sort());
      }),
    );
  });

  it('limits the number of groups per friend and day', () => {
    fc.assert(
      fc.property(feedArbitrary, (items) => {
        const keys = groupFeedItems(items).map(([item]) => item.userId + amsterdamDay(item.observedAt));
        const groupCounts = keys.map((key) => keys.filter((otherKey) => otherKey === key).length);
        expect(Math.max(...groupCounts)).toBeLessThanOrEqual(MAX_GROUPS_PER_FRIEND_DAY);
      }),
    );
  });
});

describe('summarizeOuting', () => {
  it('counts a repeated species once', () => {
    expect(
      summarizeOuting([buildItem(0), buildItem(1), buildItem(2, { speciesId: 'species-0' })]).speciesCount,
    ).toBe(2);
  });

  it('uses the most frequent place name', () => {
    expect(
      summarizeOuting([buildItem(0, { placeName: 'Car park' }), buildItem(1), buildItem(2)]).placeName,
    ).toBe('Site 0');
  });
});

describe('sortBestFirst', () => {
  it('ranks rare, wished, scarce, lifer, photographed and other birds in that order', () => {
    const rarities: Record<string, number> = { 'species-5': 4, 'species-3': 3 };
    const sortedItems = sortBestFirst(
      [
        buildItem(0),
        buildItem(1, { photoId: 'photo' }),
        buildItem(2, { first: 'life' }),
        buildItem(3),
        buildItem(4),
        buildItem(5),
      ],
      { getRarity: (speciesId) => rarities[speciesId] ?? 1, wishedIds: new Set(['species-4']) },
    );
    expect(getIds(sortedItems)).toEqual(['5', '4', '3', '2', '1', '0']);
  });
});

describe('fetchFeedBatch', () => {
  /** A fake `GET /feed` over `feed`; its cursor is the id of the last returned item. */
  function createFakeFetch(feed: FeedItem[]): FetchFeedPage {
    return ({ cursor, friendIds, since = '', limit = PAGE_SIZE }) => {
      const matches = feed
        .slice(feed.findIndex(({ id }) => id === cursor) + 1)
        .filter(({ userId, observedAt }) => observedAt >= since && (friendIds?.includes(userId) ?? true));
      const items = matches.slice(0, limit);
      return Promise.resolve({
        items,
        nextCursor: matches.length > limit ? (items.at(-1)?.id ?? null) : null,
      });
    };
  }

  async function fetchAllBatches(feed: FeedItem[], cursor = FIRST_BATCH_CURSOR): Promise<FeedItem[][]> {
    const { items, next } = await fetchFeedBatch(createFakeFetch(feed), cursor);
    return next ? [items, ...(await fetchAllBatches(feed, next))] : [items];
  }

  it('returns an outing larger than the largest page in one batch', async () => {
    const { items } = await fetchFeedBatch(createFakeFetch(buildItems(450)), FIRST_BATCH_CURSOR);
    expect(items).toHaveLength(450);
  });

  it('returns every sighting exactly once', async () => {
    await fc.assert(
      fc.asyncProperty(feedArbitrary, async (feed) => {
        const batches = await fetchAllBatches(feed);
        expect(getIds(batches.flat()).sort()).toEqual(getIds(feed).sort());
      }),
    );
  });

  it('never splits a group across batches', async () => {
    await fc.assert(
      fc.asyncProperty(feedArbitrary, async (feed) => {
        const batches = await fetchAllBatches(feed);
        expect(batches.flatMap(groupIds).map(String).sort()).toEqual(groupIds(feed).map(String).sort());
      }),
    );
  });

  it('only appends cards as batches load', async () => {
    await fc.assert(
      fc.asyncProperty(feedArbitrary, async (feed) => {
        const firstBatch = await fetchFeedBatch(createFakeFetch(feed), FIRST_BATCH_CURSOR);
        const cards = groupFeedBatches([firstBatch]).map(getIds);
        expect(cards).toEqual(groupIds(feed).slice(0, cards.length));
      }),
    );
  });
});

describe('countNewItems', () => {
  const feed = buildItems(PAGE_SIZE + 2);

  it('counts sightings that are newer than the loaded ones', () => {
    expect(countNewItems(feed.slice(2), feed.slice(0, PAGE_SIZE))).toBe(2);
  });

  it('counts a backdated sighting inside the loaded range', () => {
    expect(
      countNewItems(
        feed.filter(({ id }) => id !== '5'),
        feed.slice(0, PAGE_SIZE),
      ),
    ).toBe(1);
  });

  it('ignores an older sighting that a deletion moved onto the first page', () => {
    expect(countNewItems(feed.slice(0, PAGE_SIZE), feed.slice(1, PAGE_SIZE + 1))).toBe(0);
  });
});
