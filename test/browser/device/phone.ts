import { expect, type Page } from '@playwright/test';
import { SHOWCASE } from '../../../dev/samples/showcase';
import { button, field, radio } from '../search/steps';

export const PRODUCT = { id: SHOWCASE.cancer, name: '가온 든든암보험' };

/** Sets the page's clock to a time in Korea, from which it runs on. */
export function startClock(page: Page, time = '2027-01-07T10:00') {
  return page.clock.install({ time: new Date(`${time}+09:00`) });
}

/** Reads one of the pretend phone's switches. */
export function readSwitch(page: Page, name: string) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? 'null'), `dev.${name}`);
}

export function setSwitch(page: Page, name: string, value: unknown) {
  const entry = [`dev.${name}`, JSON.stringify(value)];
  return page.evaluate(([key, text]) => localStorage.setItem(key, text), entry);
}

/** When each scheduled notification is due, in Korea: 2027-01-31T09:00. */
export async function scheduledTimes(page: Page): Promise<string[]> {
  const pending = (await readSwitch(page, 'pendingNotifications')) ?? [];
  return pending.map(({ fireAt }) =>
    new Date(Date.parse(fireAt) + 9 * 3_600_000).toISOString().slice(0, 16),
  );
}

/** Makes every write of the app fail, as on a full phone. */
export function fillUpStorage(page: Page) {
  return page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('naranhi/')) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function notification(page: Page) {
  return page.getByRole('button', { name: '다시 살펴볼 시간이에요' });
}

export function reminderRows(page: Page) {
  return page.getByRole('listitem');
}

/** Saves the product and stays on its screen. */
export async function saveProduct(page: Page) {
  await page.goto(`/products/${PRODUCT.id}`);
  await button(page, '저장').click();
  await expect(button(page, '저장 취소')).toBeVisible();
}

interface ReminderFields {
  when?: string;
  repeat?: string;
  note?: string;
}

/** Fills in the open reminder form and presses Save. */
export async function submitReminder(page: Page, { when, repeat, note }: ReminderFields = {}) {
  if (when) await page.getByLabel('날짜와 시간').fill(when);
  if (repeat) await radio(page, repeat).click();
  if (note) await field(page, '메모 (선택)').fill(note);
  await button(page, '저장').click();
}

export async function createReminder(page: Page, fields?: ReminderFields) {
  await openTab(page, '알림');
  await button(page, '알림 만들기').click();
  await submitReminder(page, fields);
}
