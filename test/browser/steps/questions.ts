import type { Page } from '@playwright/test';
import { matchCopy } from './copy';
import { getTextbox, pressButton } from './locators';

export function getQuestionField(page: Page) {
  return getTextbox(page, matchCopy('questions.input.label'));
}

export async function askQuestion(page: Page, question: string) {
  await getQuestionField(page).fill(question);
  await pressButton(page, 'questions.input.send');
}

export function giveConsent(page: Page) {
  return pressButton(page, 'questions.consent.agree');
}
