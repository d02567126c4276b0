import type { Request } from '@playwright/test';
import { buildCatalog } from '../../../dev/samples/catalog';
import { drawOffers } from '../../../dev/samples/offers';
import { fetchSearchPage, recordSearches } from '../steps/api';
import { completeOnboarding, openApp } from '../steps/app';
import { getButton, getCheckbox, getRadio, getTextbox } from '../steps/locators';
import { expectResultCount, getResultRows, readAllRows, selectSort } from '../steps/results';
import { showResults, submitSearch } from '../steps/search';
import { expect, test } from '../support/fixtures';

test('1. Clean search', async ({ page }) => {
  const matching = buildCatalog(drawOffers()).products.filter(
    ({ saleStatus, genders, minAge, maxAge }) =>
      saleStatus === 'onSale' &&
      genders.includes('F') &&
      (minAge ?? 0) <= 35 &&
      35 <= (maxAge ?? 100),
  );

  await completeOnboarding(page);
  await expect(getTextbox(page, '나이')).toBeEmpty();
  await expect(getRadio(page, '전체')).toBeChecked();
  await submitSearch(page, 35, 'F');

  await expectResultCount(page, matching.length);
  const shown = await readAllRows(page);
  expect(shown.map(({ id }) => id).sort()).toEqual(matching.map(({ id }) => id).sort());
  expect(shown.filter(({ text }) => /추천|베스트|인기|순위|recommended|best/i.test(text))).toEqual(
    [],
  );
});

test('2. Premium sort', async ({ page }) => {
  await openApp(page);
  await submitSearch(page);
  await expect(getResultRows(page).first()).toBeVisible();

  await selectSort(page, '보험료 낮은순');

  const shown = (await readAllRows(page)).map(({ premium }) => premium);
  const firstUndisclosed = shown.indexOf('보험료 미공시');
  const premiums = shown.slice(0, firstUndisclosed).map((text) => Number(text.replace(/\D/g, '')));
  expect(firstUndisclosed).toBeGreaterThan(30);
  expect(premiums).toEqual(premiums.toSorted((a, b) => a - b));
  expect(new Set(shown.slice(firstUndisclosed))).toEqual(new Set(['보험료 미공시']));
});

test('3. Wizard', async ({ page }) => {
  await openApp(page);
  const searches = recordSearches(page);
  await getButton(page, /질문 8개로 조건 만들기/).click();

  const answers = [
    () => getTextbox(page, '나이').fill('35'),
    () => getRadio(page, '여성').click(),
    () => getCheckbox(page, /^암 /).click(),
    () => getCheckbox(page, /^일반암 진단비/).click(),
    () => getRadio(page, /^비갱신형/).click(),
    () => getRadio(page, /^20년납/).click(),
    () => getTextbox(page, '월 보험료 한도').fill('90000'),
    () => getCheckbox(page, '가온생명').click(),
  ];
  for (const [index, answer] of answers.entries()) {
    if (index > 0) await getButton(page, '다음').click();
    await expect(page.getByText(`${index + 1}/8`)).toBeVisible();
    await answer();
  }
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '8');
  await showResults(page);

  const criteria = {
    age: '35',
    gender: 'F',
    coverageTypes: 'cancer.general',
    renewalType: 'nonRenewable',
    paymentPeriodYears: '20',
    maxPremiumKrw: '90000',
    insurerIds: '가온생명',
    sort: 'insurerAsc',
  };
  await expectResultCount(page, (await fetchSearchPage(page, criteria)).count);
  await expect(getResultRows(page).first()).toContainText('가온생명');
  expect(searches.at(-1)).toEqual(criteria);
  for (const chip of ['35세 여성', '일반암', '비갱신형', '20년납', '월 9만원 이하', '가온생명']) {
    await expect(getButton(page, new RegExp(`^${chip}(, 바꾸기| 조건 빼기)$`))).toBeVisible();
  }
});

test('4. Wizard required step', async ({ page }) => {
  await openApp(page);
  await getButton(page, /질문 8개로 조건 만들기/).click();

  await expect(page.getByText('1/8')).toBeVisible();
  await expect(getButton(page, '건너뛰기')).toBeHidden();
  await expect(getButton(page, '다음')).toBeDisabled();
  await getTextbox(page, '나이').fill('101');
  await getTextbox(page, '나이').press('Enter');
  await expect(page.getByRole('alert')).toHaveText('0~100세로 입력해 주세요');
  await expect(getButton(page, '다음')).toBeDisabled();

  await getTextbox(page, '나이').fill('0');
  await getButton(page, '다음').click();
  await expect(page.getByText('2/8')).toBeVisible();
  await expect(getButton(page, /^(건너뛰기|이전)$/)).toHaveCount(0);
  await expect(getButton(page, '다음')).toBeDisabled();

  await getRadio(page, '남성').click();
  await getButton(page, '다음').click();
  await expect(getButton(page, '건너뛰기')).toBeEnabled();
});

test('5. Profile stays local', async ({ page }) => {
  await page.clock.setSystemTime('2027-03-10T10:00:00+09:00');
  const traffic: Request[] = [];
  page.on('request', (request) => traffic.push(request));
  const searches = recordSearches(page);

  await completeOnboarding(page, [1987], 'F');
  await showResults(page);
  await expect(getResultRows(page).first()).toBeVisible();

  expect(searches.length).toBeGreaterThan(0);
  for (const sent of searches) expect(sent).toEqual({ age: '40', gender: 'F', sort: 'insurerAsc' });

  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  const [installId] = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/.exec(stored)!;
  expect(stored).toContain('1987');
  for (const request of traffic.filter((each) => each.url().includes('/api/'))) {
    const { pathname, search } = new URL(request.url());
    // The test server's port could hold any four digits.
    const { host, referer, ...headers } = request.headers();
    expect(request.postData()).toBeNull();
    expect(pathname + search + JSON.stringify(headers)).not.toMatch(
      new RegExp(`1987|birth|install|${installId}`, 'i'),
    );
  }
  expect(await page.context().cookies()).toEqual([]);
});
