import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPushContent, formatNotification, type InboxEntry } from '../src/alerts/index.ts';
import { LANGUAGES } from '../src/index.ts';

const NOW = '2026-05-11T00:30:00+02:00';
const ACTORS = ['Anna', 'Bas', 'Cor'].map((displayName) => ({
  id: displayName,
  displayName,
  avatarId: null,
}));

const buildEntry = (fields: Partial<InboxEntry>): InboxEntry => ({
  id: 'entry',
  userId: 'user',
  kind: 'like',
  createdAt: NOW,
  sentAt: NOW,
  isRead: false,
  url: '/sighting/1',
  actors: ACTORS.slice(0, 1),
  actorCount: 1,
  speciesId: 'upupa-epops',
  speciesNames: { nameNl: 'Hop', nameEn: 'Hoopoe' },
  radarItemId: null,
  sightingId: '1',
  placeName: 'Texel',
  observedAt: NOW,
  commentText: null,
  cupId: null,
  cupName: null,
  ...fields,
});

it.each([
  [1, 'en', 'Anna likes your Hoopoe'],
  [2, 'en', 'Anna and Bas like your Hoopoe'],
  [7, 'en', 'Anna and 6 others like your Hoopoe'],
  [1, 'nl', 'Anna vindt je Hop leuk'],
  [3, 'nl', 'Anna en 2 anderen vinden je Hop leuk'],
] as const)('formats %i likes in %s', (actorCount, language, expectedTitle) => {
  const entry = buildEntry({ actorCount, actors: ACTORS.slice(0, actorCount) });
  expect(formatNotification(entry, language, NOW).title).toBe(expectedTitle);
});

it.each([
  ['2026-05-11T00:10:00+02:00', 'Texel, today at 00:10'],
  ['2026-05-10T23:50:00+02:00', 'Texel, yesterday at 23:50'],
  ['2026-05-08T12:00:00+02:00', 'Texel, 3 days ago'],
])('formats observedAt %s by Amsterdam calendar days', (observedAt, expectedDetail) => {
  expect(formatNotification(buildEntry({ observedAt }), 'en', NOW).detail).toBe(expectedDetail);
});

it('copies any comment into the push body unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.constantFrom(...LANGUAGES), (commentText, language) => {
      expect(buildPushContent(buildEntry({ kind: 'comment', commentText }), language, NOW).body).toBe(
        commentText,
      );
    }),
  );
});
