import { SHOWCASE } from '../../../dev/samples/showcase';
import { expectSoundScreen } from '../search/soundScreen';
import { button, openApp, radio } from '../search/steps';
import { expect, test } from '../support/fixtures';
import { agree, ask, openAt, reviseProduct, saveProducts, text } from './steps';

const { cancer, renewable, otherAge, sparse } = SHOWCASE;
const RETRY = /다시 시도|Retry/;
const CLOSE = /닫기|Close/;
const PHONES = [
  { width: 360, height: 760, colorScheme: 'light', language: 'ko', textScale: 1 },
  { width: 430, height: 932, colorScheme: 'dark', language: 'en', textScale: 1 },
  { width: 320, height: 640, colorScheme: 'light', language: 'en', textScale: 2 },
  { width: 390, height: 844, colorScheme: 'dark', language: 'ko', textScale: 2 },
] as const;

for (const { width, height, colorScheme, ...phone } of PHONES) {
  test.describe(`${width} wide, ${colorScheme}, ${phone.language}, text at ${phone.textScale * 100}%`, () => {
    test.use({
      viewport: { width, height },
      colorScheme,
      contextOptions: { reducedMotion: 'reduce' },
    });
    test.slow();

    test('Detail, Saved and Compare fit and are accessible', async ({ page, context }) => {
      const check = (name: string) => expectSoundScreen(page, name);
      await reviseProduct(page, otherAge, ({ product, coverages }) => {
        product.name =
          '(무)다솜온가족을위한평생든든암케어보험(2701)(2종: 해약환급금 일부지급형, 간편심사형)';
        coverages[0].amountText =
          '계약 후 2년이 안 된 때 750만원, 2년이 지난 때 1,500만원(처음 한 번)';
      });
      await openApp(page, phone);
      await saveProducts(
        page,
        [otherAge, renewable, cancer],
        phone.language === 'ko' ? '여성' : 'Female',
      );
      await page.reload();
      await expect(page.getByTestId('premium-card')).toBeVisible();
      await check('01-detail');
      await page.getByRole('row').nth(1).scrollIntoViewIfNeeded();
      await check('02-ages');
      await button(page, /환급 유형|Refund type/).click();
      await check('03-term');
      await button(page, CLOSE).click();
      await button(page, /나이·성별 바꾸기|Change age/).click();
      await check('04-person');
      await page.goto(`/products/${sparse}`);
      await expect(page.getByTestId('premium-card')).toBeVisible();
      await check('05-sparse');

      await page.goto('/saved');
      for (const index of [2, 1, 0]) await page.getByRole('checkbox').nth(index).click();
      await check('06-saved');
      await button(page, /3개 나란히 비교|Compare 3/).click();
      await expect(page.getByTestId('comparison-row').first()).toBeAttached();
      await check('07-compare');
      await button(page, /^(일반암 진단비|Cancer diagnosis)/).click();
      await check('08-benefits');
      await button(page, CLOSE).click();
      await context.setOffline(true);
      await check('09-compare-offline');
    });

    test('Q&A and the policy fit and are accessible', async ({ page, context, faults }) => {
      const check = (name: string) => expectSoundScreen(page, name);
      await openAt(page, `/products/${cancer}/questions`, phone);
      await expect(text(page, '3/3')).toBeVisible();
      await check('01-introduction');
      await faults.set({ answerer: 'failing' });
      await ask(page, '암 보장은 언제부터 시작되나요?');
      await check('02-consent');
      await agree(page);
      await expect(button(page, RETRY)).toBeVisible();
      await check('03-failed');
      await faults.set({});
      await button(page, RETRY).click();
      await expect(page.getByTestId('citation').first()).toBeAttached();
      await check('04-answer');
      await context.setOffline(true);
      await check('05-offline');
      await context.setOffline(false);

      await page.route('**/api/products/*/policy*', (route) => route.abort(), { times: 1 });
      await page.getByTestId('citation').first().click();
      await expect(button(page, RETRY)).toBeVisible();
      await check('06-download-failed');
      await button(page, RETRY).click();
      await expect(button(page, /다음 쪽|Next page/)).toBeEnabled();
      await check('07-document');
      await radio(page, /조항 찾기|Clauses/).click();
      await page.getByRole('textbox').fill('해지');
      await expect(page.getByTestId('clause').getByTestId('highlight').first()).toBeVisible();
      await check('08-clauses');
    });
  });
}
