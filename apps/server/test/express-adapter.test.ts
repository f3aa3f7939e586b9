import { expect, it } from 'vitest';
import { startTestServer } from './support/index.ts';

const { api, app } = await startTestServer();

it('constructs requests and responses with the prototypes that Express assigns to them', async () => {
  const express = app.getHttpAdapter().getInstance();
  const initialPrototypes: unknown[] = [];
  app.getHttpServer().prependOnceListener('request', (request, response) => {
    initialPrototypes.push(Object.getPrototypeOf(request), Object.getPrototypeOf(response));
  });
  await api.get('/health');
  expect(initialPrototypes[0]).toBe(express.request);
  expect(initialPrototypes[1]).toBe(express.response);
});
