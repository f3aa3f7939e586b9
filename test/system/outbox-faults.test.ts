import { MINUTE_MS, VISIBILITIES, type Page, type Sighting } from '@kievit/domain';
import { expect, it } from 'vitest';
import type { SightingSnapshot } from '../../apps/mobile/src/services/outbox/core/index.ts';
import { demoId, seededChance } from '../../dev/server/src/demo/random.ts';
import { BIRD, UTRECHT, type Account } from '../support/api-client.ts';
import { createScratchEnvironment } from '../support/scratch-environment.ts';
import { SimulatedPhone, type NetworkFault } from '../support/simulated-phone.ts';

const SEED = 597;
const TIMEOUT_MS = 5 * MINUTE_MS;
const PHONE_COUNT = 4;
const SIGHTINGS_PER_PHONE = 250;
const SERVER_KILL_ROUNDS = [85, 165];
const CONNECTION_CUT_INTERVAL = 10;
const MAX_QUEUE_LENGTH = 6;

/** Makes seeded random writes on one phone, and records the state that the server must reach. */
class SimulatedUser {
  readonly phone: SimulatedPhone;
  readonly expectedSightings: { sighting: SightingSnapshot; photoWidth?: number }[] = [];
  private readonly random;

  constructor(
    account: Account,
    private readonly index: number,
  ) {
    this.random = seededChance(SEED, 'user', index);
    const networkRandom = seededChance(SEED, 'network', index);
    this.phone = new SimulatedPhone(account, (): NetworkFault => {
      if (networkRandom.happens(0.1)) return 'dropResponse';
      return networkRandom.happens(0.03) ? 'dropRequest' : null;
    });
  }

  async runRound(round: number): Promise<void> {
    await this.createSighting(round);
    if (this.random.happens(0.3)) await this.editSighting(round);
    if (this.random.happens(0.15)) await this.deleteSighting();
    await this.phone.waitForQueueLength(MAX_QUEUE_LENGTH);
    if (this.random.happens(0.05)) await this.phone.restartApp();
  }

  private async createSighting(round: number): Promise<void> {
    const photo = this.random.happens(0.15) ? await this.phone.takePhoto() : null;
    const fields = {
      ...buildFields(demoId(this.index, round)),
      speciesId: this.random.pick(Object.values(BIRD)),
      visibility: this.random.pick(VISIBILITIES),
    };
    const sighting = await this.phone.outbox.createSighting(fields, { photo });
    this.expectedSightings.push({ sighting, photoWidth: photo?.width });
  }

  private async editSighting(round: number): Promise<void> {
    const expected = this.pickRecentSighting();
    const changes = this.random.pick([{ count: round + 1 }, { note: `Edited in round ${round}` }]);
    // undefined keeps the photo, and null removes it.
    const photo = this.random.happens(0.2)
      ? await this.phone.takePhoto()
      : this.random.pick([undefined, undefined, null]);
    await this.phone.outbox.updateSighting(expected.sighting, changes, photo);
    expected.sighting = { ...expected.sighting, ...changes };
    if (photo !== undefined) expected.photoWidth = photo?.width;
  }

  private async deleteSighting(): Promise<void> {
    const expected = this.pickRecentSighting();
    await this.phone.outbox.deleteSighting(expected.sighting);
    this.expectedSightings.splice(this.expectedSightings.indexOf(expected), 1);
  }

  /** The recent sightings are a mix of queued, in-flight and synced ones. */
  private pickRecentSighting() {
    return this.random.pick(this.expectedSightings.slice(-2 * MAX_QUEUE_LENGTH));
  }
}

const buildFields = (id: string) => ({
  id,
  speciesId: BIRD.greyHeron,
  observedAt: new Date().toISOString(),
  ...UTRECHT,
  placeName: 'Utrecht',
  count: 1,
  note: '',
  visibility: 'friends' as const,
});

