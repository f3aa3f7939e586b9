import { cellCentre, cellOf, DAY_MS, HOUR_MS, MINUTE_MS, type LatLng } from '@kievit/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import {
  befriend,
  BIRD,
  moveNorth,
  newSighting,
  startTestServer,
  UTRECHT,
  type Account,
} from './support/index.ts';
import { createRecipient, listDueEntries, listInbox, listPushes } from './support/notifications.ts';

const server = await startTestServer();
const { api, clock, database } = server;
const BLUETHROAT = { speciesId: BIRD.bluethroat };

let observer: Account;
let recipient: Account;
beforeEach(async () => {
  observer = await api.signUp('Anna');
  recipient = await createRecipient(api, [BIRD.bluethroat]);
});

describe('wish alerts', () => {
  it('sends one push that opens the sighting', async () => {
    clock.set('2026-05-10T12:02:00Z');
    const { id } = await observer.log({
      ...BLUETHROAT,
      placeName: 'Waverhoek',
      observedAt: '2026-05-10T12:02:00Z',
    });
    expect(await listPushes(server, recipient)).toMatchObject([
      {
        title: 'Bluethroat spotted',
        body: 'Wish bird · Waverhoek, today at 14:02',
        data: { url: `/sighting/${id}` },
      },
    ]);
  });

  it("uses the recipient's language", async () => {
    await recipient.patch('/me', { language: 'nl' });
    await observer.log(BLUETHROAT);
    expect(await listPushes(server, recipient)).toMatchObject([{ title: 'Blauwborst gezien' }]);
  });

  it('adds the alert to the inbox', async () => {
    const { id } = await observer.log(BLUETHROAT);
    await server.jobsDone();
    expect(await listInbox(recipient)).toMatchObject([{ kind: 'wish', radarItemId: id, ...BLUETHROAT }]);
  });

  it('lists the alert as due for a recipient without a push token', async () => {
    await recipient.patch('/me', { pushToken: null });
    await observer.log(BLUETHROAT);
    await server.jobsDone();
    expect(await listDueEntries(recipient)).toMatchObject([{ kind: 'wish' }]);
  });

  it.each([
    { delayMs: DAY_MS - MINUTE_MS, expectedCount: 1 },
    { delayMs: DAY_MS + MINUTE_MS, expectedCount: 2 },
  ])(
    'sends $expectedCount in total when a second report follows after $delayMs ms',
    async ({ delayMs, expectedCount }) => {
      await observer.log(BLUETHROAT);
      await server.jobsDone();
      clock.advance(delayMs);
      await observer.log({ ...BLUETHROAT, observedAt: clock.now().toISOString() });
      expect(await listPushes(server, recipient)).toHaveLength(expectedCount);
    },
  );

  it('deduplicates each species separately', async () => {
    await recipient.put(`/me/wishes/${BIRD.lapwing}`);
    await observer.log(BLUETHROAT);
    await observer.log({ speciesId: BIRD.lapwing });
    expect(await listPushes(server, recipient)).toHaveLength(2);
  });

  it('sends no second push when the sighting is deleted and logged again', async () => {
    const { id } = await observer.log(BLUETHROAT);
    await server.jobsDone();
    await observer.delete(`/sightings/${id}`);
    await observer.log(BLUETHROAT);
    expect(await listPushes(server, recipient)).toHaveLength(1);
  });

  it('sends no second push when the create request is replayed', async () => {
    const sighting = newSighting(BLUETHROAT);
    await observer.post('/sightings', sighting);
    await observer.post('/sightings', sighting);
    expect(await listPushes(server, recipient)).toHaveLength(1);
  });

  it('sends no second push when the sighting is moved after 24 hours', async () => {
    const { id } = await observer.log(BLUETHROAT);
    await server.jobsDone();
    clock.advance(DAY_MS + HOUR_MS);
    await observer.patch(`/sightings/${id}`, moveNorth(5));
    expect(await listPushes(server, recipient)).toHaveLength(1);
  });

  it.each([
    { field: 'visibility', original: { ...BLUETHROAT, visibility: 'private' as const } },
    { field: 'speciesId', original: { speciesId: BIRD.greatTit } },
  ])('alerts when an edit of $field makes the sighting qualify', async ({ original }) => {
    const { id } = await observer.log(original);
    await server.jobsDone();
    await observer.patch(`/sightings/${id}`, { ...BLUETHROAT, visibility: 'public' });
    expect(await listPushes(server, recipient)).toHaveLength(1);
  });

  it.each([{ visibility: 'private' }, { speciesId: BIRD.greatTit }])(
    'removes the inbox entry after the edit %o',
    async (changes) => {
      const { id } = await observer.log(BLUETHROAT);
      await server.jobsDone();
      await observer.patch(`/sightings/${id}`, changes);
      expect(await listInbox(recipient)).toEqual([]);
    },
  );

  it("omits the observer's place name for a rarity-5 species", async () => {
    await recipient.put(`/me/wishes/${BIRD.rarity5}`);
    await observer.log({ speciesId: BIRD.rarity5, placeName: 'Pond behind number 12' });
    const pushesAndEntries = [...(await listPushes(server, recipient)), ...(await listInbox(recipient))];
    expect(pushesAndEntries).toHaveLength(2);
    expect(JSON.stringify(pushesAndEntries)).not.toContain('Pond');
  });
});

