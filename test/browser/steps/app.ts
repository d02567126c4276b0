import type { Gender } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import { expect, type Page } from '@playwright/test';
import { matchCopy } from './copy';
import { seedStorage } from './device';
import { getRadio, pressButton } from './locators';

/** Launches the app at `path`, with onboarding completed and no profile. */
export async function openApp(page: Page, path = '/', language: Language = 'ko') {
  await seedStorage(page, 'naranhi/preferences/value', {
    version: 1,
    data: { onboarded: true, language, qaConsent: false },
  });
  await page.goto(path);
}

/** Launches a fresh install. `birthDateParts` is `[]`, `[year]` or `[year, month, day]`. */
export async function completeOnboarding(
  page: Page,
  birthDateParts: number[] = [],
  gender?: Gender,
) {
  await page.goto('/');
  await pressButton(page, 'onboarding.next');
  for (const [index, part] of birthDateParts.entries()) {
    await page.getByRole('textbox').nth(index).fill(String(part));
  }
  if (gender) await selectGender(page, gender);
  await pressButton(page, 'onboarding.start');
  await expect(page.getByRole('tablist')).toBeVisible();
}

export function selectGender(page: Page, gender: Gender) {
  return getRadio(page, matchCopy(`terms.gender.${gender}`)).click();
}

export function openTab(page: Page, tab: 'Search' | 'Saved' | 'Reminders' | 'Settings') {
  return page.getByRole('tab', { name: matchCopy(`common.tabs.${tab}`) }).click();
}
