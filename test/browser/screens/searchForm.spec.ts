import { fetchSearchPage, recordSearches } from '../steps/api';
import { completeOnboarding, openApp, openTab } from '../steps/app';
import { getButton, getCheckbox, getRadio, getTextbox } from '../steps/locators';
import { expectResultCount, getResultRows } from '../steps/results';
import { fillPerson, showResults } from '../steps/search';
import { expect, test } from '../support/fixtures';

const WOMAN = { age: '35', gender: 'F', sort: 'insurerAsc' };

test('the profile fills the form, and typing over it leaves the profile alone', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-03-10T10:00:00+09:00');
  await completeOnboarding(page, [1991, 11, 20], 'F');
  await expect(getTextbox(page, '보험나이')).toHaveValue('35');

  await fillPerson(page, 68, 'M');
  await expect(getTextbox(page, '나이')).toHaveValue('68');
  await showResults(page);
  await expect(getButton(page, '68세 남성, 바꾸기')).toBeVisible();
  expect(new URL(page.url()).search).toBe('');

  await page.goto('/');
  await expect(getTextbox(page, '보험나이')).toHaveValue('35');
  await expect(getRadio(page, '여성')).toBeChecked();
});

test('age and gender are asked for beside their fields, and 0 is an age', async ({ page }) => {
  await openApp(page);
  await showResults(page);
  await expect(page.getByRole('alert')).toHaveText([
    '0~100세로 입력해 주세요',
    '성별을 골라 주세요',
  ]);

  await fillPerson(page, 0, 'M');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await showResults(page);
  await expectResultCount(page, (await fetchSearchPage(page, { age: 0, gender: 'M' })).count);
  await expect(getButton(page, '0세 남성, 바꾸기')).toBeVisible();
});

test('every condition reaches the server, and the button counts as they change', async ({
  page,
}) => {
  await openApp(page);
  const searches = recordSearches(page);
  await fillPerson(page, 35, 'F');
  await expect(
    getButton(page, `결과 보기 · ${(await fetchSearchPage(page, WOMAN)).count}개`),
  ).toBeVisible();

  await getCheckbox(page, '암').click();
  await getCheckbox(page, '치아').click();
  await getRadio(page, '비갱신형').click();
  await getTextbox(page, '검색어').fill('보험');
  await getButton(page, /조건 더 보기/).click();
  await getButton(page, '보험사: 모든 보험사').click();
  await getTextbox(page, '보험사 찾기').fill('가온');
  await page.getByRole('dialog').getByRole('checkbox').click();
  await getButton(page, '완료').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const chip of ['유사암', '20년납', '무·저해지', '일반심사', '온라인', '설계사'])
    await getCheckbox(page, chip).click();
  await getTextbox(page, '월 보험료 한도').fill('70,000');
  await page.getByRole('switch', { name: '판매 중지 포함' }).click();

  const all = {
    ...WOMAN,
    coverageTypes: 'cancer.minor,dental',
    renewalType: 'nonRenewable',
    query: '보험',
    insurerIds: '가온생명',
    paymentPeriodYears: '20',
    maxPremiumKrw: '70000',
    refundTypes: 'lowSurrender',
    underwritingTypes: 'standard',
    salesChannels: 'online,agent',
    includeDiscontinued: 'true',
  };
  await expect.poll(() => searches.at(-1)).toEqual(all);
  await expect(
    getButton(page, `결과 보기 · ${(await fetchSearchPage(page, all)).count}개`),
  ).toBeVisible();
  await expect(getButton(page, /조건 더 보기/)).toContainText(
    '유사암 · 20년납 · 월 7만원 이하 · 가온생명',
  );

  await getButton(page, '조건 초기화').click();
  await expect(getCheckbox(page, '암')).not.toBeChecked();
  await expect(getTextbox(page, '나이')).toHaveValue('35');
  const undo = (await getButton(page, '되돌리기').boundingBox())!;
  expect(undo.y + undo.height).toBeLessThan((await getButton(page, /^결과 보기/).boundingBox())!.y);
  await getButton(page, '되돌리기').click();
  await expect(getTextbox(page, '월 보험료 한도')).toHaveValue('70,000');
});

test('Hangul is composed undisturbed, and Enter searches once', async ({ page }) => {
  await openApp(page);
  await fillPerson(page, 35, 'F');
  const searches = recordSearches(page);
  const keyboard = await page.context().newCDPSession(page);
  await getTextbox(page, '검색어').focus();
  for (const text of ['ㅇ', '아', '암']) {
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await expect.poll(() => searches.at(-1)?.query).toBe(text);
  }
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '암' });
  await expect(getTextbox(page, '검색어')).toHaveValue('암');
  await expect(getButton(page, /결과 보기 · /)).toBeVisible();
  await page.keyboard.press('Enter');

  await expect(getResultRows(page).first()).toBeVisible();
  expect(searches.filter(({ query }) => query === '암')).toHaveLength(1);
});

test('a text that is too long is counted and refused, not cut', async ({ page }) => {
  await openApp(page);
  await fillPerson(page, 35, 'F');
  const decomposed = '암'.normalize('NFD').repeat(101);
  await getTextbox(page, '검색어').fill(decomposed);
  await showResults(page);
  await expect(page.getByRole('alert')).toHaveText('100자까지 쓸 수 있어요');
  await expect(page.getByText('101/100')).toBeVisible();
  await expect(getTextbox(page, '검색어')).toHaveValue(decomposed);
});

test('with the server unreachable, search is off until it returns by itself', async ({
  page,
  faults,
}) => {
  await faults.set({ unreachable: true });
  await openApp(page);
  await fillPerson(page, 35, 'F');
  await expect(page.getByRole('alert')).toContainText('오프라인이에요');
  await expect(getButton(page, '결과 보기')).toBeDisabled();
  await expect(getButton(page, /질문 8개/)).toBeDisabled();

  await faults.set({});
  await expect(getButton(page, /결과 보기 · \d+개/)).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('deleting all data forgets the criteria too', async ({ page }) => {
  await openApp(page);
  await fillPerson(page, 35, 'F');
  await getTextbox(page, '검색어').fill('든든');
  await openTab(page, 'Settings');
  await getButton(page, /모든 로컬 데이터 삭제/).click();
  await page.getByRole('dialog').getByRole('button', { name: /삭제/ }).click();
  await getButton(page, '다음').click();
  await getButton(page, '시작하기').click();

  await expect(getTextbox(page, '나이')).toBeEmpty();
  await expect(getTextbox(page, '검색어')).toBeEmpty();
});