describe('no alert', () => {
  it.each([
    ['a private sighting', { visibility: 'private' as const }],
    ['a friends-only sighting', { visibility: 'friends' as const }],
    ['a sighting outside the Netherlands', { lat: 50.5, lng: 4.5 }],
    [
      'a sighting older than the radar window',
      { observedAt: new Date(Date.now() - 8 * DAY_MS).toISOString() },
    ],
  ])('for %s', async (_description, fields) => {
    await befriend(observer, recipient);
    await observer.log({ ...BLUETHROAT, ...fields });
    expect((await listPushes(server, recipient)).map(({ data }) => data.kind)).not.toContain('wish');
  });

  it('for an imported sighting that is made public', async () => {
    const { id } = await observer.log({ ...BLUETHROAT, visibility: 'private' });
    await database.rows(sql`UPDATE sighting SET source = 'import' WHERE id = ${id}`);
    await observer.patch(`/sightings/${id}`, { visibility: 'public' });
    expect(await listPushes(server, recipient)).toEqual([]);
  });

  it("for the recipient's own sighting", async () => {
    await recipient.log(BLUETHROAT);
    expect(await listPushes(server, recipient)).toEqual([]);
  });

  it('when notifyWish is false', async () => {
    await recipient.patch('/me', { notifyWish: false });
    await observer.log(BLUETHROAT);
    expect(await listPushes(server, recipient)).toEqual([]);
  });

  it('when the observer has blocked the recipient', async () => {
    await observer.put(`/blocks/${recipient.id}`);
    await observer.log(BLUETHROAT);
    expect(await listPushes(server, recipient)).toEqual([]);
  });

  it('to the push token of a user who has signed out', async () => {
    await recipient.post('/auth/sign-out');
    await observer.log(BLUETHROAT);
    expect(await listPushes(server, recipient)).toEqual([]);
  });

  it('to a push token that another account has registered since', async () => {
    await observer.patch('/me', { pushToken: recipient.id });
    await observer.log(BLUETHROAT);
    expect(await listPushes(server, recipient)).toEqual([]);
  });
});

describe('rare-nearby alerts', () => {
  const setHome = ({ lat, lng }: LatLng) =>
    recipient.patch('/me', { homeLat: lat, homeLng: lng, notifyRareNearby: true });

  beforeEach(async () => {
    await setHome(UTRECHT);
  });

  it.each([
    { speciesId: BIRD.rarity3, radarRadiusKm: 10, distanceKm: 9.9, expectedKinds: ['rareNearby'] },
    { speciesId: BIRD.rarity3, radarRadiusKm: 10, distanceKm: 10.1, expectedKinds: [] },
    { speciesId: BIRD.rarity4, radarRadiusKm: 50, distanceKm: 49.9, expectedKinds: ['rareNearby'] },
    { speciesId: BIRD.rarity2, radarRadiusKm: 10, distanceKm: 1, expectedKinds: [] },
  ])(
    'sends $expectedKinds for $speciesId at $distanceKm km with a radius of $radarRadiusKm km',
    async ({ speciesId, radarRadiusKm, distanceKm, expectedKinds }) => {
      await recipient.patch('/me', { radarRadiusKm, notifyWish: false });
      await observer.log({ speciesId, ...moveNorth(distanceKm) });
      expect((await listPushes(server, recipient)).map(({ data }) => data.kind)).toEqual(expectedKinds);
    },
  );

  it('sends nothing when notifyRareNearby is false', async () => {
    await recipient.patch('/me', { notifyRareNearby: false });
    await observer.log({ speciesId: BIRD.rarity3 });
    expect(await listPushes(server, recipient)).toEqual([]);
  });

  it('sends only the wish alert for a rare wish bird nearby', async () => {
    await recipient.put(`/me/wishes/${BIRD.rarity3}`);
    await observer.log({ speciesId: BIRD.rarity3 });
    expect(await listPushes(server, recipient)).toMatchObject([{ data: { kind: 'wish' } }]);
  });

  it('measures the distance to a rarity-5 sighting from the centre of its cell', async () => {
    const centre = cellCentre(cellOf(UTRECHT));
    await setHome(moveNorth(10.2, centre));
    await observer.log({ speciesId: BIRD.rarity5, ...moveNorth(0.4, centre) });
    expect(await listPushes(server, recipient)).toEqual([]);
  });
});
