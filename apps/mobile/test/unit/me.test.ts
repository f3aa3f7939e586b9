import type { WishReport } from '@kievit/domain/me';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getProfileChanges, type ProfileFormValues } from '@/components/me/profile-form';
import { buildWishListEntries } from '@/components/me/wish-list-entries';
import { classifyPromptError } from '@/lib/passkey-prompt-error';

describe('buildWishListEntries', () => {
  const createWish = (speciesId: string) => ({ speciesId, addedAt: '2026-05-01T08:00:00Z' });
  const createReport = (speciesId: string): WishReport => ({
    id: speciesId,
    speciesId,
    origin: 'community',
    observedAt: '2026-05-02T08:00:00Z',
    lat: 52,
    lng: 5,
    rounded: false,
    placeName: null,
  });

  it('lists each wished species exactly once, for any set of reports', () => {
    const speciesIds = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e']);
    fc.assert(
      fc.property(speciesIds, speciesIds, (wishedIds, reportedIds) => {
        const entries = buildWishListEntries(wishedIds.map(createWish), reportedIds.map(createReport));
        expect(entries.map(({ speciesId }) => speciesId).sort()).toEqual([...wishedIds].sort());
      }),
    );
  });

  it('puts reported species first, in report order', () => {
    const entries = buildWishListEntries(['a', 'b', 'c'].map(createWish), ['c', 'b'].map(createReport));
    expect(entries.map(({ speciesId }) => speciesId)).toEqual(['c', 'b', 'a']);
  });

  it('does not mark a species as unreported before the reports have loaded', () => {
    expect(buildWishListEntries([createWish('a')], undefined)).toEqual([
      { speciesId: 'a', report: undefined },
    ]);
  });
});

describe('getProfileChanges', () => {
  const initialValues: ProfileFormValues = {
    displayName: 'Anna',
    avatar: { photoId: 'photo-id', localUri: null },
    home: { lat: 52, lng: 5 },
  };

  it.each([
    { edits: {}, expectedChanges: {} },
    { edits: { displayName: 'Anne' }, expectedChanges: { displayName: 'Anne' } },
    { edits: { avatar: { photoId: null, localUri: null } }, expectedChanges: { avatarId: null } },
    { edits: { home: { lat: 52, lng: 6 } }, expectedChanges: { homeLat: 52, homeLng: 6 } },
    { edits: { home: null }, expectedChanges: { homeLat: null, homeLng: null } },
  ])('returns $expectedChanges for $edits', ({ edits, expectedChanges }) => {
    expect(getProfileChanges(initialValues, { ...initialValues, ...edits })).toEqual(expectedChanges);
  });
});

describe('classifyPromptError', () => {
  // The messages come from the Kotlin and Swift sources of react-native-passkeys 0.4.2.
  it.each([
    { message: 'UserCancelled', expectedReason: 'cancelled' },
    { message: 'User cancelled the passkey interaction', expectedReason: 'cancelled' },
    { message: 'DomError: NotAllowedError - Unknown error', expectedReason: 'cancelled' },
    { message: 'DomError: InvalidStateError - Unknown error', expectedReason: 'alreadyRegistered' },
    { message: 'NoCredentials', expectedReason: 'noCredentials' },
    { message: 'Biometrics must be enabled', expectedReason: 'biometricsDisabled' },
    { message: 'NotSupported', expectedReason: 'notSupported' },
    { message: 'The passkey request request failed', expectedReason: 'unknown' },
  ])('classifies "$message" as $expectedReason', ({ message, expectedReason }) => {
    expect(classifyPromptError(new Error(message))).toBe(expectedReason);
  });
});
