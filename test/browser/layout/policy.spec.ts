import { SHOWCASE } from '../../../dev/samples/showcase';
import { overrideAnswer } from '../steps/api';
import { openApp } from '../steps/app';
import { matchCopy } from '../steps/copy';
import { goOffline, goOnline } from '../steps/device';
import { getButton, getRadio, getRetryButton, getText, pressButton } from '../steps/locators';
import { askQuestion, giveConsent } from '../steps/questions';
import { expect } from '../support/fixtures';
import { defineLayoutTest } from './defineLayoutTest';

defineLayoutTest('Questions', async ({ page, language, faults, auditScreen }) => {
  await openApp(page, `/products/${SHOWCASE.cancer}/questions`, language);
  await expect(getText(page, '3/3')).toBeVisible();
  await auditScreen('introduction');

  await faults.set({ answerer: 'failing' });
  await askQuestion(page, '암 보장은 언제부터 시작되나요?');
  await auditScreen('consent');

  await giveConsent(page);
  await expect(getRetryButton(page)).toBeVisible();
  await auditScreen('error');

  await faults.set({});
  await getRetryButton(page).click();
  await expect(page.getByTestId('citation').first()).toBeVisible();
  await auditScreen('answer');

  await goOffline(page);
  await auditScreen('offline');

  await goOnline(page);
  await overrideAnswer(page, { found: false, citations: [], remaining: 0 });
  await askQuestion(page, '우주여행도 보장하나요?');
  await expect(getText(page, matchCopy('questions.resets'))).toBeVisible();
  await auditScreen('not-found-quota-spent');
});

defineLayoutTest('Policy', async ({ page, language, auditScreen }) => {
  await page.route('**/api/products/*/policy*', (route) => route.abort(), { times: 1 });
  await openApp(page, `/products/${SHOWCASE.cancer}/policy`, language);
  await expect(getRetryButton(page)).toBeVisible();
  await auditScreen('error');

  await getRetryButton(page).click();
  await expect(getButton(page, matchCopy('policy.pages.next'))).toBeEnabled();
  await auditScreen('document');

  await getButton(page, /^1 \/ /).click();
  await auditScreen('page-number-form');

  await pressButton(page, 'common.cancel');
  await getRadio(page, matchCopy('policy.views.clauses')).click();
  await page.getByRole('textbox').fill('해지');
  await expect(page.getByTestId('clause').getByTestId('highlight').first()).toBeVisible();
  await auditScreen('clauses');

  await page.getByRole('textbox').fill('우주여행');
  await expect(getButton(page, matchCopy('policy.clauses.showAll'))).toBeVisible();
  await auditScreen('no-clauses');

  await page.goto(`/products/${SHOWCASE.sparse}/policy`);
  await expect(getText(page, matchCopy('policy.unavailable'))).toBeVisible();
  await auditScreen('no-policy');
});
