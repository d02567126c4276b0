import { completeOnboarding, openApp, openTab } from '../steps/app';
import { failStorageWrites, installClock } from '../steps/device';
import { getButton, getRadio, getText, getTextbox } from '../steps/locators';
import { PRODUCT } from '../steps/product';
import { askQuestion, giveConsent } from '../steps/questions';
import { expect, test } from '../support/fixtures';

test('the profile shows the insurance age and its next rise, and fills in Search', async ({
  page,
}) => {
  await installClock(page);
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, /^내 프로필/).click();
  await getTextbox(page, '태어난 해').fill('1992');
  await expect(getText(page, /^나이 35세$/)).toBeVisible();
  await getTextbox(page, '태어난 달 (선택)').fill('11');
  await getTextbox(page, '태어난 날 (선택)').fill('31');
  await getRadio(page, '여성').click();
  await getButton(page, '저장').click();
  await expect(page.getByRole('alert')).toHaveText('그 달에 있는 날을 입력해 주세요');

  await getTextbox(page, '태어난 달 (선택)').fill('10');
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, '저장').click();
  await expect(getButton(page, /^내 프로필/)).toContainText('보험나이 34세 · 여성');
  await expect(getButton(page, /^내 프로필/)).toContainText('2027. 4. 30.에 35세가 돼요');
  await openTab(page, 'Search');
  await expect(getTextbox(page, '보험나이')).toHaveValue('34');
});

test('clearing the profile removes the birth date from the phone', async ({ page }) => {
  await completeOnboarding(page, [1992, 3, 15], 'F');
  await openTab(page, 'Settings');
  await getButton(page, /^내 프로필/).click();
  await getButton(page, '프로필 지우기').click();
  await expect(getButton(page, /^내 프로필/)).toContainText('미리 채워져요');
  const stored = await page.evaluate(() => localStorage.getItem('naranhi/profile/value'));
  expect(stored).not.toContain('1992');
  await openTab(page, 'Search');
  await expect(getTextbox(page, '나이')).toBeEmpty();
});

test('the language changes at once and is remembered, unless it cannot be stored', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getRadio(page, 'English').click();
  await expect(getButton(page, 'Delete all local data')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab')).toHaveText(['Search', 'Saved', 'Reminders', 'Settings']);

  await failStorageWrites(page);
  await getRadio(page, '한국어').click();
  await expect(getText(page, "Couldn't save to this phone")).toBeVisible();
  await expect(getRadio(page, 'English')).toBeChecked();
});

test('the permission status follows the system settings', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, '알림 권한 허용 전').click();
  await getButton(page, '허용').click();
  await getButton(page, '알림 권한 허용됨').click();
  await getButton(page, '허용 안 함').click();
  await expect(getButton(page, '알림 권한 꺼짐')).toBeVisible();
});

test('data sources fail with Retry, then list the sources and every insurer', async ({
  page,
  request,
  faults,
}) => {
  const { insurers } = await (await request.get('/api/meta')).json();
  await faults.set({ error: true });
  await openApp(page, '/settings/sources');
  await expect(getButton(page, '다시 시도')).toBeVisible();
  await faults.set({});
  await getButton(page, '다시 시도').click();

  await expect(getText(page, '가상의 샘플 데이터')).toBeVisible();
  await expect(getText(page, /^최근 공시일 \d{4}\./)).toBeVisible();
  await expect(page.getByRole('heading', { name: `보험사 ${insurers.length}곳` })).toBeVisible();
  for (const { name } of insurers) await expect(getText(page, name)).toBeVisible();
});

test('an unreachable server counts as offline, and recovery needs no tap', async ({
  page,
  faults,
}) => {
  await faults.set({ unreachable: true });
  await openApp(page, '/settings/sources');
  await expect(page.getByRole('alert')).toContainText('오프라인이에요');
  await faults.set({});
  await expect(getText(page, '가상의 샘플 데이터')).toBeVisible();
});

test('cancelling Delete all deletes nothing', async ({ page }) => {
  await completeOnboarding(page, [1992], 'F');
  await openTab(page, 'Settings');
  await getButton(page, '모든 로컬 데이터 삭제').click();
  await getButton(page, '취소').click();
  await page.reload();
  await expect(getButton(page, /^내 프로필/)).toContainText('여성');
});

test('an answer that arrives after Delete all is not stored', async ({ page }) => {
  await openApp(page, `/products/${PRODUCT.id}/questions`);
  const held = [];
  await page.route('**/api/qa', (route) => void held.push(route));
  await askQuestion(page, '암 보장은 언제부터 시작되나요?');
  await giveConsent(page);
  await expect.poll(() => held).toHaveLength(1);

  await getButton(page, '뒤로').click();
  await openTab(page, 'Settings');
  await getButton(page, '모든 로컬 데이터 삭제').click();
  await getButton(page, '모두 삭제').click();
  await expect(getText(page, '모두 삭제했어요')).toBeVisible();
  const delivered = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/qa'),
  );
  await held[0].fulfill({ response: await held[0].fetch() });
  await delivered;
  await getButton(page, '다음').click();

  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => key.startsWith('naranhi/'))).toEqual([]);
});
