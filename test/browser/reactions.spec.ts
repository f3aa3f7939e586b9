import { appPaths } from '@kievit/domain';
import type { Page } from '@playwright/test';
import { confirmDialog } from './dialog-steps.ts';
import { signUpFriends } from './feed-steps.ts';
import { test as base, expect, type Account } from './fixtures.ts';
import { abortPostRequests, dropNextResponse } from './network-steps.ts';
import { button, expectAccessible } from './steps.ts';

/** Vera's feed, showing one Grey Heron by her friend Anna. */
const test = base.extend<{ feed: { page: Page; anna: Account; sightingPath: string } }>({
  feed: async ({ api, openApp }, provide) => {
    const { viewer, anna } = await signUpFriends(api);
    const { id } = await anna.log({ visibility: 'friends' });
    const page = await openApp(viewer, { path: '/friends' });
    await expect(button(page, 'Grey Heron, seen by Anna')).toBeVisible();
    await provide({ page, anna, sightingPath: `/sightings/${id}` });
  },
});

const getLikeButton = (page: Page) => page.getByRole('checkbox', { name: 'Like Grey Heron' });
const openComments = (page: Page) => button(page, /^Comments on Grey Heron/).click();

async function submitComment(page: Page, text: string): Promise<void> {
  await page.getByLabel('Write a comment').fill(text);
  await button(page, 'Send').click();
}

test('a like renders before the server responds', async ({ feed: { page } }) => {
  await page.route('**/like', () => undefined);
  await getLikeButton(page).click();
  await expect(getLikeButton(page)).toBeChecked();
  await expect(button(page, 'Who liked Grey Heron: 1')).toBeVisible();
});

test('a like on the detail screen appears in the feed and its list of likers', async ({ feed: { page } }) => {
  await button(page, 'Grey Heron, seen by Anna').click();
  await expect(button(page, 'Who liked Grey Heron: 0')).toBeVisible();
  await getLikeButton(page).click();
  await button(page, 'Back').click();
  await button(page, 'Who liked Grey Heron: 1').click();
  await expect(button(page.getByRole('dialog'), 'Vera')).toBeInViewport();
  await expectAccessible(page);
});

test('a failed like is reverted with an error', async ({ feed: { page } }) => {
  await page.context().setOffline(true);
  await getLikeButton(page).click();
  await expect(page.getByText('No connection to Kievit.')).toBeVisible();
  await expect(getLikeButton(page)).not.toBeChecked();
});

test('a suggested phrase is appended to the typed comment', async ({ feed: { page } }) => {
  await openComments(page);
  await page.getByLabel('Write a comment').fill('Wow!');
  await button(page, 'Is it still there?').click();
  await expect(page.getByLabel('Write a comment')).toHaveValue('Wow! Is it still there?');
});

test('a comment reaches the owner and updates the count on the card', async ({
  feed: { page, anna, sightingPath },
}) => {
  await openComments(page);
  await submitComment(page, 'What a bird!');
  await expect(button(page, 'Delete comment by Vera')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(button(page, 'Comments on Grey Heron: 1')).toBeVisible();
  expect(await anna.get(`${sightingPath}/comments`)).toMatchObject({ items: [{ text: 'What a bird!' }] });
});

test('a failed comment keeps its text, also after a restart', async ({ feed: { page } }) => {
  await abortPostRequests(page, '**/comments');
  await openComments(page);
  await submitComment(page, 'Is it still there?');
  await expect(page.getByRole('alert')).toContainText('No connection to Kievit.');

  await page.reload();
  await openComments(page);
  await expect(page.getByRole('dialog')).toContainText(/Not sent.*Is it still there\?/);
});

test('a comment that fails after the sheet closed raises a toast', async ({ feed: { page } }) => {
  await openComments(page);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.route('**/comments', async (route) => {
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await route.abort();
  });
  await submitComment(page, 'Lovely');
  await button(page, 'Close').click();
  await expect(page.getByText('Your comment was not sent')).toBeVisible();
});

test('a retry after a lost response posts the comment once', async ({
  feed: { page, anna, sightingPath },
}) => {
  await openComments(page);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await dropNextResponse(page, '**/comments');
  await submitComment(page, 'Lovely');
  await button(page, 'Retry sending').click();
  await expect(page.getByRole('dialog').getByText('just now')).toBeVisible();
  expect(await anna.get(`${sightingPath}/comments`)).toMatchObject({ items: [{ text: 'Lovely' }] });
});

test("the owner deletes a friend's comment", async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  const { id } = await anna.log();
  const sightingPath = `/sightings/${id}`;
  await viewer.post(`${sightingPath}/comments`, { text: 'That is a stork' });
  const annaPage = await openApp(anna, { path: appPaths.comments(id) });
  await button(annaPage, 'Delete comment by Vera').click();
  await confirmDialog(annaPage, 'Delete');
  await expect(annaPage.getByText('No comments yet')).toBeVisible();
  await expect.poll(() => viewer.get(`${sightingPath}/comments`)).toMatchObject({ items: [] });
});

test('the report sheet above the comments is accessible', async ({ feed: { page, anna, sightingPath } }) => {
  await anna.post(`${sightingPath}/comments`, { id: crypto.randomUUID(), text: 'Still there' });
  await openComments(page);
  await button(page, 'Report comment by Anna').click();
  await expect(button(page, 'Something else')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});
