import type { Page } from '@playwright/test';
import { BIRD, expect, test as base } from './fixtures.ts';
import { button, expectAccessible } from './steps.ts';

/** The sighting form with its location picker open, at Utrecht. */
const test = base.extend<{ picker: Page }>({
  picker: async ({ api, openApp }, provide) => {
    const page = await openApp(await api.signUp(), { path: `/sighting/new?speciesId=${BIRD.greyHeron}` });
    await button(page, 'Adjust place: Utrecht').click();
    await provide(page);
  },
});

test('the location picker finds a place offline', async ({ picker }) => {
  await picker.context().setOffline(true);
  await picker.getByRole('textbox', { name: 'Search a place' }).fill('lauwersmeer');
  await button(picker, 'Lauwersmeer').click();
  await expectAccessible(picker);
  await button(picker, 'Use this spot').click();
  await expect(button(picker, 'Adjust place: Lauwersmeer')).toBeVisible();
});

test('dragging the map renames the spot after the nearest place', async ({ picker }) => {
  const map = picker.getByRole('region', { name: 'Map to choose the spot on' });
  const eastwardPan = { sourcePosition: { x: 370, y: 300 }, targetPosition: { x: 20, y: 200 }, steps: 5 };
  await map.dragTo(map, eastwardPan);
  await map.dragTo(map, eastwardPan);
  await expect(picker.getByRole('dialog').getByText('Utrecht')).toBeHidden();
  await button(picker, 'Use this spot').click();
  await expect(button(picker, /^Adjust place: (?!Utrecht)/)).toBeVisible();
});
