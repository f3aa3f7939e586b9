import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { startTestServer } from './support/index.ts';
import { fetchApiDocument, listRoutes, type Route } from './support/openapi.ts';

const { api, app } = await startTestServer();
const routes = listRoutes(await fetchApiDocument(api));

const listRouteNames = (isMatch: (route: Route) => boolean) => routes.filter(isMatch).map(({ name }) => name);

it('has every path that the server routes', () => {
  const routedPaths = app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) =>
      route ? [route.path.replace(/:(\w+)/g, '{$1}').replace(/\/$/, '')] : [],
    )
    .filter((path) => !path.startsWith('/dev/') && path !== '/openapi.json');
  expect(new Set(routes.map(({ path }) => path))).toEqual(new Set(routedPaths));
});

it('has a summary for every route', () => {
  expect(listRouteNames(({ summary }) => !summary)).toEqual([]);
});

it('describes the body of every successful response', () => {
  expect(
    listRouteNames(({ responses }) => !responses[204] && !(responses[200] ?? responses[201])?.content),
  ).toEqual([]);
});

it('describes the error body of every route', () => {
  expect(listRouteNames(({ responses }) => !responses['4XX']?.content?.['application/json'])).toEqual([]);
});

it('requires a token for exactly the routes that return 401 without one', async () => {
  const protectedRouteNames: string[] = [];
  for (const { name, method, path } of routes) {
    const { status } = await api.refusal(method, path.replace(/\{\w+\}/g, randomUUID()));
    if (status === 401) protectedRouteNames.push(name);
  }
  // A route without its own `security` inherits the document's bearer requirement.
  expect(listRouteNames(({ security }) => !security)).toEqual(protectedRouteNames);
});
