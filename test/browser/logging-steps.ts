import type { Page } from '@playwright/test';
import { jpeg } from '../support/pictures.ts';
import { expect } from './fixtures.ts';
import { button, openTab } from './steps.ts';

/** The cards of the Log tab, optionally only those with the badge `state`. */
export const getCards = (page: Page, state = 'Queued|Synced|Failed') =>
  button(page, new RegExp(`, (${state})$`));

export const getToast = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text });

export async function searchInNewForm(page: Page, speciesName: string): Promise<void> {
  await button(page, 'Add a sighting').click();
  await page.getByRole('textbox', { name: 'Search species', exact: true }).fill(speciesName);
}

export async function startSighting(page: Page, speciesName = 'Grey Heron'): Promise<void> {
  await searchInNewForm(page, speciesName);
  await button(page, speciesName).click();
}

export async function pickFromGallery(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles({ name: 'bird.jpg', mimeType: 'image/jpeg', buffer });
}

export async function attachPhoto(page: Page, buffer?: Buffer): Promise<void> {
  await button(page, 'Add a photo').click();
  await pickFromGallery(page, buffer ?? (await jpeg(800, 600)));
  await expect(button(page, 'Change photo')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickPlace(page: Page, placeName: string): Promise<void> {
  await button(page, /^(Adjust place|Choose the place)/).click();
  const picker = page.getByRole('dialog');
  await picker.getByLabel('Search a place').fill(placeName);
  await button(picker, new RegExp(`^${placeName}`))
    .first()
    .click();
  await button(picker, 'Use this spot').click();
  await expect(picker).toBeHidden();
}

export async function expectListLengths(page: Page, speciesCount: number): Promise<void> {
  for (const listName of ['Annual list', 'Life list']) {
    await openTab(page, listName);
    await expect(page.getByText(`${speciesCount} species`, { exact: true })).toBeVisible();
  }
}
