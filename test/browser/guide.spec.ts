import { rm } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildManifestRow, createContentDirectory } from '../support/content-directory.ts';
import { test as base, BIRD, expect } from './fixtures.ts';
import { button, expectAccessible } from './steps.ts';

const test = base.extend({
  serverEnv: [
    async ({}, provide) => {
      const contentDirectory = await createContentDirectory([
        buildManifestRow('Vanellus vanellus', 'illustration', {
          author: 'Keulemans',
          licence: 'Public domain',
        }),
        buildManifestRow('Vanellus vanellus', 'photo', { author: 'Noor' }),
        buildManifestRow('Vanellus vanellus', 'sound', { author: 'Joris', note: 'song' }),
        buildManifestRow('Vanellus vanellus', 'sound', { file: 'sounds/call.wav', note: 'call' }),
      ]);
      await provide({ CONTENT_DIR: contentDirectory });
      await rm(contentDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

const GUIDE = { path: '/species' };
const LAPWING_PAGE = { path: `/bird/${BIRD.lapwing}` };

const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const searchSpecies = (page: Page, text: string) => page.getByLabel('Search species').fill(text);

/** Returns a function that lists the file names being played. expo-audio keeps its elements out of the DOM. */
async function spyOnAudio(page: Page) {
  const elements = await page.evaluateHandle(() => {
    const createdElements: HTMLAudioElement[] = [];
    window.Audio = class extends Audio {
      constructor(source?: string) {
        super(source);
        createdElements.push(this);
      }
    };
    return createdElements;
  });
  return () =>
    elements.evaluate((all) => all.filter(({ paused }) => !paused).map(({ src }) => src.split('/').at(-1)));
}

async function playSound(page: Page, soundNumber: number, caption: string): Promise<void> {
  await button(page, `Play sound ${soundNumber}: ${caption}`).click();
  await expect(page.getByLabel(`Progress of sound ${soundNumber}`)).not.toHaveAttribute('aria-valuenow', '0');
}

test('search finds a bird by a misspelled Dutch name', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), GUIDE);
  await expect(page.getByText('597 species')).toBeVisible();
  await expectAccessible(page);

  await searchSpecies(page, 'blauborst');
  await expect(button(page, 'Bluethroat')).toContainText('Luscinia svecica');
});

test('a search without matches says so', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), GUIDE);
  await searchSpecies(page, 'qqqqq');
  await expect(page.getByText('No bird by that name')).toBeVisible();
});

test('filters combine, and an empty result offers to clear them', async ({ api, openApp }) => {
  const account = await api.signUp();
  for (const speciesId of [BIRD.lapwing, BIRD.greyHeron, BIRD.rarity5]) await account.log({ speciesId });
  const page = await openApp(account, GUIDE);

  await getCheckbox(page, 'Not yet seen').click();
  await expect(page.getByText('594 species')).toBeVisible();
  await getCheckbox(page, 'Seen').click();
  await expect(button(page, 'White-headed Duck')).toBeVisible();
  await getCheckbox(page, 'Here this month').click();
  await expect(page.getByText('2 species', { exact: true })).toBeVisible();
  await getCheckbox(page, 'Waders').click();
  await expect(button(page, 'Grey Heron')).toBeHidden();
  await expect(button(page, 'Northern Lapwing')).toBeVisible();
  await getCheckbox(page, 'Raptors').click();
  await button(page, 'Clear filters').click();
  await expect(page.getByText('597 species')).toBeVisible();
});

test('the card layout follows the chosen sort order', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), GUIDE);
  await button(page, 'Show as cards').click();
  await expectAccessible(page);
  await button(page, 'Sort order').click();
  await page.getByRole('radio', { name: 'By family' }).click();
  await expect(button(page, 'White-headed Duck')).toBeInViewport();
});

test('a bird starred on its page is saved and appears under Wish birds', async ({ api, openApp }) => {
  const account = await api.signUp();
  const page = await openApp(account, GUIDE);
  await searchSpecies(page, 'kievit');
  await button(page, 'Northern Lapwing').click();
  await page.getByRole('heading', { name: 'Appearance' }).waitFor();
  await getCheckbox(page, 'Wish bird: Northern Lapwing').click();
  await expect.poll(() => account.get('/me/wishes')).toMatchObject({ items: [{ speciesId: BIRD.lapwing }] });

  await button(page, 'Back').click();
  await searchSpecies(page, '');
  await getCheckbox(page, 'Wish birds').click();
  await expect(page.getByText('1 species', { exact: true })).toBeVisible();
  await expect(getCheckbox(page, 'Wish bird: Northern Lapwing')).toBeChecked();
});

