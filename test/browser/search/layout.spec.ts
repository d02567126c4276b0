import { expect, test } from '../support/fixtures';
import { expectSoundScreen } from './soundScreen';
import { button, field, fillPerson, list, rows, scrollToEnd, showResults } from './steps';

const NEXT = /^(다음|Next)$/;
const PHONES = [
  { width: 390, height: 844, colorScheme: 'light', language: 'ko', textScale: 1 },
  { width: 430, height: 932, colorScheme: 'dark', language: 'en', textScale: 1 },
  { width: 320, height: 640, colorScheme: 'dark', language: 'ko', textScale: 1 },
  { width: 320, height: 640, colorScheme: 'light', language: 'en', textScale: 2 },
  { width: 390, height: 844, colorScheme: 'light', language: 'ko', textScale: 2 },
] as const;

for (const { width, height, colorScheme, language, textScale } of PHONES) {
  test.describe(`${width} wide, ${colorScheme}, ${language}, text at ${textScale * 100}%`, () => {
    test.use({
      viewport: { width, height },
      colorScheme,
      locale: language,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('onboarding, search, the wizard and results fit and are accessible', async ({
      page,
      context,
      faults,
    }) => {
      test.slow();
      const check = (name: string) => expectSoundScreen(page, name);
      await page.addInitScript(
        (scale) => localStorage.setItem('dev.textScale', `${scale}`),
        textScale,
      );
      await page.goto('/');
      await expect(button(page, NEXT)).toBeVisible();
      await check('01-welcome');
      await button(page, NEXT).click();
      await check('02-profile');
      await button(page, /시작하기|Get started/).click();

      await showResults(page);
      await check('03-search-errors');
      await fillPerson(page, 35, language === 'ko' ? '여성' : 'Female');
      await page.getByRole('checkbox').first().click();
      await expect(button(page, /(결과 보기|Show results) · /)).toBeVisible();
      await check('04-search');
      await button(page, /조건 더 보기|More conditions/).click();
      await check('05-more-conditions');
      await button(page, /모든 보험사|All insurers/).click();
      await check('06-insurers');
      await button(page, /완료|Done/).click();

      await button(page, /질문 8개|Guided wizard/).click();
      for (let step = 1; step <= 8; step++) {
        await expect(page.getByText(`${step}/8`)).toBeVisible();
        await check(`07-wizard-${step}`);
        await (step < 8 ? button(page, NEXT).click() : showResults(page));
      }
      await expect(rows(page).first()).toBeVisible();
      await check('08-results');
      await button(page, /^(정렬|Sort):/).click();
      await check('09-sort');
      await button(page, /닫기|Close/).click();
      await context.setOffline(true);
      await scrollToEnd(page);
      await check('10-offline');
      await context.setOffline(false);

      await faults.set({ error: true });
      await list(page).getByRole('switch').click();
      await expect(button(page, /다시 시도|Retry/)).toBeVisible();
      await check('11-error');
      await faults.set({ delayMs: 60_000 });
      await button(page, /다시 시도|Retry/).click();
      await check('12-loading');
      await faults.set({});

      await button(page, /조건 바꾸기|Edit criteria/).click();
      await field(page, /보험료 한도|Maximum monthly/).fill('100');
      await field(page, /검색어|Search text/).fill('암보험');
      await showResults(page);
      await expect(button(page, /조건 넓히기|Loosen criteria/)).toBeVisible();
      await check('13-empty');
    });
  });
}
