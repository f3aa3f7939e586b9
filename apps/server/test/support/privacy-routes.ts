/** The expectations of privacy.test.ts: which viewers may learn of a sighting through which route. */
import { UTRECHT } from './index.ts';

const UNBLOCKED_VIEWERS = ['owner', 'friend', 'pending', 'stranger', 'exFriend'] as const;
export const VIEWERS = [...UNBLOCKED_VIEWERS, 'blockedByOwner', 'blockingOwner', 'signedOut'] as const;
export type ViewerName = (typeof VIEWERS)[number];

/** `hidden` is a public sighting with `hidden_at` set by staff. */
export const SIGHTING_STATES = ['private', 'friends', 'public', 'hidden'] as const;
export type SightingState = (typeof SIGHTING_STATES)[number];

type Audience = Record<SightingState, readonly ViewerName[]>;

const NOBODY: Audience = { private: [], friends: [], public: [], hidden: [] };
const OWNER_ONLY: Audience = { private: ['owner'], friends: ['owner'], public: ['owner'], hidden: ['owner'] };
const BY_VISIBILITY: Audience = { ...OWNER_ONLY, friends: ['owner', 'friend'], public: UNBLOCKED_VIEWERS };
const FRIENDS_ONLY: Audience = { ...NOBODY, friends: ['friend'], public: ['friend'] };
const PUBLIC_ONLY: Audience = { ...NOBODY, public: UNBLOCKED_VIEWERS };
const UNLESS_PRIVATE: Audience = { ...BY_VISIBILITY, private: [] };
const CUP_MEMBERS = VIEWERS.filter((viewer) => viewer !== 'signedOut');
const ALL_CUP_MEMBERS: Audience = {
  private: CUP_MEMBERS,
  friends: CUP_MEMBERS,
  public: CUP_MEMBERS,
  hidden: CUP_MEMBERS,
};

export interface ResourceIds {
  ownerId: string;
  sightingId: string;
  speciesId: string;
  photoId: string;
  commentId: string;
  cupId: string;
}

export interface PrivacyRoute {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** In `path` and `body`, `:name` is replaced with that field of `ResourceIds`. */
  path: string;
  body?: object;
  audience: Audience;
}

const defineReadRoutes = (audience: Audience, paths: string[]) =>
  paths.map((path): PrivacyRoute => ({ method: 'GET', path, audience }));

export const READ_ROUTES = [
  ...defineReadRoutes(BY_VISIBILITY, [
    '/sightings/:sightingId',
    '/sightings/:sightingId/reactions',
    '/sightings/:sightingId/likes',
    '/sightings/:sightingId/comments',
    '/photos/:photoId',
    '/photos/:photoId?size=small',
    '/users/:ownerId',
    '/users/:ownerId/sightings',
    '/users/:ownerId/sightings?speciesId=:speciesId',
    '/users/:ownerId/lists',
    '/cups/:cupId/members/:ownerId',
  ]),
  ...defineReadRoutes({ ...FRIENDS_ONLY, public: ['friend', 'pending', 'stranger', 'exFriend'] }, [
    '/cups/:cupId/missing-species',
  ]),
  // Ranks count private sightings by design.
  ...defineReadRoutes(ALL_CUP_MEMBERS, ['/cups', '/cups/:cupId']),
  ...defineReadRoutes({ ...BY_VISIBILITY, public: ['owner', 'friend'] }, ['/friends/ranking']),
  ...defineReadRoutes(FRIENDS_ONLY, [
    '/feed',
    '/feed?filter=highlights',
    '/feed?filter=photo',
    '/feed?friendIds=:ownerId',
    '/feed/map',
    '/feed/species/:speciesId',
  ]),
  ...defineReadRoutes(PUBLIC_ONLY, [
    `/radar?lat=${UTRECHT.lat}&lng=${UTRECHT.lng}&filter=all`,
    '/radar?mode=nationwide&filter=wish,rare',
    '/species/:speciesId/reports',
  ]),
  // The owner's inbox entries are other users' likes, which a private sighting no longer shows.
  ...defineReadRoutes(UNLESS_PRIVATE, [
    '/me/wishes/reports',
    '/notifications',
    '/notifications/due',
    '/notifications/unread-count',
  ]),
  // "willow" occurs in the sighting's placeName.
  ...defineReadRoutes(OWNER_ONLY, [
    '/me/sightings',
    '/me/lists',
    '/me/stats',
    '/me/export.csv',
    '/users/:ownerId/sightings?q=willow',
  ]),
  ...defineReadRoutes(NOBODY, [
    '/me',
    '/me/wishes',
    '/users?q=owner',
    '/friends',
    '/friends/counts',
    '/friends/requests?direction=outgoing',
    '/friends/suggestions',
    '/blocks',
    '/species/:speciesId',
    '/invite/:ownerId',
    '/external-reports/:sightingId',
  ]),
];

/** Called in this order, after all of READ_ROUTES. */
export const WRITE_ROUTES: PrivacyRoute[] = [
  { method: 'PUT', path: '/sightings/:sightingId/like', audience: BY_VISIBILITY },
  { method: 'DELETE', path: '/sightings/:sightingId/like', audience: BY_VISIBILITY },
  {
    method: 'POST',
    path: '/sightings/:sightingId/comments',
    body: { text: 'Nice' },
    audience: BY_VISIBILITY,
  },
  {
    method: 'POST',
    path: '/reports',
    body: { targetKind: 'sighting', targetId: ':sightingId', reason: 'spam' },
    audience: BY_VISIBILITY,
  },
  {
    method: 'POST',
    path: '/reports',
    body: { targetKind: 'comment', targetId: ':commentId', reason: 'spam' },
    audience: BY_VISIBILITY,
  },
  { method: 'PATCH', path: '/sightings/:sightingId', body: { count: 2 }, audience: OWNER_ONLY },
  { method: 'DELETE', path: '/sightings/:sightingId/comments/:commentId', audience: OWNER_ONLY },
  { method: 'DELETE', path: '/sightings/:sightingId', audience: OWNER_ONLY },
];

/** GET routes that are not in the table. */
export const EXEMPT_PATH_PATTERNS = [
  // Static content.
  /^\/(health|privacy|terms|delete-account|species)$/,
  /^\/(\.well-known|media)\//,
  /\/drawing\.svg$/,
  // These read only the caller's own rows.
  /^\/(imports|me\/export\.zip|me\/passkeys)/,
];
