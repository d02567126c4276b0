import { LANGUAGES, type Language } from '@naranhi/core/lib/language';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getTranslator } from '../steps/copy';
import { goOnline, installClock } from '../steps/device';
import { getOfflineBanner } from '../steps/locators';
import { expect, test } from '../support/fixtures';

type Steps = () => Promise<unknown>;

interface JourneyContext {
  page: Page;
  language: Language;
  t: TFunction;
  hasOutages: boolean;
  /** Runs `steps` offline if `hasOutages`, and online otherwise. */
  runDuringOutage(steps: Steps): Promise<unknown>;
}

async function runOffline(page: Page, steps: Steps) {
  await page.context().setOffline(true);
  await steps();
  await expect(getOfflineBanner(page)).toBeVisible();
  await goOnline(page);
}

/**
 * Declares `runJourney` as a test in each language, with and without network outages.
 * It also runs on the real catalog, so it must take its expected values from the API.
 */
export function defineJourney(
  title: string,
  runJourney: (context: JourneyContext) => Promise<void>,
) {
  for (const language of LANGUAGES) {
    for (const hasOutages of [false, true]) {
      test.describe(`${language}, ${hasOutages ? 'with network outages' : 'online'}`, () => {
        test.use({ locale: language });
        test(title, async ({ page }) => {
          await installClock(page);
          await runJourney({
            page,
            language,
            t: getTranslator(language),
            hasOutages,
            runDuringOutage: (steps) => (hasOutages ? runOffline(page, steps) : steps()),
          });
        });
      });
    }
  }
}
