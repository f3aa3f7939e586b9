import type { Page, User, Wish } from '@kievit/domain';
import { expect, it } from 'vitest';
import { BIRD, startTestServer } from './support/index.ts';

const { api } = await startTestServer();

it('starts an account without a name and with safe defaults', async () => {
  const account = await api.signIn('new@kievit.example');
  expect(await account.get('/me')).toMatchObject({
    displayName: null,
    radarRadiusKm: 10,
    notifyWish: true,
    notifyRareNearby: false,
    homeLat: null,
  });
});

it('changes only what is given, and nothing that is not a setting', async () => {
  const anna = await api.signUp('Anna');
  const before = await anna.get<User>('/me');
  const changes = { quietStart: '22:30', quietEnd: '07:00', radarRadiusKm: 25 };
  expect(await anna.patch('/me', { ...changes, email: 'other@kievit.example', hiddenAt: null })).toEqual({
    ...before,
    ...changes,
  });
  expect(await anna.patch('/me', {})).toEqual({ ...before, ...changes });
});

it.each([
  { displayName: ' A ' },
  { displayName: 'x'.repeat(31) },
  { displayName: 'Two\nlines' },
  { displayName: '\u200b\u200b' },
  { radarRadiusKm: 7 },
  { homeLat: 52 },
  { quietStart: '22:00' },
  { quietStart: '25:00', quietEnd: '07:00' },
  { notifyRareNearby: true },
])('refuses %o', async (changes) => {
  expect((await (await api.signUp()).refusal('PATCH', '/me', changes)).status).toBe(400);
});

it('switches rare-nearby alerts off when the home goes', async () => {
  const anna = await api.signUp();
  await anna.patch('/me', { homeLat: 52, homeLng: 5, notifyRareNearby: true });
  expect(await anna.patch('/me', { homeLat: null, homeLng: null })).toMatchObject({
    notifyRareNearby: false,
  });
});

it('gives a push token to the account that named it last', async () => {
  const [anna, bas] = [await api.signUp(), await api.signUp()];
  await anna.patch('/me', { pushToken: 'shared-phone' });
  await bas.patch('/me', { pushToken: 'shared-phone' });
  expect([(await anna.get<User>('/me')).pushToken, (await bas.get<User>('/me')).pushToken]).toEqual([
    null,
    'shared-phone',
  ]);
});

it('keeps each wish bird once', async () => {
  const anna = await api.signUp();
  for (const speciesId of [BIRD.bluethroat, BIRD.bluethroat, BIRD.lapwing])
    await anna.put(`/me/wishes/${speciesId}`);
  await anna.delete(`/me/wishes/${BIRD.lapwing}`);
  expect((await anna.get<Page<Wish>>('/me/wishes')).items).toMatchObject([{ speciesId: BIRD.bluethroat }]);
  expect((await anna.refusal('PUT', '/me/wishes/raphus-cucullatus')).status).toBe(404);
});
