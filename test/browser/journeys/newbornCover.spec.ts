import { fetchSearchPage } from '../steps/api';
import { completeOnboarding, selectGender } from '../steps/app';
import { formatPremium } from '../steps/copy';
import { getText, getTextbox, pressButton } from '../steps/locators';
import { expectResultCount, getResultRow, openResult, selectSort } from '../steps/results';
import { openWizard, showResults } from '../steps/search';
import { expect } from '../support/fixtures';
import { defineJourney } from './defineJourney';

defineJourney(
  'a parent finds cover for a newborn with the wizard',
  async ({ page, language, t, runDuringOutage }) => {
    const { count, items } = await fetchSearchPage(page, {
      age: 0,
      gender: 'M',
      coverageTypes: 'child',
      sort: 'premiumAsc',
    });
    const [{ id, monthlyPremiumKrw }] = items;
    const expectedPremium = formatPremium(monthlyPremiumKrw, language);

    await completeOnboarding(page, [1992], 'F');
    await openWizard(page);
    await getTextbox(page, t('terms.age')).fill('0');
    await pressButton(page, 'wizard.next');
    await selectGender(page, 'M');
    await pressButton(page, 'wizard.next');
    await runDuringOutage(async () => {
      await getText(page, t('coverage.child.summary')).click();
      await pressButton(page, 'wizard.next');
      for (let step = 4; step < 8; step++) await pressButton(page, 'wizard.skip');
    });
    await showResults(page);
    await expectResultCount(page, count);
    await selectSort(page, t('results.sort.premiumAsc'));
    await expect(getResultRow(page, id)).toContainText(expectedPremium);

    await runDuringOutage(() => openResult(page, id));
    const premiumCard = page.getByTestId('premium-card');
    const person = t('terms.person', { age: 0, gender: t('terms.gender.M') });
    const cardTitle = premiumCard.getByText(t('product.premium.of', { person }), { exact: true });
    await expect(cardTitle).toBeVisible();
    await expect(premiumCard).toContainText(expectedPremium);
  },
);
