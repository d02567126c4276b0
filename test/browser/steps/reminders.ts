import type { Page } from '@playwright/test';
import { openTab } from './app';
import { matchCopy, matchCopyPrefix } from './copy';
import { readSwitch } from './device';
import { getButton, getRadio, getTextbox, pressButton } from './locators';

const KST_OFFSET_MS = 9 * 3_600_000;

/** The due time of each pending notification in KST, formatted as `2027-01-31T09:00`. */
export async function readScheduledTimes(page: Page): Promise<string[]> {
  const pending = (await readSwitch(page, 'pendingNotifications')) ?? [];
  return pending.map(({ fireAt }) =>
    new Date(Date.parse(fireAt) + KST_OFFSET_MS).toISOString().slice(0, 16),
  );
}

export function getNotification(page: Page) {
  return getButton(page, matchCopyPrefix('reminders.notification.title'));
}

export function getReminderRows(page: Page) {
  return page.getByRole('listitem');
}

/** Accepts the stand-in for the system's permission prompt. */
export function allowNotifications(page: Page) {
  return getButton(page, /^(허용|Allow)$/).click();
}

interface ReminderFields {
  dateTime?: string;
  repeat?: 'monthly' | 'yearly';
  note?: string;
}

/** Fills in the open reminder form and presses Save. */
export async function submitReminder(page: Page, { dateTime, repeat, note }: ReminderFields = {}) {
  if (dateTime) await page.getByLabel(matchCopy('reminders.form.when')).fill(dateTime);
  if (repeat) await getRadio(page, matchCopy(`reminders.repeat.${repeat}`)).click();
  if (note) await getTextbox(page, matchCopy('reminders.form.note')).fill(note);
  await pressButton(page, 'common.save');
}

export async function createReminder(page: Page, fields?: ReminderFields) {
  await openTab(page, 'Reminders');
  await pressButton(page, 'reminders.create');
  await submitReminder(page, fields);
}
