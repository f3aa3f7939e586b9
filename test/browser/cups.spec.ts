import type { Page } from '@playwright/test';
import { createCup, getCup, getRelativeDate } from '../support/cups.ts';
import { confirmDialog } from './dialog-steps.ts';
import { befriend, BIRD, expect, test } from './fixtures.ts';
import { getCards, startSighting } from './logging-steps.ts';
import { dropNextResponse } from './network-steps.ts';
import { button, expectAccessible, openTab } from './steps.ts';

const getNameField = (page: Page) => page.getByRole('textbox', { name: 'Name', exact: true });

async function confirmCupOption(page: Page, optionLabel: string): Promise<void> {
  await button(page, 'Cup options').click();
  await button(page, optionLabel).click();
  await confirmDialog(page, optionLabel);
}

test('acceptance check 9: three distinct species score 3 in a cup with two members', async ({
  api,
  openApp,
}) => {
  const [anna, bas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
  await befriend(anna, bas);

  const annaPage = await openApp(anna, { path: '/friends' });
  await button(annaPage, 'Cups').click();
  await button(annaPage, 'New cup').click();
  await getNameField(annaPage).fill('Big Week');
  await annaPage.getByLabel('First day').fill(getRelativeDate(-1));
  await annaPage.getByLabel('Last day').fill(getRelativeDate(5));
  await button(annaPage, 'Choose friends').click();
  await annaPage.getByRole('checkbox', { name: 'Bas' }).click();
  await button(annaPage, 'Done').click();
  await button(annaPage, 'Create cup').click();
  await expect(button(annaPage, 'Place 1: You, 0 species')).toBeVisible();

  const basPage = await openApp(bas, { path: '/inbox' });
  await button(basPage, /Anna invites you to Big Week/).click();
  await button(basPage, 'Join Big Week').click();
  await expect(button(basPage, 'Place 1: You, 0 species')).toBeVisible();
  await button(basPage, 'Back').click();
  await button(basPage, 'Back').click();
  await openTab(basPage, 'Log');
  for (const [index, speciesName] of ['Grey Heron', 'Northern Lapwing', 'Great Tit'].entries()) {
    await startSighting(basPage, speciesName);
    await button(basPage, 'Save').click();
    await expect(getCards(basPage, 'Synced')).toHaveCount(index + 1);
  }
  await openTab(basPage, 'Friends');
  await button(basPage, /^Big Week, .*Your place: 1 of 2$/).click();
  await expect(button(basPage, 'Place 1: You, 3 species')).toBeVisible();

  await button(annaPage, 'Back').click();
  await button(annaPage, /^Big Week, .*Your place: 2 of 2$/).click();
  await expect(button(annaPage, 'Place 1: Bas, 3 species')).toBeVisible();
  await expect(annaPage.getByText('3 species behind Bas')).toBeVisible();
});

test('the form shows an error beside each invalid field', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), { path: '/cups/new' });
  await page.getByLabel('First day').fill(getRelativeDate(-5));
  await page.getByLabel('Last day').fill(getRelativeDate(-2));
  await button(page, 'Create cup').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use 3 to 40 characters.',
    'The last day cannot be in the past.',
  ]);
  await expectAccessible(page);
});

test('a retry after a lost response creates one cup', async ({ api, openApp }) => {
  const anna = await api.signUp();
  const page = await openApp(anna, { path: '/cups/new' });
  await getNameField(page).fill('Big Week');
  await dropNextResponse(page, `${api.url}/cups`);
  await button(page, 'Create cup').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await button(page, 'Create cup').dblclick();

  await expect(page.getByRole('heading', { name: 'Big Week' })).toBeVisible();
  expect(await anna.get('/cups')).toMatchObject({ items: [{ name: 'Big Week' }] });
});

