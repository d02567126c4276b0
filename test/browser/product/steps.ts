import type { ProductDetail } from '@naranhi/core/lib/catalog';
import { expect, type Page } from '@playwright/test';
import { button, field, fillPerson, openApp } from '../search/steps';

export const won = (amount: number) => `${amount.toLocaleString('en-US')}원`;

export async function fetchDetail(page: Page, id: string): Promise<ProductDetail> {
  return (await page.request.get(`/api/products/${id}`, { failOnStatusCode: true })).json();
}

/** Read straight from the rows: the given payment period, or else the shortest. */
export function premiumOf(
  { premiums }: ProductDetail,
  age: number,
  gender: string,
  years?: number,
) {
  return premiums
    .filter((row) => row.age === age && row.gender === gender)
    .filter((row) => !years || row.paymentPeriodYears === years)
    .sort((a, b) => a.paymentPeriodYears! - b.paymentPeriodYears!)[0].monthlyPremiumKrw;
}

/** Changes what the server says of a product, as a later import would. */
export async function reviseProduct(
  page: Page,
  id: string,
  revise: (detail: ProductDetail) => void,
) {
  const detail = await fetchDetail(page, id);
  revise(detail);
  await page.route(`**/api/products/${id}`, (route) => route.fulfill({ json: detail }));
}

export async function openAt(page: Page, path: string, phone?: Parameters<typeof openApp>[1]) {
  await openApp(page, phone);
  await page.goto(path);
}

export async function choosePerson(page: Page, age: number, gender: string) {
  await button(
    page,
    /^(나이·성별 (입력|바꾸기)|\d+세 .성 기준|(Enter|Change) age and gender)$/,
  ).click();
  await fillPerson(page, age, gender);
  await button(page, /^(보험료 보기|Show premium)$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Saves each product from its own screen, for a woman of 35. */
export async function saveProducts(page: Page, ids: string[], gender = '여성') {
  for (const id of ids) {
    await page.goto(`/products/${id}`);
    await choosePerson(page, 35, gender);
    await button(page, /^(저장|Save)$/).click();
    await expect(button(page, /^(저장 취소|Remove from saved)$/)).toBeVisible();
  }
}

export function questionField(page: Page) {
  return field(page, /^(질문|Question)$/);
}

export async function ask(page: Page, question: string) {
  await questionField(page).fill(question);
  await button(page, /^(질문 보내기|Send question)$/).click();
}

export async function agree(page: Page) {
  await button(page, /^(동의하고 질문하기|Agree and ask)$/).click();
}

/** The body of each question that the app sends from now on. */
export function watchQuestions(page: Page) {
  const sent: Record<string, string>[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/qa')) sent.push(request.postDataJSON());
  });
  return sent;
}

export function text(page: Page, words: string | RegExp) {
  return page.getByText(words).filter({ visible: true });
}
