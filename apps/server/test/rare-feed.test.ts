import type { IncomingHttpHeaders, RequestListener } from 'node:http';
import { startFakeRareFeed } from '@kievit/dev-server/fake-rare-feed';
import { amsterdamClock, amsterdamDay, DAY_MS, HOUR_MS, roundToGrid, type Radar } from '@kievit/domain';
import type { ExternalReport } from '@kievit/domain/alerts';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { createSpeciesMatcher } from '@kievit/domain/imports';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { describeFeedError, downloadFeed } from '../src/rare-feed/download-feed.ts';
import { parseFeed } from '../src/rare-feed/parse-feed.ts';
import { startTestServer, type Account } from './support/index.ts';
import { createRecipient, listPushes } from './support/notifications.ts';

const FEED_TOKEN = 'secret-feed-token';
const POSITION = { lat: 53.131234, lng: 4.812345 };

const formatObsDt = (time: number) => `${amsterdamDay(time)} ${amsterdamClock(time)}`;

const buildRow = (fields: object = {}) => ({
  speciesCode: 'hoopoe',
  comName: 'Eurasian Hoopoe',
  sciName: 'Upupa epops',
  locName: 'Texel--De Muy',
  obsDt: formatObsDt(Date.now() - HOUR_MS),
  howMany: 2,
  ...POSITION,
  obsValid: false,
  locationPrivate: false,
  subId: 'S1',
  userDisplayName: 'Otto Observer',
  ...fields,
});

describe('parseFeed', () => {
  const now = new Date('2026-05-10T08:00:00Z');
  const matchSpecies = createSpeciesMatcher(BUNDLED_SPECIES);
  const parseRows = (...rows: object[]) =>
    parseFeed(
      rows.map((fields) => buildRow({ obsDt: '2026-05-09 19:15', ...fields })),
      matchSpecies,
      now,
    ).items;

  it.each([
    ['2026-05-09 19:15', '2026-05-09T17:15:00Z'],
    ['2026-05-09', '2026-05-09T10:00:00Z'],
    ['2026-05-10', '2026-05-10T08:00:00Z'],
  ])('reads obsDt %s as %s', (obsDt, expectedInstant) => {
    expect(parseRows({ obsDt })).toMatchObject([{ observedAt: new Date(expectedInstant) }]);
  });

  it.each([
    [undefined, 1],
    [20_000, 9999],
  ])('reads howMany %s as %i', (howMany, expectedCount) => {
    expect(parseRows({ howMany })).toMatchObject([{ count: expectedCount }]);
  });

  it.each([
    ['an escape', { exoticCategory: 'X' }],
    ['a hybrid', { sciName: 'Aythya ferina x nyroca', comName: '' }],
    ['a species pair', { sciName: 'Circus macrourus/pygargus', comName: '' }],
    ['an unknown species', { sciName: 'Apteryx australis', comName: 'Southern Brown Kiwi' }],
    ['a count of zero', { howMany: 0 }],
    ['a time in the future', { obsDt: '2026-05-10 10:30' }],
    ['a report of 7 days ago', { obsDt: '2026-05-03 10:00' }],
  ])('skips %s', (_description, fields) => {
    expect(parseRows(fields)).toEqual([]);
  });

  it('counts a repeated row once', () => {
    expect(parseRows({}, {})).toMatchObject([{ count: 2 }]);
  });

  it('adds a subspecies without a catalogue entry to its species', () => {
    expect(parseRows({}, { speciesCode: 'hoopoe1', sciName: 'Upupa epops epops' })).toMatchObject([
      { count: 4 },
    ]);
  });

  it('keeps a valid row among arbitrary JSON values', () => {
    fc.assert(
      fc.property(fc.array(fc.jsonValue()), (values) => {
        const result = parseFeed([...values, buildRow({ obsDt: '2026-05-09' })], matchSpecies, now);
        expect(result).toMatchObject({
          items: [{ speciesId: 'upupa-epops' }],
          invalidRowCount: values.length,
        });
      }),
    );
  });
});

let handleRequest: RequestListener = (_request, response) => response.end('[]');
const feed = await startFakeRareFeed((request, response) => handleRequest(request, response));
afterAll(feed.stop);

const logLines: string[] = [];
const server = await startTestServer(
  { RARE_FEED_URL: feed.url, RARE_FEED_TOKEN: FEED_TOKEN, RARE_FEED_CREDIT: 'Test feed' },
  { logDestination: { write: (line) => logLines.push(line) } },
);
const { api, clock, database, jobs } = server;

