import { openApp, openTab } from '../steps/app';
import { failStorageWrites, installClock, readSwitch, setSwitch } from '../steps/device';
import { getButton, getRadio, getText, getTextbox } from '../steps/locators';
import { PRODUCT, saveProducts } from '../steps/product';
import {
  createReminder,
  getNotification,
  getReminderRows,
  readScheduledTimes,
  submitReminder,
} from '../steps/reminders';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  await installClock(page);
  await openApp(page);
});

test('permission is asked for with the first reminder', async ({ page }) => {
  await createReminder(page);
  await getButton(page, '허용').click();
  await expect(getReminderRows(page)).toContainText('예약됨');
  expect(await readScheduledTimes(page)).toEqual(['2027-01-08T09:00']);
});

test('a denied reminder is kept as cancelled, and can be switched on later', async ({ page }) => {
  await createReminder(page);
  await getButton(page, '허용 안 함').click();
  await expect(getText(page, '취소 상태로 저장했어요')).toBeVisible();
  await getButton(page, '나중에').click();
  await expect(getReminderRows(page)).toContainText('취소됨');
  expect(await readScheduledTimes(page)).toEqual([]);

  await getButton(page, '시스템 설정 열기').click();
  await getButton(page, '허용').click();
  await expect(getText(page, '알림 권한이 꺼져 있어요')).toBeHidden();
  await page.getByRole('switch').click();
  await expect(getReminderRows(page)).toContainText('예약됨');
  expect(await readScheduledTimes(page)).toHaveLength(1);
});

test('a tap that launches the app opens the product, once', async ({ page }) => {
  await expect(page.getByRole('tablist')).toBeVisible();
  await setSwitch(page, 'unheardTap', { productId: PRODUCT.id });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: PRODUCT.name })).toBeVisible();
  await getButton(page, '뒤로').click();
  await expect(page.getByRole('heading', { name: '내 조건으로 찾기' })).toBeVisible();
  expect(await readSwitch(page, 'unheardTap')).toBeNull();
});

test.describe('with permission', () => {
  test.beforeEach(({ page }) => setSwitch(page, 'permission', 'granted'));

  test('monthly from the 31st survives a closed app, February and an edit', async ({ page }) => {
    await createReminder(page, { dateTime: '2027-01-31T09:00', repeat: 'monthly' });
    await expect(getReminderRows(page)).toContainText('2027. 1. 31.');

    // Any page without the app closes it.
    await page.goto('/api/health');
    await page.clock.setSystemTime(new Date('2027-02-10T10:00+09:00'));
    await page.goto('/');
    await getNotification(page).click();
    await getText(page, '2027. 2. 28.').click();
    await expect(getText(page, '2027. 3. 31. · 2027. 4. 30.')).toBeVisible();
    await submitReminder(page, { note: '자동이체 확인' });

    await expect(getReminderRows(page)).toContainText('자동이체 확인');
    const times = await readScheduledTimes(page);
    expect(times.slice(0, 2)).toEqual(['2027-02-28T09:00', '2027-03-31T09:00']);
    expect(times).toHaveLength(60);
  });

  test('a saved product can be picked, also offline', async ({ page, context }) => {
    await saveProducts(page, [PRODUCT.id]);
    await page.goto('/reminders');
    await getButton(page, '알림 만들기').click();
    await context.setOffline(true);
    await getButton(page, /^상품 \(선택\)/).click();
    await getRadio(page, new RegExp(PRODUCT.name)).click();
    await getButton(page, '1년 뒤').click();
    await submitReminder(page);
    await expect(getReminderRows(page)).toContainText(PRODUCT.name);
    expect(await readScheduledTimes(page)).toEqual(['2028-01-07T09:00']);
  });

  test('a past time and a long note are refused, and nothing typed is cut', async ({ page }) => {
    await createReminder(page, { dateTime: '2027-01-07T09:59', note: '갱'.repeat(201) });
    await expect(page.getByRole('alert')).toHaveText([
      '지금보다 뒤의 시간을 골라 주세요',
      '200자까지 쓸 수 있어요',
    ]);
    await expect(getTextbox(page, '메모 (선택)')).toHaveValue('갱'.repeat(201));

    await submitReminder(page, { dateTime: '2027-01-07T18:00', note: '갱'.repeat(200) });
    await expect(getReminderRows(page)).toHaveCount(1);
  });

  test('leaving the form asks before losing a note', async ({ page }) => {
    await openTab(page, 'Reminders');
    await getButton(page, '알림 만들기').click();
    await getTextbox(page, '메모 (선택)').fill('쓰다 만 메모');
    await getButton(page, '뒤로').click();
    await getButton(page, '계속 쓰기').click();
    await expect(getTextbox(page, '메모 (선택)')).toHaveValue('쓰다 만 메모');

    await getButton(page, '뒤로').click();
    await getButton(page, '나가기').click();
    await expect(getText(page, '아직 알림이 없어요')).toBeVisible();
  });

  test('a double tap on Save makes one reminder', async ({ page }) => {
    await openTab(page, 'Reminders');
    await getButton(page, '알림 만들기').click();
    await getButton(page, '저장').evaluate((save: HTMLElement) => [save.click(), save.click()]);
    await expect(getReminderRows(page)).toHaveCount(1);
    expect(await readScheduledTimes(page)).toHaveLength(1);
  });

  test('deleting can be undone, and switching off cancels', async ({ page }) => {
    await createReminder(page);
    await getButton(page, /알림 삭제$/).click();
    await expect(getReminderRows(page)).toHaveCount(0);
    expect(await readScheduledTimes(page)).toEqual([]);

    await getButton(page, '되돌리기').click();
    await expect.poll(() => readScheduledTimes(page)).toHaveLength(1);
    await page.getByRole('switch').click();
    await expect(getReminderRows(page)).toContainText('취소됨');
    expect(await readScheduledTimes(page)).toEqual([]);
  });

  test('a full phone says so and keeps the form', async ({ page }) => {
    await failStorageWrites(page);
    await createReminder(page, { note: '잃으면 안 되는 메모' });
    await expect(getText(page, '휴대폰에 저장하지 못했어요')).toBeVisible();
    await expect(getTextbox(page, '메모 (선택)')).toHaveValue('잃으면 안 되는 메모');
    expect(await readScheduledTimes(page)).toEqual([]);
  });

  test('the store review is requested once, after the third reminder', async ({ page }) => {
    const requests = [];
    for (const count of [1, 2, 3, 4]) {
      await createReminder(page);
      await expect(getReminderRows(page)).toHaveCount(count);
      requests.push(await readSwitch(page, 'reviewRequests'));
    }
    expect(requests).toEqual([null, null, 1, 1]);
  });
});
