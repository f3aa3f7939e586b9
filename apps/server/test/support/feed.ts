import type { Page } from '@kievit/domain';
import type { FeedItem } from '@kievit/domain/feed';
import type { Account } from '../../../../test/support/api-client.ts';

export const getIds = (items: { id: string }[]) => items.map(({ id }) => id);

export const getFeed = (viewer: Account, query = '') => viewer.get<Page<FeedItem>>(`/feed?${query}`);

/** The ids on every page from `cursor` onwards. */
export async function getFeedIds(viewer: Account, query = '', cursor = ''): Promise<string[]> {
  const { items, nextCursor } = await getFeed(viewer, `${query}&cursor=${cursor}`);
  return [...getIds(items), ...(nextCursor ? await getFeedIds(viewer, query, nextCursor) : [])];
}