test('declining an invitation removes it from the list', async ({ api, openApp }) => {
  const bas = await api.signUp();
  await createCup(await api.signUp('Anna'), { invitees: [bas] });
  const page = await openApp(bas, { path: '/cups' });
  await expect(page.getByText('Anna invites you')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Decline Big Week').click();
  await expect(page.getByText('No cups yet')).toBeVisible();
});

test("a member's breakdown shows a private sighting only as a number", async ({ api, openApp }) => {
  const [anna, bas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
  const cupId = await createCup(anna, { type: 'rarest', members: [bas] });
  await anna.log();
  await anna.log({ speciesId: BIRD.bluethroat, visibility: 'private' });
  const page = await openApp(bas, { path: `/cups/${cupId}` });
  await button(page, 'Place 1: Anna, 3 points').click();

  await expect(button(page, 'Grey Heron')).toContainText('+1');
  await expect(page.getByText('1 hidden species')).toBeVisible();
  await expect(page.getByText('Bluethroat')).toBeHidden();
  await expectAccessible(page);
});

test('the missing birds tab lists what only others have seen', async ({ api, openApp }) => {
  const [anna, bas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
  const cupId = await createCup(anna, { members: [bas] });
  await Promise.all([anna.log(), bas.log(), anna.log({ speciesId: BIRD.bluethroat })]);
  const page = await openApp(bas, { path: `/cups/${cupId}` });
  await openTab(page, 'Still to find');

  await expect(page.getByRole('button').filter({ hasText: 'Seen by Anna' })).toHaveText([/Bluethroat/]);
  await expectAccessible(page);
});

test('the organiser invites another friend', async ({ api, openApp }) => {
  const [anna, bas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
  await befriend(anna, bas);
  const cupId = await createCup(anna);
  const page = await openApp(anna, { path: `/cups/${cupId}` });
  await button(page, 'Invite friends').click();
  await page.getByRole('checkbox', { name: 'Bas' }).click();
  await expectAccessible(page);
  await button(page, 'Send invitation').click();

  await expect(page.getByRole('heading', { name: 'Invited' })).toBeVisible();
  expect(await getCup(bas, cupId)).toMatchObject({ memberStatus: 'invited' });
});

test('the list shows the new name after a rename', async ({ api, openApp }) => {
  const anna = await api.signUp();
  await createCup(anna);
  const page = await openApp(anna, { path: '/cups' });
  await button(page, /^Big Week/).click();
  await button(page, 'Cup options').click();
  await button(page, 'Rename cup').click();
  await getNameField(page).fill('Winter Cup');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Winter Cup/)).toBeVisible();
});

for (const optionLabel of ['Leave cup', 'Delete cup']) {
  test(`"${optionLabel}" returns to a list without the cup`, async ({ api, openApp }) => {
    const anna = await api.signUp();
    await createCup(anna, { members: [await api.signUp()] });
    const page = await openApp(anna, { path: '/cups' });
    await button(page, /^Big Week/).click();
    await confirmCupOption(page, optionLabel);
    await expect(page.getByText('No cups yet')).toBeVisible();
  });
}

test('the podium of a finished cup shows a shared first place and no second place', async ({
  api,
  openApp,
  server,
}) => {
  const [anna, bas, carla] = await Promise.all([api.signUp('Anna'), api.signUp('Bas'), api.signUp('Carla')]);
  const cupId = await createCup(anna, { type: 'rarest', members: [bas, carla] });
  await Promise.all([
    anna.log({ speciesId: BIRD.rarity3 }),
    bas.log({ speciesId: BIRD.rarity3 }),
    carla.log(),
  ]);
  await server.database.query('UPDATE cup SET finished_at = now() WHERE id = $1', [cupId]);
  const page = await openApp(anna, { path: `/cups/${cupId}` });

  const steps = page.getByRole('group', { name: 'Podium' }).getByRole('group');
  await expect(steps).toHaveCount(2);
  await expect(steps.first()).toHaveAccessibleName('Place 1: You, Bas, 3 points');
  await expect(steps.last()).toHaveAccessibleName('Place 3: Carla, 1 point');
  await expectAccessible(page);
});

test('a blocked member has a row without a name or a link', async ({ api, openApp }) => {
  const [anna, bas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
  const cupId = await createCup(anna, { members: [bas] });
  await anna.log();
  await anna.put(`/blocks/${bas.id}`);
  const page = await openApp(bas, { path: `/cups/${cupId}` });

  await expect(page.getByRole('group', { name: 'Place 1: Hidden birder, 1 species' })).toBeVisible();
  await expect(page.getByText('Anna')).toBeHidden();
  await expectAccessible(page);
});