test('the species page shows texts, presence, Seen by me and a report that opens', async ({
  api,
  openApp,
}) => {
  const [viewer, observer] = [await api.signUp('Anna'), await api.signUp('Bas')];
  await viewer.log({ speciesId: BIRD.lapwing, visibility: 'private' });
  const report = await observer.log({ speciesId: BIRD.lapwing, placeName: 'Eempolder', count: 40 });
  const page = await openApp(viewer, LAPWING_PAGE);

  await expect(page.getByText('Seen by me')).toBeVisible();
  await expect(page.getByText(/^The long crest/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Present in January, .*December$/ })).toBeVisible();
  await expect(button(page, 'Eempolder')).toContainText('40 birds');
  await expectAccessible(page);
  await button(page, 'Eempolder').click();
  await expect(page).toHaveURL(new RegExp(`/sighting/${report.id}`));
});

test('the full-screen view credits each picture', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), LAPWING_PAGE);
  await button(page, 'Illustration of Northern Lapwing, 1 of 2').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer).toContainText('Keulemans · Public domain · edited');
  await expectAccessible(page);

  await viewer.click({ position: { x: 380, y: 420 } });
  await expect(viewer).toContainText('Noor · CC BY 4.0 · edited');
  await button(viewer, 'Close').click();
  await expect(viewer).toBeHidden();
});

test('a short downward flick closes the full-screen view', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), LAPWING_PAGE);
  await button(page, 'Illustration of Northern Lapwing, 1 of 2').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer).toBeVisible();

  // Playwright has no touch drag. Explicit timestamps make the velocity independent of the machine's speed.
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', offset: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: 195, y: 400 + offset }],
      timestamp: startSeconds + offset / 1000,
    });
  await dispatchTouch('touchStart', 0);
  for (let offset = 4; offset <= 60; offset += 4) await dispatchTouch('touchMove', offset);
  await dispatchTouch('touchEnd', 60);
  await expect(viewer).toBeHidden();
});

test("a sound's credits link to its source and licence", async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), LAPWING_PAGE);
  await button(page, 'Credits: Joris · CC BY 4.0 · edited').click();
  await expect(page.getByRole('dialog').getByRole('link')).toHaveText([
    'View the source',
    'Read the licence',
  ]);
  await expectAccessible(page);
});

test('playing a sound stops the previous one', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), LAPWING_PAGE);
  const listPlayingFiles = await spyOnAudio(page);
  await playSound(page, 1, 'Song');
  await playSound(page, 2, 'Call');
  expect(await listPlayingFiles()).toEqual(['call.wav']);
});

test('a sound can be paused and resumed', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), LAPWING_PAGE);
  const listPlayingFiles = await spyOnAudio(page);
  await playSound(page, 2, 'Call');
  await button(page, 'Pause sound 2: Call').click();
  await expect.poll(listPlayingFiles).toEqual([]);
  await button(page, 'Play sound 2: Call').click();
  await expect.poll(listPlayingFiles).toEqual(['call.wav']);
});

test('a sound stops on leaving the page', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), LAPWING_PAGE);
  const listPlayingFiles = await spyOnAudio(page);
  await playSound(page, 2, 'Call');
  expect(await listPlayingFiles()).toEqual(['call.wav']);
  await button(page, 'Back').click();
  await expect.poll(listPlayingFiles).toEqual([]);
});

test('the log button opens the form with the species filled in', async ({ api, openApp }) => {
  const account = await api.signUp();
  const page = await openApp(account, { path: `/bird/${BIRD.greyHeron}` });
  await button(page, 'Log Grey Heron').click();
  await expect(page.getByText('Utrecht').filter({ visible: true }).first()).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => account.get('/me/sightings'))
    .toMatchObject({ items: [{ speciesId: BIRD.greyHeron }] });
});

test('search and texts work offline', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), GUIDE);
  await expect(page.getByText('597 species')).toBeVisible();
  await page.context().setOffline(true);

  await searchSpecies(page, 'vanellus vanellus');
  await button(page, 'Northern Lapwing').click();
  await expect(page.getByText('Photos, sounds and reports need a connection.')).toBeVisible();
  await expect(button(page, 'Drawing of Northern Lapwing, 1 of 1')).toBeVisible();
  await expect(page.getByText(/^The long crest/)).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(button(page, 'Illustration of Northern Lapwing, 1 of 2')).toBeVisible();
});

test("a content editor's text replaces the bundled one", async ({ api, server, openApp }) => {
  await server.database.query(`UPDATE species SET habitat_en = 'Edited habitat.' WHERE id = $1`, [
    BIRD.greatTit,
  ]);
  const page = await openApp(await api.signUp(), { path: `/bird/${BIRD.greatTit}` });
  await expect(page.getByText('Edited habitat.')).toBeVisible();
});
