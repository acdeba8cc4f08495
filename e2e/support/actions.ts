import type { Page } from '@playwright/test';

type Name = string | RegExp;

/** Screens under the current one stay mounted, so every locator keeps to visible elements. */
export function findText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressButton(page: Page, name: Name) {
  await findButton(page, name).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a chip, a segment or an option of a sheet. */
export async function chooseOption(page: Page, name: Name) {
  await page.getByRole('radio', { name }).last().click();
}

export async function pickOption(page: Page, label: string, optionName: Name) {
  await pressButton(page, new RegExp(`^${label}(:|$)`));
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** `value` is `YYYY-MM-DD` or `HH:MM`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}(:|$)`));
  await page.getByTestId('date-time-input').fill(value);
  await pressButton(page, 'Confirmar');
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openMoreTile(page: Page, title: string) {
  await openTab(page, 'Mais');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Opens a route directly. Acceptance tests reach their screens through the controls instead. */
export async function openScreen(page: Page, name: string, params?: object) {
  await page.waitForFunction('globalThis.navigationRef?.isReady()');
  await page.evaluate(
    `navigationRef.navigate(...${JSON.stringify(params ? [name, params] : [name])})`,
  );
}
