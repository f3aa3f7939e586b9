/**
 * Each test records every viewer's response from every route, changes one secret, and records them again.
 * A viewer whose response differs has learned something about the secret, even if only through a count.
 */
import { roundToGrid, type NewSighting } from '@kievit/domain';
import type { Comment } from '@kievit/domain/feed';
import { beforeAll, describe, expect, it } from 'vitest';
import { createCup } from '../../../test/support/cups.ts';
import { sql } from '../src/database/database.ts';
import { befriend, BIRD, jpeg, startTestServer, UTRECHT, type ApiClient } from './support/index.ts';
import { fetchApiDocument, listRoutes } from './support/openapi.ts';
import {
  EXEMPT_PATH_PATTERNS,
  READ_ROUTES,
  SIGHTING_STATES,
  VIEWERS,
  WRITE_ROUTES,
  type PrivacyRoute,
  type ResourceIds,
  type SightingState,
  type ViewerName,
} from './support/privacy-routes.ts';

const { api, clock, database, jobsDone } = await startTestServer();

const CELL_CENTRE = roundToGrid(UTRECHT);
const OTHER_VIEWERS = VIEWERS.filter((viewer) => viewer !== 'owner');

/** fetchedAt differs between any two responses, and cup scores count private sightings by design. */
const IGNORED_FIELDS_PATTERN = /"(fetchedAt|score|hiddenSpeciesCount|hiddenPoints)":[^,}]+/g;

interface Scenario {
  viewers: Record<ViewerName, ApiClient>;
  ids: ResourceIds;
}

interface RecordedResponse {
  route: PrivacyRoute;
  viewer: ViewerName;
  text: string;
}

/**
 * Logs a public sighting with a photo, likes, comments and inbox entries. Unfriending and blocking happen
 * afterwards, so the tests also verify that both apply to existing data.
 */
async function createScenario(fields: Partial<NewSighting> = {}): Promise<Scenario> {
  await database.rows(sql`DELETE FROM app_user`);
  const accounts = {
    owner: await api.signUp('Owner'),
    friend: await api.signUp(),
    pending: await api.signUp(),
    stranger: await api.signUp(),
    exFriend: await api.signUp(),
    blockedByOwner: await api.signUp(),
    blockingOwner: await api.signUp(),
  };
  const { owner, friend, pending, stranger, exFriend, blockedByOwner, blockingOwner } = accounts;
  const initialFriends = [friend, exFriend, blockedByOwner, blockingOwner];
  const speciesId = fields.speciesId ?? BIRD.rarity4;
  // A separate organiser leaves the relationships between the viewers unchanged.
  const cupId = await createCup(await api.signUp(), { members: Object.values(accounts) });

  // Every viewer gets an inbox entry: a wish alert if they wish the species, else a highlight notification.
  for (const account of initialFriends) {
    await befriend(owner, account);
    await account.patch(`/friends/${owner.id}/preferences`, { highlights: true });
  }
  for (const account of [pending, stranger, exFriend]) await account.put(`/me/wishes/${speciesId}`);
  await pending.post('/friends/requests', { userId: owner.id });

  const { id: photoId } = await owner.upload(await jpeg(40, 30));
  const position = { lat: CELL_CENTRE.lat - 0.002, lng: CELL_CENTRE.lng, placeName: 'Behind the willow' };
  const { id: sightingId } = await owner.log({ speciesId, photoId, ...position, ...fields });
  const { id: commentId } = await owner.post<Comment>(`/sightings/${sightingId}/comments`, {
    text: 'Still here',
  });
  for (const account of initialFriends) await account.put(`/sightings/${sightingId}/like`);
  await jobsDone();
  for (const account of Object.values(accounts)) await account.put(`/me/wishes/${speciesId}`);

  await owner.delete(`/friends/${exFriend.id}`);
  await owner.put(`/blocks/${blockedByOwner.id}`);
  await blockingOwner.put(`/blocks/${owner.id}`);
  return {
    viewers: { ...accounts, signedOut: api },
    ids: { ownerId: owner.id, sightingId, speciesId, photoId, commentId, cupId },
  };
}

async function setSightingState({ viewers, ids }: Scenario, state: SightingState): Promise<void> {
  if (state === 'hidden')
    await database.rows(sql`UPDATE sighting SET hidden_at = now() WHERE id = ${ids.sightingId}`);
  else await viewers.owner.patch(`/sightings/${ids.sightingId}`, { visibility: state });
}

const substituteIds = (template: string, ids: ResourceIds) =>
  template.replace(/:(\w+Id)/g, (_match, name: keyof ResourceIds) => ids[name]);

