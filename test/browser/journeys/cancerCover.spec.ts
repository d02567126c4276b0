import { shortCoverageLabel } from '@naranhi/core/lib/taxonomy';
import { fetchSearchPage } from '../steps/api';
import { completeOnboarding, openTab } from '../steps/app';
import { formatWon } from '../steps/copy';
import { readSwitch } from '../steps/device';
import { getButton, getCheckbox, getRadio, getTextbox, pressButton } from '../steps/locators';
import { compareSavedProducts } from '../steps/product';
import {
  allowNotifications,
  getReminderRows,
  readScheduledTimes,
  submitReminder,
} from '../steps/reminders';
import { expectResultCount, getResultRow, saveResult } from '../steps/results';
import { fillPerson, openMoreConditions, showResults } from '../steps/search';
import { expect } from '../support/fixtures';
import { defineJourney } from './defineJourney';

const MAX_PREMIUM_KRW = 50_000;

defineJourney(
  'a woman of 35 compares three non-renewable cancer plans and sets a yearly reminder',
  async ({ page, language, t, runDuringOutage }) => {
    const { count, items } = await fetchSearchPage(page, {
      age: 35,
      gender: 'F',
      coverageTypes: 'cancer',
      renewalType: 'nonRenewable',
      maxPremiumKrw: MAX_PREMIUM_KRW,
    });
    const compared = items.slice(0, 3);
    expect(compared).toHaveLength(3);

    await completeOnboarding(page);
    await fillPerson(page, 35, 'F');
    await getCheckbox(page, shortCoverageLabel('cancer', language)).click();
    await runDuringOutage(async () => {
      await getRadio(page, t('terms.renewal.nonRenewable')).click();
      await openMoreConditions(page);
      await getTextbox(page, t('search.budget.label')).fill(String(MAX_PREMIUM_KRW));
    });
    await showResults(page);
    await expectResultCount(page, count);
    for (const item of compared) {
      const { monthlyPremiumKrw } = item.withinBudget ?? item;
      const row = getResultRow(page, item.id);
      expect(monthlyPremiumKrw).toBeLessThanOrEqual(MAX_PREMIUM_KRW);
      await expect(row).toContainText(formatWon(monthlyPremiumKrw, language));
      await expect(row).toContainText(t('terms.renewal.nonRenewable'));
      await saveResult(page, item.id);
    }

    await runDuringOutage(async () => {
      await pressButton(page, 'common.back');
      await openTab(page, 'Saved');
      await compareSavedProducts(page, 3);
      const premiumRow = page.getByTestId('comparison-row').first();
      for (const item of compared) {
        await expect(premiumRow).toContainText(formatWon(item.monthlyPremiumKrw, language));
      }

      await page.getByRole('button', { name: compared[0].name }).first().click();
      await pressButton(page, 'product.actions.remind');
      await pressButton(page, 'reminders.form.shortcuts.year');
      await submitReminder(page, { repeat: 'yearly' });
      await allowNotifications(page);
      await expect(getButton(page, t('product.actions.remind'))).toBeVisible();
    });

    await pressButton(page, 'common.back');
    await pressButton(page, 'common.back');
    await openTab(page, 'Reminders');
    await expect(getReminderRows(page)).toContainText(compared[0].name);
    await expect(getReminderRows(page)).toContainText(t('reminders.repeat.yearly'));
    const scheduledTimes = await readScheduledTimes(page);
    expect(scheduledTimes.slice(0, 2)).toEqual(['2028-01-07T09:00', '2029-01-07T09:00']);
    const [notification] = await readSwitch(page, 'pendingNotifications');
    expect(notification.productId).toBe(compared[0].id);
  },
);
