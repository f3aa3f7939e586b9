/** Visits the friends, cups and account screens in Dutch, on the smallest supported phone, with the longest content. */
import { appPaths } from '@kievit/domain';
import type { Locator, Page } from '@playwright/test';
import { createCup } from '../support/cups.ts';
import { test as base, befriend, BIRD, expect, type Account } from './fixtures.ts';
import { button, expectAccessible, expectNoHorizontalOverflow } from './steps.ts';

const VIEWER_NAME = 'Wilhelmina van Zuylen-Nijevelt';
const FRIEND_NAME = 'Wolfeschlegelsteinhausenberger';
const CUP_NAME = 'Kampioenschap Waterleidingduinen winter!';
const LONG_SIGHTING = {
  speciesId: 'glareola-nordmanni',
  count: 9999,
  placeName: 'Amsterdamse Waterleidingduinen',
  note: 'x'.repeat(1000),
};

const test = base.extend<{ viewer: Account; otherUser: Account }>({
  viewer: async ({ api }, provide) => {
    const account = await api.signUp(VIEWER_NAME);
    await account.patch('/me', { language: 'nl' });
    await provide(account);
  },
  otherUser: async ({ api }, provide) => provide(await api.signUp(FRIEND_NAME)),
});

test.use({ viewport: { width: 320, height: 568 }, locale: 'nl-NL' });

const getText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Waits for `content`, then checks the whole screen that contains it. */
async function expectUsableScreen(content: Locator): Promise<void> {
  await expect(content).toBeVisible();
  await expectAccessible(content.page());
  await expectNoHorizontalOverflow(content.page());
}

/** Opens a screen with `buttonName`, checks it once it displays `expectedText`, and navigates back. */
async function checkScreen(page: Page, buttonName: string | RegExp, expectedText: string): Promise<void> {
  await button(page, buttonName).click();
  await expectUsableScreen(getText(page, expectedText));
  await button(page, /^(Terug|Sluiten)$/).click();
}

/** Opens a sheet with `buttonName`, checks it once it displays `expectedText`, and closes it. */
async function checkSheet(page: Page, buttonName: string | RegExp, expectedText: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  const content = sheet.getByText(expectedText).first();
  await button(page, buttonName).click();
  await expect(content).toBeInViewport();
  await expectUsableScreen(content);
  await button(sheet, 'Sluiten').click();
  await expect(sheet).toBeHidden();
}

test('the empty Friends tab and its screens fit and are accessible', async ({ viewer, openApp }) => {
  const page = await openApp(viewer, { path: '/friends' });
  await expectUsableScreen(getText(page, 'Samen zie je meer'));
  await checkScreen(page, 'Zoek vogelaars', 'Met wie ga jij vogels kijken?');
  await checkScreen(page, 'Vrienden uitnodigen', 'Link delen');
  await checkScreen(page, 'Verzoeken', 'Geen nieuwe verzoeken');
  await checkScreen(page, 'Vrienden', 'Nog geen vrienden');
  await checkScreen(page, 'Cups', 'Nog geen cups');
  await checkScreen(page, 'Inbox', 'Alles is rustig');
});

test('a loading list fits and is accessible', async ({ api, viewer, openApp }) => {
  const page = await openApp(viewer, { path: '/me' });
  await page.route(`${api.url}/blocks*`, () => undefined);
  await button(page, 'Geblokkeerde personen').click();
  await expect(page.getByRole('heading', { name: 'Geblokkeerde personen' })).toBeVisible();
  await expectUsableScreen(page.getByRole('progressbar', { name: 'Laden' }));
});

test('a list that failed to load fits and is accessible', async ({ api, viewer, openApp }) => {
  const page = await openApp(viewer, { path: '/me' });
  await page.route(`${api.url}/blocks*`, (route) => route.abort());
  await checkScreen(page, 'Geblokkeerde personen', 'Laden is niet gelukt');
});

test('an uncached list fits and is accessible offline', async ({ viewer, openApp }) => {
  const page = await openApp(viewer, { path: '/me' });
  await expect(page.getByRole('group', { name: 'Levenslijst: 0' })).toBeVisible();
  await page.context().setOffline(true);
  await checkScreen(page, 'Geblokkeerde personen', 'Dit verschijnt zodra je weer online bent.');
});

test('a sent request fits and is accessible', async ({ viewer, otherUser, openApp }) => {
  await viewer.post('/friends/requests', { userId: otherUser.id });
  const page = await openApp(viewer, { path: appPaths.friendRequests });
  await getTab(page, 'Verstuurd').click();
  await expectUsableScreen(button(page, /^Verzoek verstuurd: trek/));
});

test("the viewer's own empty profile fits and is accessible", async ({ viewer, openApp }) => {
  const page = await openApp(viewer, { path: appPaths.person(viewer.id) });
  await expectUsableScreen(getText(page, 'Waarnemingen die je invoert komen hier te staan.'));
});

