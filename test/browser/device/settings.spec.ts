import { agree, ask, text } from '../product/steps';
import { button, field, onboard, openApp, radio } from '../search/steps';
import { expect, test } from '../support/fixtures';
import { fillUpStorage, openTab, PRODUCT, startClock } from './phone';

test('the profile shows the insurance age and its next rise, and fills in Search', async ({
  page,
}) => {
  await startClock(page);
  await openApp(page);
  await openTab(page, '설정');
  await button(page, /^내 프로필/).click();
  await field(page, '태어난 해').fill('1992');
  await expect(text(page, /^나이 35세$/)).toBeVisible();
  await field(page, '태어난 달 (선택)').fill('11');
  await field(page, '태어난 날 (선택)').fill('31');
  await radio(page, '여성').click();
  await button(page, '저장').click();
  await expect(page.getByRole('alert')).toHaveText('그 달에 있는 날을 입력해 주세요');

  await field(page, '태어난 달 (선택)').fill('10');
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, '저장').click();
  await expect(button(page, /^내 프로필/)).toContainText('보험나이 34세 · 여성');
  await expect(button(page, /^내 프로필/)).toContainText('2027. 4. 30.에 35세가 돼요');
  await openTab(page, '검색');
  await expect(field(page, '보험나이')).toHaveValue('34');
});

test('clearing the profile removes the birth date from the phone', async ({ page }) => {
  await onboard(page, [1992, 3, 15], '여성');
  await openTab(page, '설정');
  await button(page, /^내 프로필/).click();
  await button(page, '프로필 지우기').click();
  await expect(button(page, /^내 프로필/)).toContainText('미리 채워져요');
  const stored = await page.evaluate(() => localStorage.getItem('naranhi/profile/value'));
  expect(stored).not.toContain('1992');
  await openTab(page, '검색');
  await expect(field(page, '나이')).toBeEmpty();
});

test('the language changes at once and is remembered, unless it cannot be stored', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, '설정');
  await radio(page, 'English').click();
  await expect(button(page, 'Delete all local data')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab')).toHaveText(['Search', 'Saved', 'Reminders', 'Settings']);

  await fillUpStorage(page);
  await radio(page, '한국어').click();
  await expect(text(page, "Couldn't save to this phone")).toBeVisible();
  await expect(radio(page, 'English')).toBeChecked();
});

test('the permission status follows the system settings', async ({ page }) => {
  await openApp(page);
  await openTab(page, '설정');
  await button(page, '알림 권한 허용 전').click();
  await button(page, '허용').click();
  await button(page, '알림 권한 허용됨').click();
  await button(page, '허용 안 함').click();
  await expect(button(page, '알림 권한 꺼짐')).toBeVisible();
});

test('data sources fail with Retry, then list the sources and every insurer', async ({
  page,
  request,
  faults,
}) => {
  const { insurers } = await (await request.get('/api/meta')).json();
  await faults.set({ error: true });
  await openApp(page);
  await page.goto('/settings/sources');
  await expect(button(page, '다시 시도')).toBeVisible();
  await faults.set({});
  await button(page, '다시 시도').click();

  await expect(text(page, '가상의 샘플 데이터')).toBeVisible();
  await expect(text(page, /^최근 공시일 \d{4}\./)).toBeVisible();
  await expect(page.getByRole('heading', { name: `보험사 ${insurers.length}곳` })).toBeVisible();
  for (const { name } of insurers) await expect(text(page, name)).toBeVisible();
});

test('an unreachable server counts as offline, and recovery needs no tap', async ({
  page,
  faults,
}) => {
  await faults.set({ unreachable: true });
  await openApp(page);
  await page.goto('/settings/sources');
  await expect(page.getByRole('alert')).toContainText('오프라인이에요');
  await faults.set({});
  await expect(text(page, '가상의 샘플 데이터')).toBeVisible();
});

test('cancelling Delete all deletes nothing', async ({ page }) => {
  await onboard(page, [1992], '여성');
  await openTab(page, '설정');
  await button(page, '모든 로컬 데이터 삭제').click();
  await button(page, '취소').click();
  await page.reload();
  await expect(button(page, /^내 프로필/)).toContainText('여성');
});

test('an answer that arrives after Delete all is not stored', async ({ page }) => {
  await openApp(page);
  await page.goto(`/products/${PRODUCT.id}/questions`);
  const held = [];
  await page.route('**/api/qa', (route) => void held.push(route));
  await ask(page, '암 보장은 언제부터 시작되나요?');
  await agree(page);
  await expect.poll(() => held).toHaveLength(1);

  await button(page, '뒤로').click();
  await openTab(page, '설정');
  await button(page, '모든 로컬 데이터 삭제').click();
  await button(page, '모두 삭제').click();
  await expect(text(page, '모두 삭제했어요')).toBeVisible();
  const delivered = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/qa'),
  );
  await held[0].fulfill({ response: await held[0].fetch() });
  await delivered;
  await button(page, '다음').click();

  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => key.startsWith('naranhi/'))).toEqual([]);
});
