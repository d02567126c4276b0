import type { Language } from '@naranhi/core/lib/language';
import type { Page } from '@playwright/test';
import { installClock, seedStorage } from '../steps/device';
import { expect, test, type FaultSwitches } from '../support/fixtures';
import { findScreenDefects } from './screenDefects';

/** A pairwise set: any two values of width, colour scheme, text scale and language occur together. */
const DISPLAY_CONFIGS = [
  { width: 320, height: 640, colorScheme: 'light', textScale: 2, language: 'en' },
  { width: 320, height: 640, colorScheme: 'dark', textScale: 1, language: 'ko' },
  { width: 390, height: 844, colorScheme: 'light', textScale: 1, language: 'ko' },
  { width: 390, height: 844, colorScheme: 'dark', textScale: 2, language: 'en' },
  { width: 430, height: 932, colorScheme: 'light', textScale: 2, language: 'ko' },
  { width: 430, height: 932, colorScheme: 'dark', textScale: 1, language: 'en' },
] as const;

interface LayoutContext {
  page: Page;
  language: Language;
  faults: FaultSwitches;
  /** Fails the test if the screen has a defect, and saves a screenshot as `stateName`.png. */
  auditScreen(stateName: string): Promise<void>;
}

/** Declares `visitStates` as a test for each of DISPLAY_CONFIGS. */
export function defineLayoutTest(
  screenName: string,
  visitStates: (context: LayoutContext) => Promise<void>,
) {
  for (const { width, height, colorScheme, textScale, language } of DISPLAY_CONFIGS) {
    test.describe(screenName, () => {
      test.use({
        viewport: { width, height },
        colorScheme,
        locale: language,
        contextOptions: { reducedMotion: 'reduce' },
      });

      test(`${width} ${colorScheme} ${language} ${textScale * 100}%`, async ({ page, faults }) => {
        async function auditScreen(stateName: string) {
          const defects = await findScreenDefects(page);
          await page.screenshot({ path: test.info().outputPath(`${stateName}.png`) });
          expect.soft(defects, `defects in state "${stateName}"`).toEqual([]);
        }

        test.slow();
        await installClock(page);
        await seedStorage(page, 'dev.textScale', textScale);
        await visitStates({ page, language, faults, auditScreen });
      });
    });
  }
}
