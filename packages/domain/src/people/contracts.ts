import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  pageSchema,
  searchTextSchema,
} from '../contracts/common.ts';
import { personSchema } from '../contracts/users.ts';

/** Days that a requester must wait after a decline before sending the same user another request. */
export const REQUEST_COOLDOWN_DAYS = 30;

/** The relationship to another user, from the viewer's side. */
const relationshipSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('self') }),
    z.object({ status: z.literal('none') }),
    z.object({ status: z.literal('friend'), since: instantSchema }),
    z.object({ status: z.literal('incoming'), requestId: idSchema }),
    z.object({ status: z.literal('outgoing'), requestId: idSchema }),
    z.object({ status: z.literal('cooldown'), retryAt: instantSchema }),
  ])
  .meta({ id: 'Relationship' });
export type Relationship = z.infer<typeof relationshipSchema>;

export const relatedPersonSchema = personSchema
  .extend({
    relationship: relationshipSchema,
    mutualFriendCount: z.int(),
    mutualFriends: z.array(personSchema).describe('The first three by name'),
  })
  .meta({ id: 'RelatedPerson' });
export type RelatedPerson = z.infer<typeof relatedPersonSchema>;

export const userSearchQuerySchema = z.object({
  q: searchTextSchema,
  // Longer than other cursors: it contains a folded name, which Unicode decomposition can expand many times.
  cursor: z.string().max(2000).optional(),
});
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;

export const newFriendRequestSchema = z.object({ userId: idSchema });
export type NewFriendRequest = z.infer<typeof newFriendRequestSchema>;

export const sentFriendRequestSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'accepted']).describe('accepted when the other user had sent a request too'),
});
export type SentFriendRequest = z.infer<typeof sentFriendRequestSchema>;

export const friendRequestsQuerySchema = pageQuerySchema.extend({
  direction: z.enum(['incoming', 'outgoing']).default('incoming'),
});
export type FriendRequestsQuery = z.infer<typeof friendRequestsQuerySchema>;
export type RequestDirection = FriendRequestsQuery['direction'];

export const friendRequestSchema = z
  .object({ id: idSchema, person: relatedPersonSchema, sentAt: instantSchema })
  .meta({ id: 'FriendRequest' });
export type FriendRequest = z.infer<typeof friendRequestSchema>;

export const friendCountsSchema = z.object({ friends: z.int(), incoming: z.int(), outgoing: z.int() });
export type FriendCounts = z.infer<typeof friendCountsSchema>;

export const friendPreferencesSchema = z
  .object({
    muted: z.boolean().describe("Excludes the friend's sightings from the feed"),
    highlights: z.boolean().describe("Sends notifications for the friend's lifers and rarities"),
  })
  .meta({ id: 'FriendPreferences' });
export type FriendPreferences = z.infer<typeof friendPreferencesSchema>;

export const friendPreferenceChangesSchema = friendPreferencesSchema.partial();
export type FriendPreferenceChanges = z.infer<typeof friendPreferenceChangesSchema>;

export const profileSchema = relatedPersonSchema
  .extend({
    year: z.int(),
    totals: z
      .object({ sightingCount: z.int(), annualSpeciesCount: z.int(), lifeSpeciesCount: z.int() })
      .describe('Counts only the sightings that the viewer may see'),
    preferences: friendPreferencesSchema.nullable().describe('null unless the viewer is a friend'),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

const rankedFriendSchema = personSchema.extend({ speciesCount: z.int(), rank: z.int(), muted: z.boolean() });
export type RankedFriend = z.infer<typeof rankedFriendSchema>;

export const friendRankingSchema = pageSchema(rankedFriendSchema)
  .extend({ year: z.int() })
  .meta({ id: 'FriendRanking' });
export type FriendRanking = z.infer<typeof friendRankingSchema>;

export const blockedPersonSchema = personSchema
  .extend({ blockedAt: instantSchema })
  .meta({ id: 'BlockedPerson' });
export type BlockedPerson = z.infer<typeof blockedPersonSchema>;
