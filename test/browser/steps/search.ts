import type { Gender } from '@naranhi/core/lib/catalog';
import type { Page } from '@playwright/test';
import { selectGender } from './app';
import { matchCopy, matchCopyPrefix } from './copy';
import { getButton, getTextbox } from './locators';

export async function fillPerson(page: Page, age: number, gender: Gender) {
  await getTextbox(page, matchCopy('terms.age'))
    .or(getTextbox(page, matchCopy('terms.insuranceAge')))
    .fill(String(age));
  await selectGender(page, gender);
}

export function fillSearchText(page: Page, text: string) {
  return getTextbox(page, matchCopy('search.query.label')).fill(text);
}

export function openMoreConditions(page: Page) {
  return getButton(page, matchCopyPrefix('search.more.title')).click();
}

export function openWizard(page: Page) {
  return getButton(page, matchCopyPrefix('search.wizard.title')).click();
}

export function showResults(page: Page) {
  return getButton(page, matchCopyPrefix('search.show')).click();
}

export async function submitSearch(page: Page, age = 35, gender: Gender = 'F') {
  await fillPerson(page, age, gender);
  await showResults(page);
}