async function callRoute(
  client: ApiClient,
  { method, path, body }: PrivacyRoute,
  ids: ResourceIds,
): Promise<string> {
  const requestBody: unknown = body && JSON.parse(substituteIds(JSON.stringify(body), ids));
  const response = await client.send(method, substituteIds(path, ids), requestBody);
  return `${response.status} ${(await response.text()).replace(IGNORED_FIELDS_PATTERN, '')}`;
}

async function recordResponses(
  { viewers, ids }: Scenario,
  routes: PrivacyRoute[],
): Promise<RecordedResponse[]> {
  await jobsDone();
  const responses: RecordedResponse[] = [];
  for (const route of routes) {
    const recordResponse = async (viewer: ViewerName) => ({
      route,
      viewer,
      text: await callRoute(viewers[viewer], route, ids),
    });
    responses.push(...(await Promise.all(OTHER_VIEWERS.map(recordResponse))));
    // The owner goes last, because the owner's DELETE requests succeed.
    responses.push(await recordResponse('owner'));
  }
  return responses;
}

const findChangedResponses = (before: RecordedResponse[], after: RecordedResponse[]) =>
  before.filter(({ text }, index) => text !== after[index]?.text);

const listViewers = (responses: RecordedResponse[]) =>
  VIEWERS.filter((viewer) => responses.some((response) => response.viewer === viewer));

describe.each(SIGHTING_STATES)('the existence of a sighting in state %s', (state) => {
  const routes = [...READ_ROUTES, ...WRITE_ROUTES];
  let changedResponses: RecordedResponse[];

  beforeAll(async () => {
    const scenario = await createScenario();
    await setSightingState(scenario, state);
    // The last request of the first pass deletes the sighting.
    const withSighting = await recordResponses(scenario, routes);
    const withoutSighting = await recordResponses(scenario, routes);
    changedResponses = findChangedResponses(withSighting, withoutSighting);
  });

  it.each(routes)('is revealed to exactly the expected viewers by $method $path', (route) => {
    expect(listViewers(changedResponses.filter((response) => response.route === route))).toEqual(
      route.audience[state],
    );
  });
});

describe('the position and placeName within a grid cell', () => {
  async function listViewersWhoSeeAMove(scenario: Scenario): Promise<ViewerName[]> {
    const before = await recordResponses(scenario, READ_ROUTES);
    await scenario.viewers.owner.patch(`/sightings/${scenario.ids.sightingId}`, {
      lat: CELL_CENTRE.lat + 0.002,
      lng: CELL_CENTRE.lng + 0.003,
      placeName: 'At the nest',
    });
    return listViewers(findChangedResponses(before, await recordResponses(scenario, READ_ROUTES)));
  }

  it('reach only the owner for rarity 5', async () => {
    expect(await listViewersWhoSeeAMove(await createScenario({ speciesId: BIRD.rarity5 }))).toEqual([
      'owner',
    ]);
  });

  it('reach only the owner for a nest-sensitive species in May', async () => {
    const observedAt = '2026-05-15T12:00:00Z';
    clock.set(observedAt);
    const scenario = await createScenario({ speciesId: BIRD.nestSensitive, observedAt });
    expect(await listViewersWhoSeeAMove(scenario)).toEqual(['owner']);
  });

  it('reach only the owner and friends inside the home zone', async () => {
    const scenario = await createScenario();
    await scenario.viewers.owner.patch('/me', { homeLat: CELL_CENTRE.lat, homeLng: CELL_CENTRE.lng });
    expect(await listViewersWhoSeeAMove(scenario)).toEqual(['owner', 'friend']);
  });
});

it("returns the owner's home, e-mail address and push token only to the owner", async () => {
  const scenario = await createScenario();
  const settings = { homeLat: 52.0912345, homeLng: 5.1298765, pushToken: 'owner-push-token' };
  const { email } = await scenario.viewers.owner.patch<{ email: string }>('/me', settings);
  const secrets = [email, ...Object.values(settings).map(String)];
  const responses = await recordResponses(scenario, READ_ROUTES);
  expect(
    listViewers(responses.filter(({ text }) => secrets.some((secret) => text.includes(secret)))),
  ).toEqual(['owner']);
});

it('has every GET route of the OpenAPI document in READ_ROUTES or EXEMPT_PATH_PATTERNS', async () => {
  const normalizePath = (path: string) => path.replace(/\?.*/, '').replace(/:\w+|\{\w+\}/g, '*');
  const testedPaths = READ_ROUTES.map(({ path }) => normalizePath(path));
  const untestedPaths = listRoutes(await fetchApiDocument(api))
    .filter(({ method, path }) => method === 'GET' && !testedPaths.includes(normalizePath(path)))
    .map(({ path }) => path)
    .filter((path) => !EXEMPT_PATH_PATTERNS.some((pattern) => pattern.test(path)));
  expect(untestedPaths).toEqual([]);
});
