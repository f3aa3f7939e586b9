import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { ApiClient } from '../support/api-client.ts';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click();

export async function signInWithCode(page: Page, api: ApiClient, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await api.latestCode(email));
}

/** Fails on what axe calls serious or critical, and on any control under 44 points. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${html} ${failureSummary}`),
    ),
  ).toEqual([]);

  const controls = page
    .locator(
      '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link], input, textarea',
    )
    .filter({ visible: true });
  const tooSmall = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
      .map((element) => element.ariaLabel ?? element.outerHTML),
  );
  expect(tooSmall).toEqual([]);
}

/** Fails on text or a control that crosses a side of the viewport, except in a map or a horizontal scroll view. */
export async function expectNoHorizontalOverflow(page: Page): Promise<void> {
  const candidates = page.locator('[dir=auto], [role], input, textarea').filter({ visible: true });
  const listOverflowingElements = () =>
    candidates.evaluateAll((elements: HTMLElement[]) => {
      function isInPannableView({ parentElement: parent }: HTMLElement): boolean {
        if (!parent) return false;
        const isPannable =
          parent.matches('.leaflet-container') || getComputedStyle(parent).overflowX === 'auto';
        return isPannable || isInPannableView(parent);
      }
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return (left < -1 || right > window.innerWidth + 1) && !isInPannableView(element);
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    });
  await expect.poll(listOverflowingElements).toEqual([]);
}
