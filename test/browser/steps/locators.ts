import type { Page } from '@playwright/test';
import { matchCopy, matchCopyPrefix, type CopyValues } from './copy';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

export function getCheckbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Visible matches only, since the screens lower in the navigation stack stay mounted. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getRetryButton(page: Page) {
  return getButton(page, matchCopy('common.retry'));
}

export function getOfflineBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: matchCopyPrefix('common.offline.title') });
}

/** Clicks the button whose label is the app's text for `copyKey`. */
export function pressButton(page: Page, copyKey: string, values?: CopyValues) {
  return getButton(page, matchCopy(copyKey, values)).click();
}
