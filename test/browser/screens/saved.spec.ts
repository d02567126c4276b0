import { SHOWCASE } from '../../../dev/samples/showcase';
import { fetchDetail, findPremium, overrideProduct } from '../steps/api';
import { openApp } from '../steps/app';
import { formatWon } from '../steps/copy';
import { failStorageWrites } from '../steps/device';
import { getButton, getText } from '../steps/locators';
import { saveProducts } from '../steps/product';
import { expect, test } from '../support/fixtures';

const getSavedRows = (page) => page.getByTestId('saved');

async function swipe(page, row, distance: number) {
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 80, y + 70);
  await page.mouse.down();
  await page.mouse.move(x + width - 80 - distance, y + 70, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => openApp(page));

test('keeps the premium as saved, and says what has changed since', async ({ page }) => {
  const premium = findPremium(await fetchDetail(page, SHOWCASE.cancer), 35, 'F');
  await saveProducts(page, [SHOWCASE.cancer]);
  await overrideProduct(page, SHOWCASE.cancer, ({ product, premiums }) => {
    product.saleStatus = 'discontinued';
    for (const row of premiums) row.monthlyPremiumKrw += 450;
  });
  await page.goto('/saved');

  await expect(getSavedRows(page).getByTestId('premium')).toHaveText(formatWon(premium));
  await expect(getSavedRows(page)).toContainText('35세 여성 기준');
  await expect(getSavedRows(page)).toContainText('판매 중지');
  await expect(getSavedRows(page)).toContainText(
    `판매가 끝났어요. 보험료가 450원 올라 지금은 월 ${formatWon(premium + 450)}이에요.`,
  );
});

test('a swipe deletes that row alone, and Undo brings it back in place', async ({ page }) => {
  await saveProducts(page, [SHOWCASE.cancer, SHOWCASE.renewable]);
  await page.goto('/saved');
  await expect(getSavedRows(page)).toContainText(['누리', '가온']);

  await swipe(page, getSavedRows(page).first(), 220);
  await expect(getSavedRows(page)).toHaveCount(1);
  await getButton(page, '되돌리기').click();
  await expect(getSavedRows(page)).toContainText(['누리', '가온']);
  for (const row of await getSavedRows(page).all()) expect((await row.boundingBox()).x).toBe(0);

  await getSavedRows(page).first().getByTestId('premium').click();
  await expect(page.getByTestId('premium-card')).toContainText('35세 여성');
});

test('deleting offers to delete its reminders, and Undo restores both', async ({ page }) => {
  const reminderCount = () =>
    page.evaluate(
      () => Object.keys(localStorage).filter((key) => key.startsWith('naranhi/reminder/')).length,
    );
  await saveProducts(page, [SHOWCASE.cancer]);
  await getButton(page, '알림 설정').click();
  await getButton(page, /저장$/).click();
  await getButton(page, '허용').click();
  await expect.poll(reminderCount).toBe(1);
  await page.goto('/saved');

  await swipe(page, getSavedRows(page), 220);
  await getButton(page, '취소').click();
  await expect
    .poll(async () => Math.round((await getSavedRows(page).boundingBox()).x) || 0)
    .toBe(0);

  await getButton(page, /^가온.* 삭제$/).click();
  await getButton(page, '상품과 알림 삭제').click();
  await expect.poll(reminderCount).toBe(0);
  await getButton(page, '되돌리기').click();
  await expect.poll(reminderCount).toBe(1);

  await getButton(page, /^가온.* 삭제$/).click();
  await getButton(page, '상품만 삭제').click();
  await expect(getText(page, '아직 저장한 상품이 없어요')).toBeVisible();
  expect(await reminderCount()).toBe(1);
});

test('compares two or three, without the server too', async ({ page, faults }) => {
  const { cancer, renewable, otherAge, simplified } = SHOWCASE;
  await saveProducts(page, [cancer, renewable, otherAge, simplified]);
  await faults.set({ unreachable: true });
  await page.goto('/saved');
  await expect(getText(page, '저장할 때의 내용이에요')).toBeVisible();

  const boxes = getSavedRows(page).getByRole('checkbox');
  await boxes.nth(0).click();
  await expect(getButton(page, '하나 더 골라 주세요')).toBeDisabled();
  await boxes.nth(1).click();
  await boxes.nth(2).click();
  await expect(boxes.nth(3)).toBeDisabled();
  await getButton(page, '3개 나란히 비교').click();
  await expect(page.getByTestId('comparison-row').first()).toContainText('월 보험료');
  await expect(getText(page, '받아 둔 내용이에요')).toBeVisible();
});

test('a save that the phone refuses is reported, and not shown as saved', async ({ page }) => {
  await page.goto(`/products/${SHOWCASE.cancer}`);
  await expect(getButton(page, '저장')).toBeVisible();
  await failStorageWrites(page);
  await getButton(page, '저장').click();
  await expect(getText(page, '휴대폰에 저장하지 못했어요')).toBeVisible();
  await expect(getButton(page, '저장 취소')).toBeHidden();
});
