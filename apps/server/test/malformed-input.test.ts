import { rm } from 'node:fs/promises';
import pMap from 'p-map';
import { afterAll, expect, it } from 'vitest';
import { createContentDirectory } from '../../../test/support/content-directory.ts';
import { listMutations, sendRequest } from './support/fuzzing/mutations.ts';
import { createResponseChecker } from './support/fuzzing/response-checker.ts';
import { createValidRequest, MEDIA_ROW } from './support/fuzzing/valid-requests.ts';
import { startTestServer } from './support/index.ts';
import { fetchApiDocument, listRoutes } from './support/openapi.ts';

const contentDirectory = await createContentDirectory([MEDIA_ROW]);
afterAll(() => rm(contentDirectory, { recursive: true }));

const server = await startTestServer({
  CONTENT_DIR: contentDirectory,
  APPLE_APP_ID: 'ABCDE12345.example.kievit',
  ANDROID_PACKAGE: 'example.kievit',
  ANDROID_CERT_FINGERPRINTS: Array.from({ length: 32 }, () => 'AB').join(':'),
});
const document = await fetchApiDocument(server.api);

it.for(listRoutes(document).map((route) => [route.name, route] as const))(
  '%s responds to malformed input with a 4xx error or a valid result',
  async ([, route]) => {
    const checkResponse = createResponseChecker(document, route);
    const request = await createValidRequest(server, route);
    const validResponse = await sendRequest(server.api.url, route, request);
    expect(Object.keys(route.responses), 'status of the unmutated request').toContain(
      String(validResponse.status),
    );
    expect(await checkResponse(validResponse)).toBeNull();

    const failures = await pMap(
      await listMutations(document, route, request),
      async (mutation) => {
        const failure = await checkResponse(await sendRequest(server.api.url, route, request, mutation));
        return failure ? [`${mutation.description.slice(0, 100)}: ${failure}`] : [];
      },
      { concurrency: 4 },
    );
    expect(failures.flat()).toEqual([]);
    // Accepted input must not make a background job fail either.
    await server.jobsDone();
  },
);
