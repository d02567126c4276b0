import { completeOnboarding, openApp, openTab } from '../steps/app';
import { installClock, setSwitch } from '../steps/device';
import { getButton, getText, getTextbox } from '../steps/locators';
import { PRODUCT, saveProducts } from '../steps/product';
import { askQuestion, giveConsent } from '../steps/questions';
import {
  getNotification,
  getReminderRows,
  readScheduledTimes,
  submitReminder,
} from '../steps/reminders';
import { fillPerson } from '../steps/search';
import { expect, test } from '../support/fixtures';

test('9. Reminder', async ({ page }) => {
  await installClock(page);
  await openApp(page);
  await setSwitch(page, 'permission', 'granted');
  await saveProducts(page, [PRODUCT.id]);

  await getButton(page, '알림 설정').click();
  await page.clock.setSystemTime(new Date('2027-01-07T11:00+09:00'));
  await submitReminder(page, { dateTime: '2027-01-07T11:02', note: '검진 결과 확인' });
  await expect(getButton(page, '알림 설정')).toBeVisible();
  await getButton(page, '뒤로').click();
  await openTab(page, 'Reminders');
  await expect(getReminderRows(page)).toContainText(PRODUCT.name);
  await expect(getReminderRows(page)).toContainText('예약됨');
  await expect(getNotification(page)).toBeHidden();

  await page.clock.fastForward('02:00');
  await expect(getNotification(page)).toBeVisible();
  await expect(getNotification(page)).not.toContainText(/가온|검진/);
  await expect(getReminderRows(page)).toContainText('알림 완료');

  await getNotification(page).click();
  await expect(page.getByRole('heading', { name: PRODUCT.name })).toBeVisible();
  await expect(page).toHaveURL(`/products/${PRODUCT.id}`);
});

test('10. Offline', async ({ page, context }) => {
  const banner = page.getByRole('alert').filter({ hasText: '오프라인이에요' });
  await openApp(page);
  await saveProducts(page, [PRODUCT.id]);
  await page.goto('/');
  await fillPerson(page, 35, 'F');

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await expect(getButton(page, /^결과 보기/)).toBeDisabled();

  await openTab(page, 'Saved');
  await getText(page, PRODUCT.name).click();
  await expect(page.getByRole('heading', { name: PRODUCT.name })).toBeVisible();
  await expect(getText(page, '받아 둔 내용이에요')).toBeVisible();

  await getButton(page, '뒤로').click();
  await openTab(page, 'Search');
  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expect(getButton(page, /^결과 보기/)).toBeEnabled();
});

test('11. Delete all', async ({ page }) => {
  await installClock(page);
  await completeOnboarding(page, [1992], 'F');
  await setSwitch(page, 'permission', 'granted');
  await saveProducts(page, [PRODUCT.id]);
  await getButton(page, '알림 설정').click();
  await submitReminder(page, { dateTime: '2027-01-07T12:00', repeat: 'monthly' });
  await getButton(page, '이 상품에 질문하기').click();
  await askQuestion(page, '암 보장은 언제부터 시작되나요?');
  await giveConsent(page);
  await expect(getText(page, '오늘 2/3 남음')).toBeVisible();
  await page.goto('/');
  await fillPerson(page, 68, 'M');
  await page.clock.fastForward('02:00:00');
  await expect(getNotification(page)).toBeVisible();
  expect(await readScheduledTimes(page)).not.toEqual([]);

  await openTab(page, 'Settings');
  await getButton(page, '모든 로컬 데이터 삭제').click();
  await getButton(page, '모두 삭제').click();

  await expect(getText(page, '순위도 추천도 없어요')).toBeVisible();
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => !key.startsWith('dev.'))).toEqual([]);
  expect(await readScheduledTimes(page)).toEqual([]);
  await expect(getNotification(page)).toBeHidden();

  await getButton(page, '다음').click();
  await expect(getTextbox(page, '태어난 해')).toBeEmpty();
  await getButton(page, '시작하기').click();
  await expect(getTextbox(page, '나이')).toBeEmpty();
  await openTab(page, 'Saved');
  await expect(getText(page, '아직 저장한 상품이 없어요')).toBeVisible();
  await openTab(page, 'Reminders');
  await expect(getText(page, '아직 알림이 없어요')).toBeVisible();
});
