import type { SearchItem, SearchPage } from '@naranhi/core/lib/contract/products';
import { expect, type Page } from '@playwright/test';

interface Phone {
  language?: 'ko' | 'en';
  textScale?: number;
  adsFail?: boolean;
}

/** Opens the app as someone who has been through onboarding and gave no profile. */
export async function openApp(page: Page, { language = 'ko', ...switches }: Phone = {}) {
  const entries = {
    'naranhi/preferences/value': {
      version: 1,
      data: { onboarded: true, language, qaConsent: false },
    },
    ...Object.fromEntries(Object.entries(switches).map(([name, value]) => [`dev.${name}`, value])),
  };
  await page.addInitScript((entries) => {
    if (sessionStorage.getItem('seeded')) return;
    sessionStorage.setItem('seeded', 'true');
    for (const [key, value] of Object.entries(entries))
      localStorage.setItem(key, JSON.stringify(value));
  }, entries);
  await page.goto('/');
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export function radio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

export function checkbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Goes through onboarding on a fresh install. `birth` is the year, then the month and day. */
export async function onboard(page: Page, birth: number[] = [], gender?: string) {
  await page.goto('/');
  await button(page, '다음').click();
  for (const [index, part] of birth.entries())
    await page.getByRole('textbox').nth(index).fill(String(part));
  if (gender) await radio(page, gender).click();
  await button(page, '시작하기').click();
  await expect(page.getByRole('heading', { name: '내 조건으로 찾기' })).toBeVisible();
}

export async function fillPerson(page: Page, age: number, gender: string) {
  await field(page, /^(나이|보험나이|Age|Insurance age)$/).fill(String(age));
  await radio(page, gender).click();
}

export async function showResults(page: Page) {
  await button(page, /^(결과 보기|Show results)/).click();
}

export async function search(page: Page, age = 35, gender = '여성') {
  await fillPerson(page, age, gender);
  await showResults(page);
}

export async function sortBy(page: Page, sort: string) {
  await button(page, /^(정렬|Sort):/).click();
  await radio(page, sort).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function list(page: Page) {
  return page.getByTestId('results').filter({ visible: true });
}

/** The rows now mounted. The list recycles them, so their order in the page means nothing. */
export function rows(page: Page) {
  return list(page).getByTestId('result');
}

export async function expectCount(page: Page, count: number) {
  await expect(list(page).getByRole('status')).toHaveText(`${count.toLocaleString('en')}개 상품`);
}

export function scrollToEnd(page: Page) {
  return list(page).evaluate((element) => void (element.scrollTop = element.scrollHeight));
}

/** Scrolls from top to bottom, and returns every row in the order in which it is drawn. */
export async function readAllRows(page: Page) {
  await expect(rows(page).first()).toBeVisible();
  return list(page).evaluate(async (element) => {
    const frame = () => new Promise(requestAnimationFrame);
    const seen = new Map<string, { id: string; premium: string; text: string }>();
    for (;;) {
      const view = element.getBoundingClientRect();
      const inView = [...element.querySelectorAll<HTMLElement>('[data-testid=result]')]
        .map((row) => ({ row, box: row.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > view.top && box.top < view.bottom)
        .sort((a, b) => a.box.top - b.box.top);
      for (const { row } of inView) {
        const id = row
          .querySelector<HTMLElement>('[data-testid^="open:"]')!
          .dataset.testid!.slice(5);
        const premium = row.querySelector<HTMLElement>('[data-testid=premium]')!.innerText;
        seen.set(id, { id, premium, text: row.innerText });
      }
      const atEnd = element.scrollTop + element.clientHeight >= element.scrollHeight - 1;
      if (atEnd && !element.querySelector('[role=progressbar]')) return [...seen.values()];
      // Going no further than the last row drawn skips none, however slow the machine is.
      const last = inView.at(-1);
      if (last) element.scrollTop += Math.min(200, last.box.top - view.top);
      await frame();
      await frame();
    }
  });
}

type Params = Record<string, string | number | boolean>;

export async function fetchPage(page: Page, params: Params): Promise<Required<SearchPage>> {
  return (await page.request.get('/api/products', { params, failOnStatusCode: true })).json();
}

export async function fetchAll(page: Page, params: Params): Promise<SearchItem[]> {
  const { items, nextCursor } = await fetchPage(page, params);
  return nextCursor
    ? [...items, ...(await fetchAll(page, { ...params, cursor: nextCursor }))]
    : items;
}

/** The parameters of each search that the app sends from now on. */
export function watchSearches(page: Page) {
  const searches: Record<string, string>[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === '/api/products') searches.push(Object.fromEntries(url.searchParams));
  });
  return searches;
}
