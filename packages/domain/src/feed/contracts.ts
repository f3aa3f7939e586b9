import { z } from 'zod';
import { idSchema, pageQuerySchema, queryNumber } from '../contracts/common.ts';
import { observedAtSchema, sightingSchema } from '../contracts/sightings.ts';
import { reactionCountsSchema } from './reactions.ts';

export const FEED_FILTERS = ['all', 'highlights', 'photo'] as const;
export const feedFilterSchema = z.enum(FEED_FILTERS);
export type FeedFilter = z.infer<typeof feedFilterSchema>;

/** A fixed set, because the server keeps one prepared statement for each size. */
export const FEED_PAGE_SIZES = { small: 20, medium: 60, large: 200 } as const;
export const FEED_MAP_LIMIT = 500;

export const feedQuerySchema = pageQuerySchema.extend({
  filter: feedFilterSchema.default('all'),
  friendIds: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(idSchema).max(FEED_PAGE_SIZES.large))
    .optional()
    .describe('Comma-separated. Restricts the feed to these friends, muted or not'),
  since: observedAtSchema.optional().describe('Inclusive lower bound on observedAt'),
  limit: queryNumber(z.literal(Object.values(FEED_PAGE_SIZES))).default(FEED_PAGE_SIZES.small),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedItemSchema = sightingSchema
  .extend({
    ...reactionCountsSchema.shape,
    first: z
      .enum(['life', 'year'])
      .nullable()
      .describe("The observer's lifer or first of the year, among the sightings that the caller may see"),
  })
  .meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof feedItemSchema>;

const feedMapItemSchema = sightingSchema
  .pick({
    id: true,
    observer: true,
    speciesId: true,
    observedAt: true,
    rounded: true,
    placeName: true,
    count: true,
    photoId: true,
  })
  .extend({ lat: z.number(), lng: z.number() });
export type FeedMapItem = z.infer<typeof feedMapItemSchema>;

export const feedMapSchema = z
  .object({ items: z.array(feedMapItemSchema), total: z.int().describe('The count before the limit') })
  .meta({ id: 'FeedMap' });
export type FeedMap = z.infer<typeof feedMapSchema>;
