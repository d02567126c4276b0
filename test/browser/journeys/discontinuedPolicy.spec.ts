import type { Page } from '@playwright/test';
import { findDiscontinuedProduct } from '../steps/api';
import { completeOnboarding } from '../steps/app';
import { getButton, getText, pressButton } from '../steps/locators';
import { giveConsent } from '../steps/questions';
import { getResultRow, openResult } from '../steps/results';
import { fillSearchText, submitSearch } from '../steps/search';
import { expect } from '../support/fixtures';
import { defineJourney } from './defineJourney';

/** How policies word "does not pay" and "does not compensate". */
const EXCLUSION_WORDING = /(지급|보상)하지 (않|아니)/;

/** Lets the server answer and count the next question, then drops its response. */
function dropNextAnswer(page: Page) {
  return page.route(
    '**/api/qa',
    async (route) => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
}

defineJourney(
  'an owner finds a discontinued policy by name and asks what it excludes',
  async ({ page, t, hasOutages, runDuringOutage }) => {
    const { id, insurerName, name } = await findDiscontinuedProduct(page);

    await completeOnboarding(page);
    await fillSearchText(page, `${insurerName} ${name}`);
    await submitSearch(page, 40, 'F');
    await getText(page, t('results.owned.action')).click();
    await expect(getResultRow(page, id)).toContainText(t('terms.saleStatus.discontinued'));
    await openResult(page, id);
    await pressButton(page, 'product.actions.ask');

    await pressButton(page, 'questions.examples.exclusions');
    const sendButton = getButton(page, t('questions.input.send'));
    await runDuringOutage(() => expect(sendButton).toBeEnabled({ enabled: !hasOutages }));
    if (hasOutages) await dropNextAnswer(page);
    await sendButton.click();
    await giveConsent(page);
    if (hasOutages) await pressButton(page, 'common.retry');
    await expect(getText(page, t('questions.answer.notice'))).toBeVisible();
    await expect(getText(page, t('questions.remaining', { remaining: 2, total: 3 }))).toBeVisible();

    const citation = page.getByTestId('citation').filter({ hasText: EXCLUSION_WORDING }).first();
    const pageLabel = new RegExp(t('policy.page', { page: '(\\d+)' }));
    const [, citedPage] = pageLabel.exec(await citation.innerText())!;
    await citation.click();
    await expect(getButton(page, new RegExp(`^${citedPage} / `))).toBeEnabled();
  },
);
