import type { Page } from '@playwright/test';
import { fetchSearchPage } from '../steps/api';
import { openApp } from '../steps/app';
import { getButton, getCheckbox, getRadio, getTextbox } from '../steps/locators';
import { expectResultCount } from '../steps/results';
import { fillPerson } from '../steps/search';
import { expect, test } from '../support/fixtures';

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await fillPerson(page, 35, 'F');
});

test('it starts from the form, and closing early leaves the answers there', async ({ page }) => {
  await getCheckbox(page, '치아').click();
  await pressButtons(page, /질문 8개/, '다음', '다음');
  await expect(getCheckbox(page, /^치아/)).toBeChecked();
  await getCheckbox(page, /^암 /).click();
  await pressButtons(page, '닫기');

  await expect(getCheckbox(page, '암')).toBeChecked();
  await expect(getCheckbox(page, '치아')).toBeChecked();
});

test('Back and the chips of earlier answers reopen their steps', async ({ page }) => {
  await pressButtons(page, /질문 8개/, '다음', '다음', '건너뛰기', '건너뛰기');
  await getRadio(page, /^갱신형/).click();
  await pressButtons(page, '다음', '이전');
  await expect(getRadio(page, /^갱신형/)).toBeChecked();

  await pressButtons(page, '35세, 답 바꾸기');
  await expect(page.getByText('1/8')).toBeVisible();
  await expect(getTextbox(page, '나이')).toHaveValue('35');
});

test('skipping everything searches by age and gender alone, whatever the form held', async ({
  page,
}) => {
  await getCheckbox(page, '암').click();
  await getRadio(page, '갱신형').click();
  await getTextbox(page, '검색어').fill('가온');
  await pressButtons(page, /질문 8개/, '다음', '다음', ...Array(6).fill('건너뛰기'));

  await expectResultCount(page, (await fetchSearchPage(page, { age: 35, gender: 'F' })).count);
  await pressButtons(page, '뒤로');
  await expect(getTextbox(page, '검색어')).toBeEmpty();
});

test('the budget can be slid or typed, and a typed amount is not rounded', async ({ page }) => {
  await pressButtons(page, /질문 8개/, '다음', '다음', ...Array(4).fill('건너뛰기'));
  const budget = getTextbox(page, '월 보험료 한도');
  const slider = page.getByRole('slider');
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.move(x + width - 12, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 1, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(budget).toHaveValue('10,000');

  await budget.fill('삼만');
  await expect(getButton(page, '다음')).toBeDisabled();
  await budget.fill('33300');
  await expect(slider).toHaveAttribute('aria-valuetext', '33,300원');
  await pressButtons(page, '다음');
  await expect(getButton(page, '월 33,300원 이하, 답 바꾸기')).toBeVisible();
});

test('with reduced motion the progress bar jumps', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await fillPerson(page, 35, 'F');
  await pressButtons(page, /질문 8개/);
  const bar = page.getByRole('progressbar').locator('div');
  const widths = await bar.evaluateHandle((element) => {
    const seen = new Set([element.style.width]);
    new MutationObserver(() => seen.add(element.style.width)).observe(element, {
      attributes: true,
    });
    return seen;
  });
  await pressButtons(page, '다음');
  await expect.poll(() => widths.evaluate((seen) => [...seen])).toEqual(['12.5%', '25%']);
});
