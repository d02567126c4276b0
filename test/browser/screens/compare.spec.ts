import { SHOWCASE } from '../../../dev/samples/showcase';
import { fetchDetail, findPremium } from '../steps/api';
import { openApp } from '../steps/app';
import { formatWon } from '../steps/copy';
import { readSwitch } from '../steps/device';
import { getButton, getText } from '../steps/locators';
import { choosePerson, saveProducts } from '../steps/product';
import { expect, test } from '../support/fixtures';

const { cancer, renewable, otherAge } = SHOWCASE;
const getComparisonRow = (page, label: string) =>
  page.getByTestId('comparison-row').filter({ hasText: new RegExp(`^${label}`) });

async function openComparison(page, ids: string[]) {
  await openApp(page, `/compare/${ids.join(',')}`);
  await choosePerson(page, 35, 'F');
  return Promise.all(ids.map((id) => fetchDetail(page, id)));
}

test('prices every product for one person, and says when the bases differ', async ({ page }) => {
  const details = await openComparison(page, [cancer, renewable, otherAge]);
  await expect(getComparisonRow(page, '월 보험료')).toContainText(
    formatWon(findPremium(details[0], 35, 'F')),
  );
  await expect(getComparisonRow(page, '월 보험료')).toContainText(/첫 보험료.*보험료 미공시/);
  await expect(getComparisonRow(page, '모두 내는 돈')).toContainText('갱신에 따라 달라요');
  await expect(getText(page, /보험기간.*달라 보험료만으로는 견주기 어려워요/)).toBeVisible();

  await getButton(page, '40세 여성 기준으로 보기').click();
  for (const detail of details) {
    await expect(getComparisonRow(page, '월 보험료')).toContainText(
      formatWon(findPremium(detail, 40, 'F')),
    );
  }
});

test('the lower premium looks exactly like the higher', async ({ page }) => {
  const details = await openComparison(page, [cancer, renewable]);
  const [first, second] = await Promise.all(
    details.map((detail) =>
      getText(page, formatWon(findPremium(detail, 35, 'F'))).evaluate((element) => {
        const { color, font, backgroundColor } = getComputedStyle(element);
        return { color, font, backgroundColor };
      }),
    ),
  );
  expect(first).toEqual(second);
});

test('lines up coverages, opens one in full, and can hide what is the same', async ({ page }) => {
  const [{ coverages }] = await openComparison(page, [cancer, renewable]);
  await expect(getComparisonRow(page, '고액암 진단비')).toContainText('공시에 없음');
  await getComparisonRow(page, '일반암 진단비').click();
  await expect(page.getByRole('dialog')).toContainText(coverages[0].note);
  await getButton(page, '닫기').click();

  await expect(getComparisonRow(page, '판매 상태')).toBeVisible();
  await page.getByRole('switch', { name: '다른 점만' }).click();
  await expect(getComparisonRow(page, '판매 상태')).toBeHidden();
  await expect(getComparisonRow(page, '갱신')).toBeVisible();
});

test('shares the comparison as text, with each official address unchanged', async ({ page }) => {
  const details = await openComparison(page, [cancer, renewable]);
  await getButton(page, '비교 내용 공유').click();
  await expect.poll(() => readSwitch(page, 'sharedText')).toContain('35세 여성 기준');
  const shared = await readSwitch(page, 'sharedText');
  for (const detail of details) {
    expect(shared).toContain(
      `${detail.product.name}\n- 월 보험료: ${formatWon(findPremium(detail, 35, 'F'))}`,
    );
    expect(shared.split('\n')).toContain(detail.product.disclosureUrl);
  }
});

test('asks for a store review once, after the third comparison', async ({ page }) => {
  await openApp(page);
  await saveProducts(page, [cancer, renewable]);
  await page.goto('/saved');
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();

  for (const requests of [null, null, 1, 1]) {
    await getButton(page, '2개 나란히 비교').click();
    await expect(getComparisonRow(page, '월 보험료')).toBeVisible();
    await getButton(page, '뒤로').click();
    await expect.poll(() => readSwitch(page, 'reviewRequests')).toBe(requests);
  }
});
