import { confirmDialog } from './dialog-steps.ts';
import { BIRD, expect, test } from './fixtures.ts';
import { button, openTab } from './steps.ts';

test('two users go from search to request, feed, like, comment, inbox, comparison and unfriend', async ({
  api,
  openApp,
}) => {
  test.slow();
  const [anna, zoe] = [await api.signUp('Anna'), await api.signUp('Zoë')];
  await zoe.log({ speciesId: BIRD.greyHeron, visibility: 'friends' });
  await anna.log({ speciesId: BIRD.lapwing, visibility: 'private' });
  const [annaPage, zoePage] = await Promise.all([openApp(anna), openApp(zoe)]);
  const likeButton = annaPage.getByRole('checkbox', { name: 'Like Grey Heron' });
  const emptyFeed = annaPage.getByRole('heading', { name: 'Birding is better together' });

  await test.step('Anna finds Zoë from the empty feed and sends a request', async () => {
    await openTab(annaPage, 'Friends');
    await expect(emptyFeed).toBeVisible();
    await button(annaPage, 'Find friends').click();
    await annaPage.getByRole('textbox', { name: 'Search by name' }).fill('zoe');
    await button(annaPage, 'Add friend: Zoë').click();
    await expect(button(annaPage, /^Requested/)).toBeVisible();
    await button(annaPage, 'Back').click();
  });

  await test.step('Zoë follows the tab badge and accepts', async () => {
    await zoePage.reload();
    await zoePage.getByRole('tab', { name: 'Friends, 1 new' }).click();
    await button(zoePage, 'Requests, 1 new').click();
    await button(zoePage, 'Accept Anna').click();
    await expect(zoePage.getByText('No requests waiting')).toBeVisible();
    await button(zoePage, 'Back').click();
    await expect(zoePage.getByRole('tab', { name: 'Friends', exact: true })).toBeVisible();
  });

  await test.step('Anna likes and comments on the friends-only sighting in her feed', async () => {
    await annaPage.reload();
    await likeButton.click();
    await expect(likeButton).toBeChecked();
    await button(annaPage, 'Comments on Grey Heron: 0').click();
    await annaPage.getByRole('textbox', { name: 'Write a comment' }).fill('What a beauty');
    await button(annaPage, 'Send').click();
    await expect(button(annaPage, 'Delete comment by Anna')).toBeVisible();
    await button(annaPage, 'Close').click();
  });

  await test.step('Zoë opens the comment from her inbox', async () => {
    await zoePage.reload();
    await button(zoePage, 'Inbox, 2 new').click();
    await expect(button(zoePage, /Anna likes your Grey Heron/)).toBeVisible();
    await button(zoePage, /Anna commented on the Grey Heron/).click();
    await expect(zoePage.getByRole('dialog').getByText('What a beauty')).toBeVisible();
  });

  await test.step('Anna compares life lists and stars the bird that she misses', async () => {
    await button(annaPage, 'Zoë').click();
    await annaPage.getByRole('tab', { name: 'Compare' }).click();
    await expect(annaPage.getByRole('radio', { name: 'Only them: 1' })).toBeChecked();
    await annaPage.getByRole('checkbox', { name: 'Wish bird: Grey Heron' }).click();
    await expect.poll(() => anna.get('/me/wishes')).toMatchObject({ items: [{ speciesId: BIRD.greyHeron }] });
    await annaPage.getByRole('radio', { name: 'Only you: 1' }).click();
    await expect(button(annaPage, /Lapwing/)).toBeVisible();
  });

  await test.step('Anna unfriends Zoë, which empties the comparison and the feed', async () => {
    await button(annaPage, 'Unfriend').click();
    await confirmDialog(annaPage, 'Unfriend');
    await expect(button(annaPage, 'Add friend: Zoë')).toBeVisible();
    await expect(annaPage.getByRole('radio', { name: 'Only them: 0' })).toBeVisible();
    await button(annaPage, 'Back').click();
    await expect(emptyFeed).toBeVisible();
    await expect(likeButton).toBeHidden();
  });
});
