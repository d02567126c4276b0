import { expectSoundScreen } from '../search/soundScreen';
import { button, field, openApp, radio } from '../search/steps';
import { expect, test } from '../support/fixtures';
import { PRODUCT, reminderRows, setSwitch } from './phone';

const SAVE = /^(저장|Save)$/;
const BACK = /^(뒤로|Back)$/;
const NOTE = /^(메모|Note)/;
const PHONES = [
  { width: 390, height: 844, colorScheme: 'light', language: 'ko', textScale: 1 },
  { width: 430, height: 932, colorScheme: 'dark', language: 'en', textScale: 1 },
  { width: 320, height: 640, colorScheme: 'light', language: 'en', textScale: 2 },
] as const;

for (const { width, height, colorScheme, ...phone } of PHONES) {
  test.describe(`${width} wide, ${colorScheme}, ${phone.language}, text at ${phone.textScale * 100}%`, () => {
    test.use({
      viewport: { width, height },
      colorScheme,
      contextOptions: { reducedMotion: 'reduce' },
    });
    test.slow();
    test.beforeEach(({ page }) => openApp(page, phone));

    test('reminders fit and are accessible', async ({ page }) => {
      const check = (name: string) => expectSoundScreen(page, name);
      await page.getByRole('tab', { name: /알림|Reminders/ }).click();
      await check('01-empty');

      await setSwitch(page, 'permission', 'denied');
      await page.goto(`/products/${PRODUCT.id}`);
      await button(page, /알림 설정|Set reminder/).click();
      await radio(page, /매월|Monthly/).click();
      await check('02-form');
      await button(page, /^(상품|Product) \(/).click();
      await check('03-products');
      await button(page, /닫기|Close/).click();

      await field(page, NOTE).fill('보험료 확인 '.repeat(30));
      await button(page, SAVE).click();
      await expect(page.getByRole('alert')).toBeInViewport();
      await check('04-refused');
      await button(page, BACK).click();
      await check('05-discard');
      await button(page, /계속 쓰기|Keep editing/).click();

      await field(page, NOTE).fill('갱신 전에 보험료 확인');
      await button(page, SAVE).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await check('06-denied');
      await page.goto('/reminders');
      await reminderRows(page).scrollIntoViewIfNeeded();
      await check('07-list');
    });

    test('settings fit and are accessible', async ({ page, faults }) => {
      const check = (name: string) => expectSoundScreen(page, name);
      await page.getByRole('tab', { name: /설정|Settings/ }).click();
      await button(page, /^(내 프로필|My profile)/).click();
      await field(page, /태어난 해|Birth year/).fill('1992');
      await field(page, /태어난 달|Month/).fill('3');
      await button(page, SAVE).click();
      await expect(page.getByRole('alert')).toBeInViewport();
      await check('11-profile-refused');
      await field(page, /태어난 날|Day/).fill('15');
      await button(page, SAVE).click();
      await expect(page.getByRole('tablist')).toBeVisible();
      await check('12-settings');

      await page.goto('/settings/privacy');
      await expect(button(page, BACK)).toBeVisible();
      await check('13-privacy');
      await button(page, /모든 로컬 데이터 삭제|Delete all local data/).click();
      await check('14-delete-all');

      await page.goto('/settings/sources');
      await expect(page.getByRole('heading', { name: /^(출처|Sources)$/ })).toBeVisible();
      await check('15-sources');
      for (const fault of ['error', 'unreachable']) {
        await faults.set({ [fault]: true });
        await page.reload();
        await expect(page.getByRole('alert')).toBeVisible();
        await check(`16-sources-${fault}`);
      }
    });
  });
}
