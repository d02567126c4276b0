import { text } from '../product/steps';
import { button, field, openApp, radio } from '../search/steps';
import { expect, test } from '../support/fixtures';
import {
  createReminder,
  fillUpStorage,
  notification,
  openTab,
  PRODUCT,
  readSwitch,
  reminderRows,
  saveProduct,
  scheduledTimes,
  setSwitch,
  startClock,
  submitReminder,
} from './phone';

test.beforeEach(async ({ page }) => {
  await startClock(page);
  await openApp(page);
});

test('permission is asked for with the first reminder', async ({ page }) => {
  await createReminder(page);
  await button(page, '허용').click();
  await expect(reminderRows(page)).toContainText('예약됨');
  expect(await scheduledTimes(page)).toEqual(['2027-01-08T09:00']);
});

test('a denied reminder is kept as cancelled, and can be switched on later', async ({ page }) => {
  await createReminder(page);
  await button(page, '허용 안 함').click();
  await expect(text(page, '취소 상태로 저장했어요')).toBeVisible();
  await button(page, '나중에').click();
  await expect(reminderRows(page)).toContainText('취소됨');
  expect(await scheduledTimes(page)).toEqual([]);

  await button(page, '시스템 설정 열기').click();
  await button(page, '허용').click();
  await expect(text(page, '알림 권한이 꺼져 있어요')).toBeHidden();
  await page.getByRole('switch').click();
  await expect(reminderRows(page)).toContainText('예약됨');
  expect(await scheduledTimes(page)).toHaveLength(1);
});

test('a tap that launches the app opens the product, once', async ({ page }) => {
  await expect(page.getByRole('tablist')).toBeVisible();
  await setSwitch(page, 'unheardTap', { productId: PRODUCT.id });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: PRODUCT.name })).toBeVisible();
  await button(page, '뒤로').click();
  await expect(page.getByRole('heading', { name: '내 조건으로 찾기' })).toBeVisible();
  expect(await readSwitch(page, 'unheardTap')).toBeNull();
});

test.describe('with permission', () => {
  test.beforeEach(({ page }) => setSwitch(page, 'permission', 'granted'));

  test('monthly from the 31st survives a closed app, February and an edit', async ({ page }) => {
    await createReminder(page, { when: '2027-01-31T09:00', repeat: '매월' });
    await expect(reminderRows(page)).toContainText('2027. 1. 31.');

    // Any page without the app closes it.
    await page.goto('/api/health');
    await page.clock.setSystemTime(new Date('2027-02-10T10:00+09:00'));
    await page.goto('/');
    await notification(page).click();
    await text(page, '2027. 2. 28.').click();
    await expect(text(page, '2027. 3. 31. · 2027. 4. 30.')).toBeVisible();
    await submitReminder(page, { note: '자동이체 확인' });

    await expect(reminderRows(page)).toContainText('자동이체 확인');
    const times = await scheduledTimes(page);
    expect(times.slice(0, 2)).toEqual(['2027-02-28T09:00', '2027-03-31T09:00']);
    expect(times).toHaveLength(60);
  });

  test('a saved product can be picked, also offline', async ({ page, context }) => {
    await saveProduct(page);
    await page.goto('/reminders');
    await button(page, '알림 만들기').click();
    await context.setOffline(true);
    await button(page, /^상품 \(선택\)/).click();
    await radio(page, new RegExp(PRODUCT.name)).click();
    await button(page, '1년 뒤').click();
    await submitReminder(page);
    await expect(reminderRows(page)).toContainText(PRODUCT.name);
    expect(await scheduledTimes(page)).toEqual(['2028-01-07T09:00']);
  });

  test('a past time and a long note are refused, and nothing typed is cut', async ({ page }) => {
    await createReminder(page, { when: '2027-01-07T09:59', note: '갱'.repeat(201) });
    await expect(page.getByRole('alert')).toHaveText([
      '지금보다 뒤의 시간을 골라 주세요',
      '200자까지 쓸 수 있어요',
    ]);
    await expect(field(page, '메모 (선택)')).toHaveValue('갱'.repeat(201));

    await submitReminder(page, { when: '2027-01-07T18:00', note: '갱'.repeat(200) });
    await expect(reminderRows(page)).toHaveCount(1);
  });

  test('leaving the form asks before losing a note', async ({ page }) => {
    await openTab(page, '알림');
    await button(page, '알림 만들기').click();
    await field(page, '메모 (선택)').fill('쓰다 만 메모');
    await button(page, '뒤로').click();
    await button(page, '계속 쓰기').click();
    await expect(field(page, '메모 (선택)')).toHaveValue('쓰다 만 메모');

    await button(page, '뒤로').click();
    await button(page, '나가기').click();
    await expect(text(page, '아직 알림이 없어요')).toBeVisible();
  });

  test('a double tap on Save makes one reminder', async ({ page }) => {
    await openTab(page, '알림');
    await button(page, '알림 만들기').click();
    await button(page, '저장').evaluate((save: HTMLElement) => [save.click(), save.click()]);
    await expect(reminderRows(page)).toHaveCount(1);
    expect(await scheduledTimes(page)).toHaveLength(1);
  });

  test('deleting can be undone, and switching off cancels', async ({ page }) => {
    await createReminder(page);
    await button(page, /알림 삭제$/).click();
    await expect(reminderRows(page)).toHaveCount(0);
    expect(await scheduledTimes(page)).toEqual([]);

    await button(page, '되돌리기').click();
    await expect.poll(() => scheduledTimes(page)).toHaveLength(1);
    await page.getByRole('switch').click();
    await expect(reminderRows(page)).toContainText('취소됨');
    expect(await scheduledTimes(page)).toEqual([]);
  });

  test('a full phone says so and keeps the form', async ({ page }) => {
    await fillUpStorage(page);
    await createReminder(page, { note: '잃으면 안 되는 메모' });
    await expect(text(page, '휴대폰에 저장하지 못했어요')).toBeVisible();
    await expect(field(page, '메모 (선택)')).toHaveValue('잃으면 안 되는 메모');
    expect(await scheduledTimes(page)).toEqual([]);
  });

  test('the store review is requested once, after the third reminder', async ({ page }) => {
    const requests = [];
    for (const count of [1, 2, 3, 4]) {
      await createReminder(page);
      await expect(reminderRows(page)).toHaveCount(count);
      requests.push(await readSwitch(page, 'reviewRequests'));
    }
    expect(requests).toEqual([null, null, 1, 1]);
  });
});
