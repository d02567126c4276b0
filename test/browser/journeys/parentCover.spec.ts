import { fetchDetail, fetchSearchPage } from '../steps/api';
import { completeOnboarding, openTab } from '../steps/app';
import { formatPremium, matchCopyPrefix } from '../steps/copy';
import { readSwitch } from '../steps/device';
import { getButton, getCheckbox, pressButton } from '../steps/locators';
import { compareSavedProducts } from '../steps/product';
import { expectResultCount, getResultRow, saveResult } from '../steps/results';
import { fillPerson, openMoreConditions, showResults } from '../steps/search';
import { expect } from '../support/fixtures';
import { defineJourney } from './defineJourney';

defineJourney(
  'a daughter shares a comparison of simplified-underwriting plans for her father of 68',
  async ({ page, language, t, runDuringOutage }) => {
    const { count, items } = await fetchSearchPage(page, {
      age: 68,
      gender: 'M',
      underwritingTypes: 'simplified',
    });
    const compared = items.slice(0, 2);
    expect(compared).toHaveLength(2);

    await completeOnboarding(page, [1992], 'F');
    await fillPerson(page, 68, 'M');
    await openMoreConditions(page);
    await getCheckbox(page, t('terms.underwriting.simplified')).click();
    await showResults(page);
    await expectResultCount(page, count);
    await runDuringOutage(async () => {
      for (const { id } of compared) {
        await expect(getResultRow(page, id)).toContainText(t('terms.underwriting.simplified'));
      }
    });
    for (const { id } of compared) await saveResult(page, id);

    await runDuringOutage(async () => {
      await pressButton(page, 'common.back');
      await openTab(page, 'Saved');
      await compareSavedProducts(page, 2);
      await pressButton(page, 'compare.share');
      await pressButton(page, 'common.close');
    });
    const [title, ...productBlocks] = (await readSwitch(page, 'sharedText')).split('\n\n');
    expect(title).toContain(t('terms.person', { age: 68, gender: t('terms.gender.M') }));
    for (const [index, { id, monthlyPremiumKrw }] of compared.entries()) {
      const { product } = await fetchDetail(page, id);
      const expectedPremium = formatPremium(monthlyPremiumKrw, language);
      expect(productBlocks[index]).toContain(product.name);
      expect(productBlocks[index]).toContain(`${t('compare.rows.premium')}: ${expectedPremium}`);
      expect(productBlocks[index]).toContain(product.disclosureUrl);
    }

    await pressButton(page, 'common.back');
    await openTab(page, 'Settings');
    await expect(getButton(page, matchCopyPrefix('settings.profile.title'))).toContainText(
      `${t('settings.profile.age.calendar', { years: 35 })} · ${t('terms.gender.F')}`,
    );
  },
);
