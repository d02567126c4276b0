import type { Gender } from '@naranhi/core/lib/catalog';
import { expect, type Page } from '@playwright/test';
import { SHOWCASE } from '../../../dev/samples/showcase';
import { matchCopy } from './copy';
import { getButton, pressButton } from './locators';
import { fillPerson } from './search';

export const PRODUCT = { id: SHOWCASE.cancer, name: '가온 든든암보험' };

/** Sets the age and gender that Detail or Compare shows premiums for. */
export async function choosePerson(page: Page, age: number, gender: Gender) {
  await getButton(page, matchCopy('product.person.choose'))
    .or(getButton(page, matchCopy('product.person.change')))
    .click();
  await fillPerson(page, age, gender);
  await pressButton(page, 'product.person.apply');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Saves each product from its Detail screen, priced for a woman of 35, and stays on the last. */
export async function saveProducts(page: Page, productIds: string[]) {
  for (const productId of productIds) {
    await page.goto(`/products/${productId}`);
    await choosePerson(page, 35, 'F');
    await pressButton(page, 'common.save');
    await expect(getButton(page, matchCopy('saved.unsave'))).toBeVisible();
  }
}

/** On the Saved tab, compares the newest `count` products in the order in which they were saved. */
export async function compareSavedProducts(page: Page, count: number) {
  for (let index = count - 1; index >= 0; index--) {
    await page.getByTestId('saved').nth(index).getByRole('checkbox').click();
  }
  await pressButton(page, 'saved.compare', { count });
  await expect(page.getByTestId('comparison-row').first()).toBeVisible();
}
