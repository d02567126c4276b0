import { openApp } from '../steps/app';
import { matchCopy, matchCopyPrefix } from '../steps/copy';
import { goOffline, goOnline } from '../steps/device';
import { getButton, getRetryButton, getText, pressButton } from '../steps/locators';
import { PRODUCT } from '../steps/product';
import { getResultList, getResultRow, getResultRows, openSortOptions } from '../steps/results';
import {
  fillPerson,
  fillSearchText,
  openMoreConditions,
  openWizard,
  showResults,
  submitSearch,
} from '../steps/search';
import { expect } from '../support/fixtures';
import { defineLayoutTest } from './defineLayoutTest';

defineLayoutTest('Onboarding', async ({ page, auditScreen }) => {
  await page.goto('/');
  await expect(getButton(page, matchCopy('onboarding.next'))).toBeVisible();
  await auditScreen('welcome');

  await pressButton(page, 'onboarding.next');
  await auditScreen('profile');
});

defineLayoutTest('Search', async ({ page, language, auditScreen }) => {
  await openApp(page, '/', language);
  await showResults(page);
  await expect(page.getByRole('alert')).toHaveCount(2);
  await auditScreen('invalid');

  await fillPerson(page, 35, 'F');
  await page.getByRole('checkbox').first().click();
  await openMoreConditions(page);
  await auditScreen('all-conditions');

  await getButton(page, matchCopyPrefix('search.insurers.label')).click();
  await auditScreen('insurer-picker');

  await pressButton(page, 'common.done');
  await goOffline(page);
  await auditScreen('offline');
});

defineLayoutTest('Wizard', async ({ page, language, auditScreen }) => {
  await openApp(page, '/', language);
  await fillPerson(page, 35, 'F');
  await page.getByRole('checkbox').first().click();
  await openWizard(page);
  for (let step = 1; step <= 8; step++) {
    if (step > 1) await pressButton(page, 'wizard.next');
    await expect(page.getByText(`${step}/8`)).toBeVisible();
    await auditScreen(`step-${step}`);
  }
});

defineLayoutTest('Results', async ({ page, language, faults, auditScreen }) => {
  await openApp(page, '/', language);
  await submitSearch(page);
  await expect(getResultRows(page).first()).toBeVisible();
  await auditScreen('list');

  await openSortOptions(page);
  await auditScreen('sort-options');

  await pressButton(page, 'common.close');
  await goOffline(page);
  await auditScreen('offline');

  await goOnline(page);
  await faults.set({ error: true });
  await getResultList(page).getByRole('switch').click();
  await expect(getRetryButton(page)).toBeVisible();
  await auditScreen('error');

  await faults.set({ delayMs: 60_000 });
  await getRetryButton(page).click();
  await expect(getResultList(page).getByRole('progressbar')).toBeVisible();
  await auditScreen('loading');

  await faults.set({});
  await pressButton(page, 'results.edit');
  await fillSearchText(page, PRODUCT.name);
  await submitSearch(page, 99);
  await expect(getButton(page, matchCopy('results.empty.action'))).toBeVisible();
  await auditScreen('empty');

  await getText(page, matchCopy('results.owned.action')).click();
  await expect(getResultRow(page, PRODUCT.id)).toBeVisible();
  await auditScreen('name-lookup');
});
