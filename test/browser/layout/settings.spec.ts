import { openApp } from '../steps/app';
import { matchCopy, matchCopyPrefix } from '../steps/copy';
import {
  getButton,
  getOfflineBanner,
  getRetryButton,
  getTextbox,
  pressButton,
} from '../steps/locators';
import { expect } from '../support/fixtures';
import { defineLayoutTest } from './defineLayoutTest';

defineLayoutTest('Settings', async ({ page, language, auditScreen }) => {
  await openApp(page, '/settings', language);
  await getButton(page, matchCopyPrefix('settings.profile.title')).click();
  await getTextbox(page, matchCopy('settings.profile.birthYear')).fill('1992');
  await getTextbox(page, matchCopy('settings.profile.birthMonth')).fill('3');
  await pressButton(page, 'common.save');
  await expect(page.getByRole('alert')).toBeInViewport();
  await auditScreen('profile-invalid');

  await getTextbox(page, matchCopy('settings.profile.birthDay')).fill('15');
  await pressButton(page, 'common.save');
  await expect(page.getByRole('tablist')).toBeVisible();
  await auditScreen('overview');

  await getButton(page, matchCopyPrefix('settings.privacy.title')).click();
  await auditScreen('privacy');

  await pressButton(page, 'settings.deleteAll.title');
  await auditScreen('delete-confirmation');
});

defineLayoutTest('Data sources', async ({ page, language, faults, auditScreen }) => {
  await faults.set({ unreachable: true });
  await openApp(page, '/settings/sources', language);
  await expect(getOfflineBanner(page)).toBeVisible();
  await auditScreen('offline');

  await faults.set({ error: true });
  await page.reload();
  await expect(getRetryButton(page)).toBeVisible();
  await auditScreen('error');

  await faults.set({});
  await getRetryButton(page).click();
  await expect(
    page.getByRole('heading', { name: matchCopy('settings.sources.list') }),
  ).toBeVisible();
  await auditScreen('list');
});
