import type { Page } from '@playwright/test';
import { SHOWCASE } from '../../../dev/samples/showcase';
import { fetchAllItems, fetchDetail, fetchSearchPage } from '../steps/api';
import { openApp } from '../steps/app';
import { seedStorage } from '../steps/device';
import { getButton, getCheckbox, getTextbox } from '../steps/locators';
import {
  expectResultCount,
  getResultList,
  getResultRows,
  readAllRows,
  selectSort,
} from '../steps/results';
import { showResults, submitSearch } from '../steps/search';
import { expect, test } from '../support/fixtures';

const WOMAN = { age: 35, gender: 'F' };
const CANCER = { ...WOMAN, coverageTypes: 'cancer' };
const SORTS = {
  '보험사 가나다순': 'insurerAsc',
  '상품명 가나다순': 'nameAsc',
  '보험료 낮은순': 'premiumAsc',
  '보험료 높은순': 'premiumDesc',
  '최근 공시순': 'disclosedDesc',
};

async function fetchProductName(page: Page, productId: string) {
  const { product } = await fetchDetail(page, productId);
  return product.name;
}

test("there are five sorts, and each draws the server's order", async ({ page }) => {
  await openApp(page);
  await getCheckbox(page, '치아').click();
  await submitSearch(page);
  await getButton(page, '정렬: 보험사 가나다순').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(Object.keys(SORTS));
  await page.mouse.click(200, 100);
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const [label, sort] of Object.entries(SORTS)) {
    await selectSort(page, label);
    const expected = await fetchAllItems(page, { ...WOMAN, coverageTypes: 'dental', sort });
    expect((await readAllRows(page)).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  }
});

test('every price has its basis, and no figure passes for what it is not', async ({ page }) => {
  await openApp(page);
  await getCheckbox(page, '암').click();
  await submitSearch(page);
  const shown = new Map((await readAllRows(page)).map(({ id, text }) => [id, text]));

  for (const item of await fetchAllItems(page, CANCER)) {
    const text = shown.get(item.id)!;
    const priced = item.monthlyPremiumKrw !== null;
    expect(text).toContain(`${item.insurerName} · 샘플`);
    expect(text).toContain(
      priced ? `${item.monthlyPremiumKrw!.toLocaleString('en')}원` : '보험료 미공시',
    );
    expect(text.includes('가입금액')).toBe(priced || item.reference !== null);
    expect(text.includes('첫 보험료')).toBe(priced && item.renewalType === 'renewable');
  }
  expect(shown.get(SHOWCASE.otherAge)).toMatch(/40세 여성 기준은 월 [\d,]+원/);
  expect(shown.get(SHOWCASE.sparse)).toMatch(/갱신 여부 미공시[^]*가입 나이 미공시/);
});

test('a budget names the period that fits, and offers the products it cannot judge', async ({
  page,
}) => {
  await openApp(page);
  const query = { ...CANCER, maxPremiumKrw: 20_000 };
  const { count, hidden } = await fetchSearchPage(page, query);
  const overBudgetItem = (await fetchAllItems(page, query)).find((item) => item.withinBudget)!;
  await getCheckbox(page, '암').click();
  await getButton(page, /조건 더 보기/).click();
  await getTextbox(page, '월 보험료 한도').fill('20000');
  await submitSearch(page);

  await expectResultCount(page, count);
  const { paymentPeriodYears, monthlyPremiumKrw } = overBudgetItem.withinBudget!;
  expect((await readAllRows(page)).find(({ id }) => id === overBudgetItem.id)!.text).toContain(
    `${paymentPeriodYears}년납이면 월 ${monthlyPremiumKrw.toLocaleString('en')}원`,
  );
  await expect(getResultList(page)).toContainText(`빠진 상품 ${hidden.undisclosed}개`);
  await getButton(page, /포함해서 보기/).click();
  await expectResultCount(page, count + hidden.undisclosed);
  await getButton(page, '미공시 포함 조건 빼기').click();
  await expectResultCount(page, count);
});

test('chips change the search and the form, and discontinued products carry a badge', async ({
  page,
}) => {
  await openApp(page);
  await getCheckbox(page, '암').click();
  await getTextbox(page, '검색어').fill(await fetchProductName(page, SHOWCASE.discontinued));
  await submitSearch(page);
  await page.getByRole('switch', { name: '판매 중지 포함' }).click();
  await expect(page.getByTestId(`open:${SHOWCASE.discontinued}`)).toContainText('판매 중지');

  await getButton(page, /” 조건 빼기$/).click();
  await expectResultCount(
    page,
    (await fetchSearchPage(page, { ...CANCER, includeDiscontinued: true })).count,
  );
  await getButton(page, '조건 바꾸기').click();
  await expect(getTextbox(page, '검색어')).toBeEmpty();
  await expect(getCheckbox(page, '암')).toBeChecked();
});

test('an empty list says which filter to loosen and what that gives', async ({ page }) => {
  await openApp(page, '/', 'en');
  await getCheckbox(page, 'Cancer').click();
  await getTextbox(page, 'Search text').fill('없는이름');
  await submitSearch(page, 35, 'F');
  await expect(page.getByRole('heading', { name: 'No products match' })).toBeVisible();
  await getButton(page, 'Loosen criteria').click();
  await expect(getTextbox(page, 'Search text')).toHaveValue('없는이름');

  await showResults(page);
  const { count } = await fetchSearchPage(page, CANCER);
  await getButton(page, `No search text ${count} products`).click();
  await expect(getResultList(page).getByRole('status')).toHaveText(`${count} products match`);
});

test('a policy one already owns is offered by name, or found by name alone', async ({ page }) => {
  await openApp(page);
  const owned = page.getByTestId(`open:${SHOWCASE.discontinued}`);
  await showResults(page);
  await expect(page.getByRole('alert')).toHaveCount(2);
  await getTextbox(page, '검색어').fill(await fetchProductName(page, SHOWCASE.discontinued));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await showResults(page);
  await expect(owned).toContainText('기준은 월');
  await expect(owned).not.toContainText('보험료 미공시');
  await getButton(page, '뒤로').click();

  await submitSearch(page, 99);
  await expectResultCount(page, 0);
  await getButton(page, /이미 가입한 보험을 찾나요/).click();
  await expect(owned).toBeVisible();
  expect(new URL(page.url()).search).toBe('');
});

test('a row saves its own product, and opens it with nothing personal in the address', async ({
  page,
}) => {
  await openApp(page);
  await submitSearch(page);
  const {
    items: [first],
  } = await fetchSearchPage(page, WOMAN);
  await getButton(page, `저장: ${first!.name}`).click();
  await expect(getButton(page, /^저장 취소/)).toHaveAccessibleName(`저장 취소: ${first!.name}`);

  await page.getByTestId(`open:${first!.id}`).click();
  await expect(page).toHaveURL(`/products/${first!.id}`);
});

test('the ad is labelled and outside the list', async ({ page }) => {
  await openApp(page, '/', 'en');
  await submitSearch(page, 35, 'F');
  await expect(page.getByTestId('ad').getByText('Ad', { exact: true })).toBeVisible();
  await expect(getResultList(page).getByTestId('ad')).toHaveCount(0);
});

test('the ad slot collapses when no banner loads', async ({ page }) => {
  await seedStorage(page, 'dev.adsFail', true);
  await openApp(page);
  await submitSearch(page);
  await expect(getResultRows(page).first()).toBeVisible();
  await expect(page.getByTestId('ad')).toHaveCount(0);
  expect((await getResultList(page).boundingBox())!.y).toBe(56);
});
