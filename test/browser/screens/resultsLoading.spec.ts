import type { Page } from '@playwright/test';
import { fetchAllItems, recordSearches } from '../steps/api';
import { openApp } from '../steps/app';
import { getButton } from '../steps/locators';
import { getResultList, getResultRows, readAllRows, scrollResultsToEnd } from '../steps/results';
import { fillPerson, showResults } from '../steps/search';
import { expect, test } from '../support/fixtures';

const WOMAN = { age: 35, gender: 'F' };
const ids = (items: { id: string }[]) => items.map(({ id }) => id);

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await expect(page.getByText(/가상의 샘플 상품/)).toBeVisible();
});

async function openResults(page: Page) {
  await fillPerson(page, 35, 'F');
  await getButton(page, /결과 보기 · /).click();
  await expect(getResultRows(page).first()).toBeVisible();
}

test('each page of 30 is asked for once, when the list nears it', async ({ page }) => {
  const searches = recordSearches(page);
  await openResults(page);
  expect(searches).toHaveLength(1);

  const all = await fetchAllItems(page, WOMAN);
  expect(ids(await readAllRows(page))).toEqual(ids(all));
  await scrollResultsToEnd(page);
  await expect(page.getByText('조건에 맞는 상품을 모두 보셨어요')).toBeVisible();
  expect(searches).toHaveLength(Math.ceil(all.length / 30));
  expect(await getResultRows(page).count()).toBeLessThan(30);
});

test('a product that comes back on a later page is drawn once', async ({ page }) => {
  const [a, b, c] = await fetchAllItems(page, WOMAN);
  await page.route('**/api/products?*', (route) => {
    const isFirst = !route.request().url().includes('cursor');
    return route.fulfill({
      json: { count: 3, items: isFirst ? [a, b] : [b, c], nextCursor: isFirst ? 'next' : null },
    });
  });
  await openResults(page);
  await expect(page.getByTestId(`open:${c!.id}`)).toBeVisible();
  await expect(getResultRows(page)).toHaveCount(3);
});

test('a slow search shows a skeleton, then after 15 s an error with Retry', async ({ page }) => {
  await page.clock.install();
  await page.reload();
  await page.route('**/api/products?*', () => undefined);
  await fillPerson(page, 35, 'F');
  await showResults(page);
  await expect(getResultList(page).getByRole('progressbar')).toBeVisible();

  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('응답이 너무 늦어요');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, '다시 시도').click();
  await expect(getResultRows(page).first()).toBeVisible();
});

test('a failed later page keeps the rows, and Retry asks for that page alone', async ({
  page,
  faults,
}) => {
  await openResults(page);
  const searches = recordSearches(page);
  await faults.set({ error: true });
  await scrollResultsToEnd(page);
  await expect(page.getByRole('alert')).toContainText('불러오지 못했어요');
  await expect(getResultRows(page).first()).toBeVisible();

  await faults.set({});
  await getButton(page, '다시 시도').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect.poll(() => searches.length).toBe(2);
  expect(searches[1]).toEqual(searches[0]);
});

test('losing the network in mid-list keeps the rows, and the list goes on when it returns', async ({
  page,
  context,
}) => {
  const all = await fetchAllItems(page, WOMAN);
  await openResults(page);
  await context.setOffline(true);
  await scrollResultsToEnd(page);
  await expect(page.getByRole('alert')).toContainText('오프라인이에요');
  await expect(getButton(page, /^정렬/)).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByTestId(`open:${all[30]!.id}`)).toBeAttached();
});

test('so does losing the server', async ({ page, faults }) => {
  const all = await fetchAllItems(page, WOMAN);
  await openResults(page);
  await faults.set({ unreachable: true });
  await scrollResultsToEnd(page);
  await expect(page.getByRole('alert')).toContainText('오프라인이에요');

  await faults.set({});
  await expect(page.getByTestId(`open:${all[30]!.id}`)).toBeAttached();
  await expect(page.getByRole('alert')).toBeHidden();
});
