import {
  notification,
  openTab,
  PRODUCT,
  reminderRows,
  saveProduct,
  scheduledTimes,
  setSwitch,
  startClock,
  submitReminder,
} from '../device/phone';
import { agree, ask, text } from '../product/steps';
import { button, field, fillPerson, onboard, openApp } from '../search/steps';
import { expect, test } from '../support/fixtures';

test('9. Reminder', async ({ page }) => {
  await startClock(page);
  await openApp(page);
  await setSwitch(page, 'permission', 'granted');
  await saveProduct(page);

  await button(page, '알림 설정').click();
  await page.clock.setSystemTime(new Date('2027-01-07T11:00+09:00'));
  await submitReminder(page, { when: '2027-01-07T11:02', note: '검진 결과 확인' });
  await expect(button(page, '알림 설정')).toBeVisible();
  await button(page, '뒤로').click();
  await openTab(page, '알림');
  await expect(reminderRows(page)).toContainText(PRODUCT.name);
  await expect(reminderRows(page)).toContainText('예약됨');
  await expect(notification(page)).toBeHidden();

  await page.clock.fastForward('02:00');
  await expect(notification(page)).toBeVisible();
  await expect(notification(page)).not.toContainText(/가온|검진/);
  await expect(reminderRows(page)).toContainText('알림 완료');

  await notification(page).click();
  await expect(page.getByRole('heading', { name: PRODUCT.name })).toBeVisible();
  await expect(page).toHaveURL(`/products/${PRODUCT.id}`);
});

test('10. Offline', async ({ page, context }) => {
  const banner = page.getByRole('alert').filter({ hasText: '오프라인이에요' });
  await openApp(page);
  await saveProduct(page);
  await page.goto('/');
  await fillPerson(page, 35, '여성');

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await expect(button(page, /^결과 보기/)).toBeDisabled();

  await openTab(page, '저장');
  await text(page, PRODUCT.name).click();
  await expect(page.getByRole('heading', { name: PRODUCT.name })).toBeVisible();
  await expect(text(page, '받아 둔 내용이에요')).toBeVisible();

  await button(page, '뒤로').click();
  await openTab(page, '검색');
  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expect(button(page, /^결과 보기/)).toBeEnabled();
});

test('11. Delete all', async ({ page }) => {
  await startClock(page);
  await onboard(page, [1992], '여성');
  await setSwitch(page, 'permission', 'granted');
  await saveProduct(page);
  await button(page, '알림 설정').click();
  await submitReminder(page, { when: '2027-01-07T12:00', repeat: '매월' });
  await button(page, '이 상품에 질문하기').click();
  await ask(page, '암 보장은 언제부터 시작되나요?');
  await agree(page);
  await expect(text(page, '오늘 2/3 남음')).toBeVisible();
  await page.goto('/');
  await fillPerson(page, 68, '남성');
  await page.clock.fastForward('02:00:00');
  await expect(notification(page)).toBeVisible();
  expect(await scheduledTimes(page)).not.toEqual([]);

  await openTab(page, '설정');
  await button(page, '모든 로컬 데이터 삭제').click();
  await button(page, '모두 삭제').click();

  await expect(text(page, '순위도 추천도 없어요')).toBeVisible();
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => !key.startsWith('dev.'))).toEqual([]);
  expect(await scheduledTimes(page)).toEqual([]);
  await expect(notification(page)).toBeHidden();

  await button(page, '다음').click();
  await expect(field(page, '태어난 해')).toBeEmpty();
  await button(page, '시작하기').click();
  await expect(field(page, '나이')).toBeEmpty();
  await openTab(page, '저장');
  await expect(text(page, '아직 저장한 상품이 없어요')).toBeVisible();
  await openTab(page, '알림');
  await expect(text(page, '아직 알림이 없어요')).toBeVisible();
});
