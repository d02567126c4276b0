import type { Page } from '@playwright/test';
import { SHOWCASE } from '../../../dev/samples/showcase';
import { expect, test } from '../support/fixtures';
import {
  button,
  checkbox,
  expectCount,
  fetchAll,
  fetchPage,
  field,
  list,
  openApp,
  readAllRows,
  rows,
  search,
  showResults,
  sortBy,
} from './steps';

const WOMAN = { age: 35, gender: 'F' };
const CANCER = { ...WOMAN, coverageTypes: 'cancer' };
const SORTS = {
  '보험사 가나다순': 'insurerAsc',
  '상품명 가나다순': 'nameAsc',
  '보험료 낮은순': 'premiumAsc',
  '보험료 높은순': 'premiumDesc',
  '최근 공시순': 'disclosedDesc',
};

async function nameOf(page: Page, id: string): Promise<string> {
  return (await (await page.request.get(`/api/products/${id}`)).json()).product.name;
}

test("there are five sorts, and each draws the server's order", async ({ page }) => {
  await openApp(page);
  await checkbox(page, '치아').click();
  await search(page);
  await button(page, '정렬: 보험사 가나다순').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(Object.keys(SORTS));
  await page.mouse.click(200, 100);
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const [label, sort] of Object.entries(SORTS)) {
    await sortBy(page, label);
    const expected = await fetchAll(page, { ...WOMAN, coverageTypes: 'dental', sort });
    expect((await readAllRows(page)).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  }
});

test('every price has its basis, and no figure passes for what it is not', async ({ page }) => {
  await openApp(page);
  await checkbox(page, '암').click();
  await search(page);
  const shown = new Map((await readAllRows(page)).map(({ id, text }) => [id, text]));

  for (const item of await fetchAll(page, CANCER)) {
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
  const { count, hidden } = await fetchPage(page, query);
  const over = (await fetchAll(page, query)).find((item) => item.withinBudget)!;
  await checkbox(page, '암').click();
  await button(page, /조건 더 보기/).click();
  await field(page, '월 보험료 한도').fill('20000');
  await search(page);

  await expectCount(page, count);
  const { paymentPeriodYears, monthlyPremiumKrw } = over.withinBudget!;
  expect((await readAllRows(page)).find(({ id }) => id === over.id)!.text).toContain(
    `${paymentPeriodYears}년납이면 월 ${monthlyPremiumKrw.toLocaleString('en')}원`,
  );
  await expect(list(page)).toContainText(`빠진 상품 ${hidden.undisclosed}개`);
  await button(page, /포함해서 보기/).click();
  await expectCount(page, count + hidden.undisclosed);
  await button(page, '미공시 포함 조건 빼기').click();
  await expectCount(page, count);
});

test('chips change the search and the form, and discontinued products carry a badge', async ({
  page,
}) => {
  await openApp(page);
  await checkbox(page, '암').click();
  await field(page, '검색어').fill(await nameOf(page, SHOWCASE.discontinued));
  await search(page);
  await page.getByRole('switch', { name: '판매 중지 포함' }).click();
  await expect(page.getByTestId(`open:${SHOWCASE.discontinued}`)).toContainText('판매 중지');

  await button(page, /” 조건 빼기$/).click();
  await expectCount(page, (await fetchPage(page, { ...CANCER, includeDiscontinued: true })).count);
  await button(page, '조건 바꾸기').click();
  await expect(field(page, '검색어')).toBeEmpty();
  await expect(checkbox(page, '암')).toBeChecked();
});

test('an empty list says which filter to loosen and what that gives', async ({ page }) => {
  await openApp(page, { language: 'en' });
  await checkbox(page, 'Cancer').click();
  await field(page, 'Search text').fill('없는이름');
  await search(page, 35, 'Female');
  await expect(page.getByRole('heading', { name: 'No products match' })).toBeVisible();
  await button(page, 'Loosen criteria').click();
  await expect(field(page, 'Search text')).toHaveValue('없는이름');

  await showResults(page);
  const { count } = await fetchPage(page, CANCER);
  await button(page, `No search text ${count} products`).click();
  await expect(list(page).getByRole('status')).toHaveText(`${count} products match`);
});

test('a policy one already owns is offered by name, or found by name alone', async ({ page }) => {
  await openApp(page);
  const owned = page.getByTestId(`open:${SHOWCASE.discontinued}`);
  await showResults(page);
  await expect(page.getByRole('alert')).toHaveCount(2);
  await field(page, '검색어').fill(await nameOf(page, SHOWCASE.discontinued));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await showResults(page);
  await expect(owned).toContainText('기준은 월');
  await expect(owned).not.toContainText('보험료 미공시');
  await button(page, '뒤로').click();

  await search(page, 99);
  await expectCount(page, 0);
  await button(page, /이미 가입한 보험을 찾나요/).click();
  await expect(owned).toBeVisible();
  expect(new URL(page.url()).search).toBe('');
});

test('a row saves its own product, and opens it with nothing personal in the address', async ({
  page,
}) => {
  await openApp(page);
  await search(page);
  const {
    items: [first],
  } = await fetchPage(page, WOMAN);
  await button(page, `저장: ${first!.name}`).click();
  await expect(button(page, /^저장 취소/)).toHaveAccessibleName(`저장 취소: ${first!.name}`);

  await page.getByTestId(`open:${first!.id}`).click();
  await expect(page).toHaveURL(`/products/${first!.id}`);
});

test('the ad is labelled and outside the list', async ({ page }) => {
  await openApp(page, { language: 'en' });
  await search(page, 35, 'Female');
  await expect(page.getByTestId('ad').getByText('Ad', { exact: true })).toBeVisible();
  await expect(list(page).getByTestId('ad')).toHaveCount(0);
});

test('the ad slot collapses when no banner loads', async ({ page }) => {
  await openApp(page, { adsFail: true });
  await search(page);
  await expect(rows(page).first()).toBeVisible();
  await expect(page.getByTestId('ad')).toHaveCount(0);
  expect((await list(page).boundingBox())!.y).toBe(56);
});
