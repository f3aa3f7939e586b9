import { z } from 'zod';
import { idSchema, instantSchema } from '../contracts/common.ts';
import { radarItemSchema } from '../contracts/radar.ts';
import { observedAtSchema } from '../contracts/sightings.ts';
import { speciesIdSchema } from '../contracts/species.ts';
import { personSchema } from '../contracts/users.ts';

/** The kinds that a radar item raises. All other kinds are friend activity. */
const ALERT_KINDS = ['wish', 'rareNearby'] as const;

const NOTIFICATION_KINDS = [
  ...ALERT_KINDS,
  'friendRequest',
  'friendAccepted',
  'like',
  'comment',
  'friendLifer',
  'friendRarity',
  'cupInvite',
  'cupFinished',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const isAlertKind = (kind?: string) => ALERT_KINDS.some((alertKind) => alertKind === kind);

/** One inbox entry. Fields that do not apply to its `kind` are null. */
export const inboxEntrySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: z.enum(NOTIFICATION_KINDS),
    createdAt: instantSchema,
    sentAt: instantSchema.nullable().describe('Null while the push is held, and if it was skipped'),
    isRead: z.boolean(),
    url: z.string().describe('The path inside the app that the entry opens'),
    actors: z.array(personSchema).describe('For likes, the latest three people; otherwise at most one'),
    actorCount: z.int(),
    speciesId: speciesIdSchema.nullable(),
    speciesNames: z.object({ nameNl: z.string(), nameEn: z.string() }).nullable(),
    radarItemId: idSchema.nullable(),
    sightingId: idSchema.nullable(),
    placeName: z.string().nullable(),
    observedAt: instantSchema.nullable(),
    commentText: z.string().nullable(),
    cupId: idSchema.nullable(),
    cupName: z.string().nullable(),
  })
  .meta({ id: 'Notification' });
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const unreadCountSchema = z.object({ count: z.int() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const markInboxReadSchema = z.object({
  until: observedAtSchema.describe('The createdAt of the newest entry that the user has seen'),
});
export type MarkInboxRead = z.infer<typeof markInboxReadSchema>;

export const externalReportSchema = radarItemSchema
  .pick({
    id: true,
    speciesId: true,
    count: true,
    lat: true,
    lng: true,
    rounded: true,
    placeName: true,
    observedAt: true,
  })
  .extend({
    isConfirmed: z.boolean().describe("The source's reviewers have accepted the report"),
    credit: z.string().nullable().describe('The value of the RARE_FEED_CREDIT setting'),
  })
  .meta({ id: 'ExternalReport' });
export type ExternalReport = z.infer<typeof externalReportSchema>;
