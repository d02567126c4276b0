import type { Page } from '@playwright/test';
import { SHOWCASE } from '../../../dev/samples/showcase';
import { fetchDetail, overrideProduct } from '../steps/api';
import { openApp } from '../steps/app';
import { matchCopy, matchCopyPrefix } from '../steps/copy';
import { goOffline, goOnline } from '../steps/device';
import { getButton, getRetryButton, getText, pressButton } from '../steps/locators';
import { choosePerson, saveProducts } from '../steps/product';
import { allowNotifications, submitReminder } from '../steps/reminders';
import { expect } from '../support/fixtures';
import { defineLayoutTest } from './defineLayoutTest';

const { cancer, renewable, otherAge, sparse } = SHOWCASE;

/** Gives the product a name and a benefit amount as long as those in real disclosures. */
function lengthenProductText(page: Page, productId: string) {
  return overrideProduct(page, productId, ({ product, coverages }) => {
    product.name =
      '(무)다솜온가족을위한평생든든암케어보험(2701)(2종: 해약환급금 일부지급형, 간편심사형)';
    coverages[0].amountText = '계약 후 2년이 안 된 때 750만원, 2년이 지난 때 1,500만원(처음 한 번)';
  });
}

defineLayoutTest('Detail', async ({ page, language, faults, auditScreen }) => {
  await lengthenProductText(page, cancer);
  await openApp(page, `/products/${cancer}`, language);
  await choosePerson(page, 35, 'F');
  await auditScreen('priced');

  await getButton(page, matchCopyPrefix('product.facts.refund')).click();
  await auditScreen('glossary');

  await pressButton(page, 'common.close');
  await pressButton(page, 'product.person.change');
  await auditScreen('person-form');

  await page.goto(`/products/${sparse}`);
  await expect(page.getByTestId('premium-card')).toBeVisible();
  await goOffline(page);
  await auditScreen('sparse-offline');

  await goOnline(page);
  await faults.set({ error: true });
  await page.goto('/products/no-such-product');
  await expect(getRetryButton(page)).toBeVisible();
  await auditScreen('error');

  await faults.set({});
  await getRetryButton(page).click();
  await expect(getText(page, matchCopy('product.gone.title'))).toBeVisible();
  await auditScreen('not-found');
});

defineLayoutTest('Saved', async ({ page, language, auditScreen }) => {
  await openApp(page, '/saved', language);
  await expect(getText(page, matchCopy('saved.empty.title'))).toBeVisible();
  await auditScreen('empty');

  await lengthenProductText(page, otherAge);
  await saveProducts(page, [otherAge, cancer]);
  await pressButton(page, 'product.actions.remind');
  await submitReminder(page);
  await allowNotifications(page);
  await expect(getButton(page, matchCopy('product.actions.remind'))).toBeVisible();
  await overrideProduct(page, cancer, ({ product }) => {
    product.saleStatus = 'discontinued';
  });
  await page.goto('/saved');
  await expect(getText(page, matchCopy('saved.changes.title'))).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await auditScreen('list');

  const { product } = await fetchDetail(page, cancer);
  await pressButton(page, 'saved.remove', { name: product.name });
  await auditScreen('delete-confirmation');

  await pressButton(page, 'saved.reminders.both');
  await goOffline(page);
  await auditScreen('deleted-offline');
});

defineLayoutTest('Compare', async ({ page, language, auditScreen }) => {
  await lengthenProductText(page, otherAge);
  await openApp(page, `/compare/${otherAge},${renewable},${cancer}`, language);
  await choosePerson(page, 35, 'F');
  await auditScreen('table');

  await getButton(page, /^(일반암 진단비|Cancer diagnosis)/).click();
  await auditScreen('benefit-details');

  await pressButton(page, 'common.close');
  await goOffline(page);
  await auditScreen('offline');
});