async function listAllSightings(account: Account, cursor = ''): Promise<Sighting[]> {
  const { items, nextCursor } = await account.get<Page<Sighting>>(`/me/sightings?cursor=${cursor}`);
  return nextCursor ? [...items, ...(await listAllSightings(account, nextCursor))] : items;
}

const formatSighting = (
  { id, speciesId, observedAt, count, note, visibility }: SightingSnapshot,
  photoWidth?: number,
) => JSON.stringify({ id, speciesId, observedAt, count, note, visibility, photoWidth });

async function expectServerState({ phone: { account }, expectedSightings }: SimulatedUser): Promise<void> {
  const sightings = await listAllSightings(account);
  expect(sightings.map((sighting) => formatSighting(sighting, sighting.photo?.width)).sort()).toEqual(
    expectedSightings.map(({ sighting, photoWidth }) => formatSighting(sighting, photoWidth)).sort(),
  );
  for (const photoId of sightings.flatMap((sighting) => sighting.photoId ?? [])) {
    expect(await account.refusal('GET', `/photos/${photoId}`)).toEqual({ status: 200 });
  }
}

it(
  'loses, duplicates and restores none of 1,000 sightings under network, server, database and app faults',
  { timeout: TIMEOUT_MS },
  async () => {
    const environment = await createScratchEnvironment();
    let server = await environment.spawnServer();
    const users = await Promise.all(
      Array.from(
        { length: PHONE_COUNT },
        async (_, index) => new SimulatedUser(await server.api.signUp(), index),
      ),
    );
    const phones = users.map(({ phone }) => phone);
    for (const phone of phones) await phone.outbox.openQueue();

    for (let round = 1; round <= SIGHTINGS_PER_PHONE; round++) {
      if (SERVER_KILL_ROUNDS.includes(round)) {
        await server.stop('SIGKILL');
        server = await environment.spawnServer({ PORT: server.port });
      }
      if (round % CONNECTION_CUT_INTERVAL === 1) await environment.database.terminateConnections();
      await Promise.all(users.map((user) => user.runRound(round)));
    }
    for (const phone of phones) await phone.waitForQueueLength(0);

    // A request that was delayed in the network can arrive after the edit or delete that followed it.
    await Promise.all(
      phones.map(async ({ account, createRequests }) => {
        for (const request of createRequests.values()) await account.refusal('POST', '/sightings', request);
      }),
    );

    await Promise.all(users.map(expectServerState));
    expect(
      await environment.queryRows(
        'SELECT user_id, width FROM photo GROUP BY user_id, width HAVING count(*) > 1',
      ),
    ).toEqual([]);
    for (const phone of phones) {
      expect([...phone.storedValues.keys()]).toEqual([]);
      expect(phone.droppedResponseCount).toBeGreaterThan(0);
    }
    expect(
      phones.flatMap((phone) => [...phone.responseStatuses]),
      'a connection cut interrupted a request',
    ).toContain(500);
  },
);

it(
  'rate-limits neither 30 sign-ins from one address nor 300 queued sightings with photos',
  { timeout: TIMEOUT_MS },
  async () => {
    // An empty value selects the production default.
    const { api } = await (
      await createScratchEnvironment()
    ).spawnServer({ REQUESTS_PER_MINUTE: '', SIGN_INS_PER_MINUTE: '' });
    const [account] = await Promise.all([api.signUp(), ...Array.from({ length: 29 }, () => api.signUp())]);
    const phone = new SimulatedPhone(account);
    for (let index = 0; index < 300; index++) {
      await phone.outbox.createSighting(buildFields(demoId(index)), { photo: await phone.takePhoto() });
    }

    await phone.outbox.openQueue();
    await phone.waitForQueueLength(0);

    expect([...phone.responseStatuses]).toEqual([201]);
    expect((await listAllSightings(account)).filter(({ photo }) => photo)).toHaveLength(300);
  },
);