describe('polling', () => {
  let viewer: Account;
  beforeEach(async () => {
    handleRequest = (_request, response) => response.end('[]');
    await server.jobsDone();
    await database.rows(sql`DELETE FROM radar_item`);
    logLines.length = 0;
    viewer = await createRecipient(api, ['upupa-epops']);
  });

  async function pollFeed(listener: RequestListener): Promise<void> {
    handleRequest = listener;
    await jobs.perform('poll-rare-feed');
  }
  const pollRows = (...rows: object[]) =>
    pollFeed((_request, response) => response.end(JSON.stringify(rows)));
  const listRadarItems = async () => (await viewer.get<Radar>('/radar?mode=nationwide')).items;
  const getReportPath = async () => `/external-reports/${(await listRadarItems())[0]?.id ?? ''}`;
  const getReport = async () => viewer.get<ExternalReport>(await getReportPath());

  it('sends RARE_FEED_TOKEN in the X-eBirdApiToken header', async () => {
    let headers: IncomingHttpHeaders = {};
    await pollFeed((request, response) => {
      headers = request.headers;
      response.end('[]');
    });
    expect(headers['x-ebirdapitoken']).toBe(FEED_TOKEN);
  });

  it('adds nothing on repeated or concurrent polls', async () => {
    await Promise.all([pollRows(buildRow()), pollRows(buildRow())]);
    await pollRows(buildRow());
    expect(await listRadarItems()).toMatchObject([{ origin: 'external', reports: 1 }]);
  });

  it('serves the details with the credit, and without the observer or the checklist', async () => {
    await pollRows(buildRow());
    expect(await getReport()).toEqual({
      id: expect.any(String) as string,
      observedAt: expect.any(String) as string,
      speciesId: 'upupa-epops',
      count: 2,
      ...POSITION,
      rounded: false,
      placeName: 'Texel, De Muy',
      isConfirmed: false,
      credit: 'Test feed',
    });
  });

  it('applies a later correction from the source', async () => {
    await pollRows(buildRow());
    await pollRows(buildRow({ howMany: 3, obsValid: true, locationPrivate: true }));
    expect(await getReport()).toMatchObject({ count: 3, isConfirmed: true, rounded: true });
  });

  it.each([
    ['a private location', { locationPrivate: true }],
    ['a rarity-5 species', { sciName: 'Oxyura leucocephala', comName: 'White-headed Duck' }],
  ])('rounds %s and replaces its place name', async (_description, fields) => {
    await pollRows(buildRow({ locName: 'Dorpsstraat 12', ...fields }));
    const report = await getReport();
    expect(report).toMatchObject({ rounded: true, ...roundToGrid(POSITION) });
    expect(report.placeName).not.toContain('Dorpsstraat');
  });

  it('alerts once, with a link to the external report', async () => {
    await pollRows(buildRow());
    await pollRows(buildRow());
    const { id } = await getReport();
    expect(await listPushes(server, viewer)).toMatchObject([{ data: { url: `/external/${id}` } }]);
  });

  it('responds 404 for an item that is 7 days old', async () => {
    await pollRows(buildRow());
    const path = await getReportPath();
    clock.advance(7 * DAY_MS);
    expect(await viewer.refusal('GET', path)).toMatchObject({ status: 404 });
  });

  it('responds 404 for the id of a community sighting', async () => {
    const { id } = await viewer.log();
    expect(await viewer.refusal('GET', `/external-reports/${id}`)).toMatchObject({ status: 404 });
  });

  it.each<[string, RequestListener]>([
    ['HTTP 403', (_request, response) => response.writeHead(403).end()],
    ['HTTP 302', (_request, response) => response.writeHead(302, { Location: '/moved' }).end()],
    ['SyntaxError', (_request, response) => response.end('<html>')],
    ['response is not a JSON array', (_request, response) => response.end('{}')],
    ['response exceeds', (_request, response) => response.end(Buffer.alloc(21 * 1024 * 1024))],
    ['UND_ERR_SOCKET', (request) => request.socket.destroy()],
  ])('logs "%s" and keeps the stored items', async (expectedMessage, listener) => {
    await pollRows(buildRow());
    await pollFeed(listener);
    expect(logLines.join()).toContain(`Polling RARE_FEED_URL failed: ${expectedMessage}`);
    expect(await listRadarItems()).toHaveLength(1);
  });

  it('logs nothing from the response body', async () => {
    await pollFeed((_request, response) => response.end(FEED_TOKEN));
    expect(logLines).not.toEqual([]);
    expect(logLines.join()).not.toContain('secret');
  });

  it('schedules a retry after a failed poll', async () => {
    await database.rows(sql`SELECT graphile_worker.remove_job('poll-rare-feed')`);
    await pollFeed((_request, response) => response.writeHead(503).end());
    expect(await database.rows(sql`SELECT key FROM graphile_worker.jobs WHERE run_at > now()`)).toEqual([
      { key: 'poll-rare-feed' },
    ]);
  });

  it('aborts a response that stalls for timeoutMs', async () => {
    handleRequest = (_request, response) => response.write('[');
    expect(await downloadFeed(feed.url, undefined, 50).catch(describeFeedError)).toBe('TimeoutError');
  });
});
