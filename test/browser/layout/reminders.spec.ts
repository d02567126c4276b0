import { openApp } from '../steps/app';
import { matchCopy, matchCopyPrefix } from '../steps/copy';
import { setSwitch } from '../steps/device';
import { getButton, getRadio, getText, pressButton } from '../steps/locators';
import { PRODUCT } from '../steps/product';
import {
  allowNotifications,
  createReminder,
  getReminderRows,
  submitReminder,
} from '../steps/reminders';
import { expect } from '../support/fixtures';
import { defineLayoutTest } from './defineLayoutTest';

defineLayoutTest('Reminders', async ({ page, language, auditScreen }) => {
  await openApp(page, '/reminders', language);
  await expect(getText(page, matchCopy('reminders.empty.title'))).toBeVisible();
  await auditScreen('empty');

  await createReminder(page, { repeat: 'yearly', note: '갱신 전에 보험료 확인' });
  await allowNotifications(page);
  await expect(getReminderRows(page)).toHaveCount(1);
  await auditScreen('scheduled');

  await setSwitch(page, 'permission', 'denied');
  await createReminder(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditScreen('permission-denied');

  await pressButton(page, 'reminders.denied.later');
  await expect(getReminderRows(page)).toHaveCount(2);
  await auditScreen('cancelled');
});

defineLayoutTest('Reminder form', async ({ page, language, auditScreen }) => {
  await openApp(page, `/products/${PRODUCT.id}`, language);
  await pressButton(page, 'product.actions.remind');
  await getRadio(page, matchCopy('reminders.repeat.monthly')).click();
  await auditScreen('form');

  await getButton(page, matchCopyPrefix('reminders.form.product')).click();
  await auditScreen('product-picker');

  await pressButton(page, 'common.close');
  await submitReminder(page, { note: '보험료 확인 '.repeat(30) });
  await expect(page.getByRole('alert')).toBeInViewport();
  await auditScreen('invalid');

  await pressButton(page, 'common.back');
  await auditScreen('discard-confirmation');
});
