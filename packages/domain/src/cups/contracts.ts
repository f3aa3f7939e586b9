import { z } from 'zod';
import { createNameSchema, idSchema, instantSchema } from '../contracts/common.ts';
import { speciesIdSchema } from '../contracts/species.ts';
import { personSchema } from '../contracts/users.ts';
import { LIMITS } from '../rules/limits.ts';

export const CUP_TYPES = ['mostSpecies', 'rarest'] as const;
export type CupType = (typeof CUP_TYPES)[number];

export const CUP_YEARS = { min: 2000, max: 2099 } as const;

/** The member limit includes the organiser. */
export const MAX_INVITEE_COUNT = LIMITS.cupMembers - 1;

const cupNameSchema = createNameSchema(LIMITS.cupName);
const inviteeIdsSchema = z.array(idSchema).max(MAX_INVITEE_COUNT);
const cupDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= `${CUP_YEARS.min}-01-01` && date <= `${CUP_YEARS.max}-12-31`,
    `The year must be between ${CUP_YEARS.min} and ${CUP_YEARS.max}`,
  );

export const newCupSchema = z
  .object({
    id: idSchema.optional().describe('An idempotency key, which becomes the id of the cup'),
    name: cupNameSchema,
    type: z.enum(CUP_TYPES),
    startDate: cupDateSchema,
    endDate: cupDateSchema,
    inviteeIds: inviteeIdsSchema.default([]),
  })
  .superRefine(({ startDate, endDate }, context) => {
    if (endDate >= startDate) return;
    const message = `endDate ${endDate} is before startDate ${startDate}`;
    context.addIssue({ code: 'custom', path: ['endDate'], message });
  })
  .meta({ id: 'NewCup' });
export type NewCup = z.infer<typeof newCupSchema>;

export const createdCupSchema = z.object({ id: idSchema });
export type CreatedCup = z.infer<typeof createdCupSchema>;

export const cupChangesSchema = z.strictObject({ name: cupNameSchema });
export type CupChanges = z.infer<typeof cupChangesSchema>;

export const cupInvitationsSchema = z.object({ inviteeIds: inviteeIdsSchema.min(1) });
export type CupInvitations = z.infer<typeof cupInvitationsSchema>;

export const cupSummarySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema.nullable().describe('null while the cup has only invitees'),
    owner: personSchema.nullable().describe('Also null when the viewer may not see the organiser'),
    name: z.string(),
    type: z.enum(CUP_TYPES),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    status: z.enum(['upcoming', 'active', 'finished']),
    memberStatus: z.enum(['invited', 'joined']).describe("The viewer's membership"),
    memberCount: z.int().describe('The number of joined members'),
    ownResult: z.object({ score: z.int(), rank: z.int() }).nullable().describe('null for an invitee'),
    topMembers: z.array(personSchema).describe('The three highest-ranked members that the viewer may see'),
  })
  .meta({ id: 'CupSummary' });
export type CupSummary = z.infer<typeof cupSummarySchema>;

const leaderboardEntrySchema = z.object({
  userId: idSchema,
  person: personSchema.nullable().describe('null when the viewer may not see this member'),
  score: z.int(),
  rank: z.int().describe('Equal scores share a rank: 1, 1, 3'),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const cupSchema = cupSummarySchema
  .extend({ leaderboard: z.array(leaderboardEntrySchema), invitees: z.array(personSchema) })
  .meta({ id: 'Cup' });
export type Cup = z.infer<typeof cupSchema>;

const scoredSpeciesSchema = z.object({
  speciesId: speciesIdSchema,
  points: z.int(),
  sightingId: idSchema.describe('The earliest counted sighting that the viewer may see'),
  observedAt: instantSchema,
});

export const cupBreakdownSchema = z
  .object({
    person: personSchema,
    cupName: z.string(),
    cupType: z.enum(CUP_TYPES),
    score: z.int().describe('The points of all species plus hiddenPoints'),
    species: z.array(scoredSpeciesSchema),
    hiddenSpeciesCount: z.int().describe('Counted species without a sighting that the viewer may see'),
    hiddenPoints: z.int(),
  })
  .meta({ id: 'CupBreakdown' });
export type CupBreakdown = z.infer<typeof cupBreakdownSchema>;

export const missingSpeciesSchema = z
  .object({
    speciesId: speciesIdSchema,
    points: z.int(),
    observers: z.array(personSchema).describe('Up to three members whose sighting the viewer may see'),
    hasMoreObservers: z.boolean(),
  })
  .meta({ id: 'MissingSpecies' });
export type MissingSpecies = z.infer<typeof missingSpeciesSchema>;
