import { expect, type Page } from '@playwright/test';
import { button, openTab } from './steps.ts';

export const confirmDialog = (page: Page, buttonName: string) =>
  button(page.getByRole('alertdialog'), buttonName).click();

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Me');
  await button(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
}
