import { RARE_FROM } from '../contracts/radar.ts';
import { amsterdamDay } from '../rules/amsterdam-time.ts';
import { distanceKm } from '../rules/geo.ts';
import type { FeedItem } from './contracts.ts';

const SAME_PLACE_RADIUS_KM = 2;
const MIN_OUTING_SIZE = 3;
export const MAX_GROUPS_PER_FRIEND_DAY = 4;

/** The sightings of one feed card: a single sighting or an outing. */
export type FeedGroup = [FeedItem, ...FeedItem[]];

/** The order of `GET /feed`. The server formats every `observedAt` in UTC, so strings compare as instants. */
export function compareNewestFirst(a: FeedItem, b: FeedItem): number {
  const [keyA, keyB] = [a.observedAt + a.id, b.observedAt + b.id];
  return Number(keyA < keyB) - Number(keyA > keyB);
}

function isSamePlace(a: FeedItem, b: FeedItem): boolean {
  if (a.placeName !== null && a.placeName === b.placeName) return true;
  if (a.lat === null || a.lng === null || b.lat === null || b.lng === null) return false;
  return distanceKm({ lat: a.lat, lng: a.lng }, { lat: b.lat, lng: b.lng }) <= SAME_PLACE_RADIUS_KM;
}

function groupByKey(items: FeedItem[], getKey: (item: FeedItem) => string | null): FeedGroup[] {
  const groups = new Map<string | null, FeedGroup>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Matches against every member of a group, so that a long walk stays one place. */
function groupByPlace(items: FeedItem[]): FeedGroup[] {
  const groups: FeedGroup[] = [];
  for (const item of items) {
    const group = groups.find((members) => members.some((member) => isSamePlace(member, item)));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function splitFriendDay(friendDay: FeedGroup): FeedGroup[] {
  const groups = groupByPlace(friendDay).flatMap((group) =>
    group.length >= MIN_OUTING_SIZE ? [group] : group.map((item): FeedGroup => [item]),
  );
  // A big day visits many places; one card for each would still fill the feed.
  return groups.length > MAX_GROUPS_PER_FRIEND_DAY ? [friendDay] : groups;
}

/** Groups `items` by friend, Amsterdam day and place. Groups and their members are sorted newest first. */
export function groupFeedItems(items: FeedItem[]): FeedGroup[] {
  const uniqueItems = [...new Map(items.map((item) => [item.id, item])).values()].sort(compareNewestFirst);
  return groupByKey(uniqueItems, ({ userId, observedAt }) => `${userId}/${amsterdamDay(observedAt)}`)
    .flatMap(splitFriendDay)
    .sort(([a], [b]) => compareNewestFirst(a, b));
}

export function summarizeOuting(outing: FeedGroup) {
  const namedItems = outing.filter(({ placeName }) => placeName !== null);
  const [largestGroup] = groupByKey(namedItems, ({ placeName }) => placeName).sort(
    (a, b) => b.length - a.length,
  );
  return {
    speciesCount: new Set(outing.map(({ speciesId }) => speciesId)).size,
    placeCount: groupByPlace(outing).length,
    /** The most frequent place name. */
    placeName: largestGroup?.[0].placeName ?? null,
  };
}

export interface RankingContext {
  getRarity: (speciesId: string) => number;
  wishedIds: ReadonlySet<string>;
}

/** Sort keys, most significant first. Like counts are excluded: a like must not reorder a card. */
function getRankKeys(item: FeedItem, { getRarity, wishedIds }: RankingContext): number[] {
  const rarity = getRarity(item.speciesId);
  return [
    rarity >= RARE_FROM.nationwide ? rarity : 0,
    Number(wishedIds.has(item.speciesId)),
    Number(rarity >= RARE_FROM.nearby),
    Number(item.first === 'life'),
    Number(item.photoId !== null),
    rarity,
    Number(item.first === 'year'),
    Number(item.note !== ''),
  ];
}

/** Returns a copy of `group` with the best bird first. Ties keep their order. */
export function sortBestFirst(group: FeedGroup, context: RankingContext): FeedGroup {
  const copy: FeedGroup = [...group];
  return copy.sort((a, b) => {
    const keysA = getRankKeys(a, context);
    const differences = getRankKeys(b, context).map((key, index) => key - (keysA[index] ?? 0));
    return differences.find((difference) => difference !== 0) ?? 0;
  });
}
