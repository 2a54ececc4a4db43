import { expect, type Locator, type Page } from '@playwright/test';

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Ignores the text of screens that are covered in the navigation stack. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await findButton(page, name).click();
}

export async function pressSheetButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Presses a sheet's button, and waits for the sheet to close. */
export async function confirmSheet(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await pressSheetButton(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function chooseOption(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function expectText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await expect(findText(page, text)).toBeVisible();
}

export async function searchTown(page: Page, town: string): Promise<void> {
  await pressButton(page, /^Search, /);
  await fillField(page, 'Town or postcode', town);
  await pressButton(page, `Search for “${town}”`);
}

export async function pickPhotos(page: Page, paths: string[]): Promise<void> {
  await pressButton(page, 'Add photos');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressSheetButton(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles(paths);
}
