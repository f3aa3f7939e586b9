import type { Page, Route } from '@playwright/test';

/** The next request to `url` reaches the server, but the app gets a network error instead of its response. */
export async function dropNextResponse(page: Page, url: string): Promise<void> {
  async function dropResponse(route: Route): Promise<void> {
    await route.fetch();
    await route.abort();
  }
  await page.route(url, dropResponse, { times: 1 });
}

export async function abortPostRequests(page: Page, url: string): Promise<void> {
  await page.route(url, (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback()));
}