test('the feed and what it opens fit and are accessible', async ({ viewer, otherUser, openApp }) => {
  await befriend(viewer, otherUser);
  const observedAt = new Date().toISOString();
  for (const speciesId of [LONG_SIGHTING.speciesId, BIRD.rarity5, 'melanocorypha-bimaculata']) {
    const { id } = await otherUser.log({ ...LONG_SIGHTING, speciesId, observedAt });
    await viewer.put(`/sightings/${id}/like`);
  }
  const page = await openApp(viewer, { path: '/friends' });
  await expectUsableScreen(button(page, /, gezien door /));
  await checkSheet(page, /^Reacties op/, 'Nog geen reacties');
  await checkSheet(page, /leuk vindt: 1$/, VIEWER_NAME);
  await checkScreen(page, /^Alle 3 waarnemingen/, 'Jaarsoorten');
  await checkSheet(page, 'Waarnemingen van: Iedereen', FRIEND_NAME);
  await checkScreen(page, 'Vrienden', '3 soorten achter op');
  await checkScreen(page, /^Inbox/, 'heeft je verzoek geaccepteerd');
  await checkScreen(page, /^Kaart van/, 'De week van je vrienden');
});

test("a friend's profile fits and is accessible", async ({ viewer, otherUser, openApp }) => {
  await befriend(viewer, otherUser);
  await otherUser.log(LONG_SIGHTING);
  const page = await openApp(viewer, { path: appPaths.person(otherUser.id) });
  await expectUsableScreen(button(page, /^Steppevorkstaartplevier, /));
  await checkSheet(page, 'Feed en meldingen', 'Dempen in de feed');
  await getTab(page, 'Lijsten').click();
  await expectUsableScreen(button(page, 'Steppevorkstaartplevier'));
  await getTab(page, 'Vergelijk').click();
  await expectUsableScreen(getText(page, 'Mis jij nog'));
});

test('a request and the safety options fit and are accessible', async ({ viewer, otherUser, openApp }) => {
  await otherUser.post('/friends/requests', { userId: viewer.id });
  const page = await openApp(viewer, { path: appPaths.friendRequests });
  await expectUsableScreen(getText(page, 'Accepteren'));
  await button(page, FRIEND_NAME).click();
  await expectUsableScreen(getText(page, 'Nog niets te zien'));
  await button(page, 'Meer opties').click();
  await checkSheet(page, 'Rapporteren', 'Wat is er mis?');
  await button(page, 'Meer opties').click();
  await button(page, 'Blokkeren').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectUsableScreen(page.getByRole('alertdialog'));
});

test('the cup screens fit and are accessible', async ({ viewer, otherUser, openApp }) => {
  await createCup(viewer, { name: CUP_NAME, type: 'rarest', members: [otherUser] });
  await otherUser.log(LONG_SIGHTING);
  const page = await openApp(viewer, { path: '/cups' });
  await expectUsableScreen(getText(page, CUP_NAME));
  await checkScreen(page, 'Nieuwe cup', 'Cup aanmaken');
  await getText(page, CUP_NAME).click();
  await expectUsableScreen(getText(page, '5 punten achter op'));
  await checkSheet(page, 'Cupopties', 'Naam wijzigen');
  await checkSheet(page, 'Vrienden uitnodigen', 'Niemand om uit te nodigen');
  await checkScreen(page, /^Plaats 1/, '+5');
  await getTab(page, 'Wat je nog mist').click();
  await expectUsableScreen(getText(page, 'Gezien door'));
});

test('the Me tab and its settings fit and are accessible', async ({ viewer, otherUser, openApp }) => {
  await viewer.put(`/me/wishes/${LONG_SIGHTING.speciesId}`);
  await viewer.log(LONG_SIGHTING);
  await viewer.put(`/blocks/${otherUser.id}`);
  const page = await openApp(viewer, { path: '/me' });
  await expectUsableScreen(page.getByRole('group', { name: 'Levenslijst: 1' }));
  await checkScreen(page, 'Wensvogels', 'Al gezien');
  await checkScreen(page, 'Meldingen', 'Stille uren');
  await checkScreen(page, 'Exporteren', 'Alles blijft van jou');
  await checkScreen(page, 'Profiel en thuis', 'Een privacyzone rond je huis');
  await checkSheet(page, 'Taal', 'English');
  await checkScreen(page, 'Passkeys', 'Inloggen zonder code');
  await checkScreen(page, 'Geblokkeerde personen', FRIEND_NAME);
  await checkScreen(page, 'Account verwijderen', 'Hiermee wis je alles');
  await checkScreen(page, 'Bronnen', 'Met dank');
});

test('the import screens fit and are accessible', async ({ viewer, openApp }) => {
  const csv = [
    'date,time,species name,scientific name,number,location,lat,lng',
    '2020-06-11,08:00,Steppevorkstaartplevier,Glareola nordmanni,1,Texel,53.1,4.8',
    '2020-06-12,08:00,Kea,Nestor notabilis,1,Texel,53.1,4.8',
  ].join('\n');
  const page = await openApp(viewer, { path: '/imports' });
  await expectUsableScreen(getText(page, 'Nog niets geïmporteerd'));
  await button(page, 'Waarneming.nl').click();
  await expectUsableScreen(getText(page, 'Zo kom je aan je bestand'));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Kies een bestand').click(),
  ]);
  await fileChooser.setFiles({ name: 'waarnemingen.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expectUsableScreen(getText(page, 'vrienden zien ze niet terug in je lijsten en lifers'));
  await button(page, 'Import bevestigen').click();
  await expectUsableScreen(getText(page, '1 waarneming erbij'));
});

test("the server's pages fit and are accessible", async ({ api, viewer, page }) => {
  for (const path of [appPaths.invite(viewer.id), '/privacy', '/terms', '/delete-account']) {
    await page.goto(`${api.url}${path}?language=nl`);
    await expectUsableScreen(page.getByRole('heading', { level: 1 }));
  }
});
