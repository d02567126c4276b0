import { expect, type Page } from '@playwright/test';
import type { switches } from '../../../dev/web/switches';
import { getOfflineBanner } from './locators';

type SwitchName = keyof typeof switches;

/** Starts the page's clock at 2027-01-07 10:00 KST. It then advances in real time. */
export function installClock(page: Page) {
  return page.clock.install({ time: '2027-01-07T10:00+09:00' });
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await expect(getOfflineBanner(page)).toBeHidden();
}

/** Stores `value` as JSON before the next page load only, so a reload keeps what the app wrote. */
export async function seedStorage(page: Page, key: string, value: unknown) {
  await page.addInitScript(
    ({ key, json }) => {
      if (sessionStorage.getItem(key)) return;
      sessionStorage.setItem(key, 'seeded');
      localStorage.setItem(key, json);
    },
    { key, json: JSON.stringify(value) },
  );
}

export function readSwitch(page: Page, name: SwitchName) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? 'null'), `dev.${name}`);
}

export function setSwitch(page: Page, name: SwitchName, value: unknown) {
  const entry = { key: `dev.${name}`, json: JSON.stringify(value) };
  return page.evaluate(({ key, json }) => localStorage.setItem(key, json), entry);
}

/** Makes the app's storage writes throw until the next page load. */
export function failStorageWrites(page: Page) {
  return page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('naranhi/')) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
}
