import { SHOWCASE } from '../../../dev/samples/showcase';
import { fetchDetail, findPremium, overrideProduct } from '../steps/api';
import { openApp } from '../steps/app';
import { formatWon } from '../steps/copy';
import { getButton, getRadio, getText, getTextbox } from '../steps/locators';
import { choosePerson } from '../steps/product';
import { getResultRows } from '../steps/results';
import { submitSearch } from '../steps/search';
import { expect, test } from '../support/fixtures';

const getPremiumCard = (page) => page.getByTestId('premium-card');

test('opens from a result with the same premium, and changing the person stays on the screen', async ({
  page,
}) => {
  await openApp(page);
  await getTextbox(page, '검색어').fill('가온 든든암보험');
  await submitSearch(page, 35, 'F');
  const listed = await getResultRows(page).first().getByTestId('premium').innerText();
  await getResultRows(page).first().getByTestId('premium').click();
  await expect(getPremiumCard(page)).toContainText('35세 여성 예시 보험료');
  await expect(getPremiumCard(page).getByTestId('premium')).toHaveText(listed);

  await choosePerson(page, 50, 'M');
  await expect(getPremiumCard(page)).toContainText('50세 남성 예시 보험료');
  await getButton(page, '뒤로').click();
  await expect(getResultRows(page).first().getByTestId('premium')).toHaveText(listed);
});

test('the premium, its total and the table follow the payment period', async ({ page }) => {
  const detail = await fetchDetail(page, SHOWCASE.cancer);
  await openApp(page, `/products/${SHOWCASE.cancer}`);
  await choosePerson(page, 35, 'F');
  await expect(page.getByRole('img', { name: /월 보험료 그래프/ })).toBeVisible();

  for (const years of [30, 20]) {
    await getRadio(page, `${years}년납`).click();
    const premium = findPremium(detail, 35, 'F', years);
    await expect(getPremiumCard(page).getByTestId('premium')).toHaveText(formatWon(premium));
    await expect(getPremiumCard(page)).toContainText(
      `${years}년 동안 내는 돈${formatWon(premium * 12 * years)}`,
    );
    await expect(page.getByRole('row', { name: /30–39세/ })).toContainText(
      formatWon(findPremium(detail, 39, 'M', years)),
    );
  }
});

test('refuses an age outside 0 to 100, and takes 0 as an age', async ({ page }) => {
  const detail = await fetchDetail(page, SHOWCASE.child);
  await openApp(page, `/products/${SHOWCASE.child}`);
  await getButton(page, '나이·성별 입력').click();
  await getTextbox(page, '나이').fill('101');
  await getButton(page, '보험료 보기').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveCount(2);
  await getButton(page, '닫기').click();

  await choosePerson(page, 0, 'M');
  await expect(getPremiumCard(page).getByTestId('premium')).toHaveText(
    formatWon(findPremium(detail, 0, 'M')),
  );
  await choosePerson(page, 100, 'M');
  await expect(getPremiumCard(page)).toContainText('가입 나이나 성별에 해당하지 않아요');
});

test('a renewable premium is the first one, and has no total', async ({ page }) => {
  await openApp(page, `/products/${SHOWCASE.renewable}`);
  await choosePerson(page, 35, 'F');
  await expect(getPremiumCard(page)).toContainText('첫 보험료');
  await expect(getPremiumCard(page)).not.toContainText('내는 돈');
  await expect(getText(page, '갱신 주기')).toBeVisible();
});

test("another age's premium is only a reference, and gets no chart", async ({ page }) => {
  const premium = formatWon(findPremium(await fetchDetail(page, SHOWCASE.otherAge), 40, 'F'));
  await openApp(page, `/products/${SHOWCASE.otherAge}`);
  await choosePerson(page, 35, 'F');
  await expect(getPremiumCard(page).getByTestId('premium')).toHaveText('보험료 미공시');
  await expect(getPremiumCard(page)).toContainText(`40세 여성 기준은 월 ${premium}`);
  await expect(page.getByRole('img', { name: /그래프/ })).toBeHidden();

  await getButton(page, '40세 여성 기준으로 보기').click();
  await expect(getPremiumCard(page).getByTestId('premium')).toHaveText(premium);
});

for (const [id, figure] of [
  [SHOWCASE.yearly, /연 [\d,]+원/],
  [SHOWCASE.single, /일시납 [\d,]+원/],
  [SHOWCASE.dollar, /월 [\d,.]+달러/],
] as const) {
  test(`${id} shows its figure with its cycle and currency, never as a monthly premium`, async ({
    page,
  }) => {
    await openApp(page, `/products/${id}`);
    await expect(getPremiumCard(page).getByTestId('premium')).toHaveText('보험료 미공시');
    await expect(getPremiumCard(page)).toContainText(figure);
  });
}

test('unknown fields read as unknown, and without a policy questions are off', async ({ page }) => {
  await openApp(page, `/products/${SHOWCASE.sparse}`);
  await expect(getButton(page, /^가입 나이/)).toContainText('공시에 없음');
  await expect(getButton(page, /^갱신/)).toContainText('공시에 없음');
  await expect(getText(page, '실제 상품이나 보험료가 아니에요')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/null|undefined|NaN/, {
    useInnerText: true,
  });

  await expect(getButton(page, '이 상품에 질문하기')).toBeDisabled();
  await expect(getText(page, '약관이 아직 등록되지 않아')).toBeVisible();
  await page.goto(`/products/${SHOWCASE.sparse}/questions`);
  await expect(getText(page, '읽을 수 있는 약관이 없어요')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('a tap explains a term', async ({ page }) => {
  await openApp(page, `/products/${SHOWCASE.cancer}`);
  await getButton(page, /^환급 유형/).click();
  await expect(page.getByRole('dialog')).toContainText('해지하면 돌려받는 돈이 없거나');
  await getButton(page, '닫기').click();
  await getButton(page, '면책기간 뜻 보기').click();
  await expect(page.getByRole('dialog')).toContainText('보험금이 나오지 않는 기간');
});

test('a long list of riders folds, and a prose amount stays as written', async ({ page }) => {
  const amountText = '첫 해에는 <b>40만원</b>, 그 뒤에는 80만원';
  await overrideProduct(page, SHOWCASE.cancer, (detail) => {
    const rider = { ...detail.coverages[0], amountKrw: null, amountText, optional: true };
    detail.coverages = [detail.coverages[0], ...Array(30).fill(rider)];
  });
  await openApp(page, `/products/${SHOWCASE.cancer}`);
  await expect(getText(page, amountText)).toHaveCount(3);
  await getButton(page, '30개 모두 보기').click();
  await expect(getText(page, amountText)).toHaveCount(30);
});

test('an error offers Retry, and an unknown product says so', async ({ page, faults }) => {
  await faults.set({ error: true });
  await openApp(page, `/products/${SHOWCASE.cancer}`);
  await expect(getButton(page, '다시 시도')).toBeVisible();
  await faults.set({});
  await getButton(page, '다시 시도').click();
  await expect(getPremiumCard(page)).toBeVisible();

  await page.goto('/products/no-such-product');
  await expect(getText(page, '상품을 찾을 수 없어요')).toBeVisible();
});

test('without the server, a product seen before opens from its copy, and others wait', async ({
  page,
  faults,
}) => {
  await page.clock.setFixedTime('2027-03-02T15:04+09:00');
  await openApp(page, `/products/${SHOWCASE.cancer}`);
  await expect(getPremiumCard(page)).toBeVisible();

  await faults.set({ unreachable: true });
  await page.clock.setFixedTime('2027-03-09T09:00+09:00');
  await page.reload();
  await expect(getText(page, '2027. 3. 2. 오후 3:04에 받아 둔 내용이에요.')).toBeVisible();
  await expect(getPremiumCard(page)).toBeVisible();

  await page.goto(`/products/${SHOWCASE.renewable}`);
  await expect(getText(page, '아직 받아 둔 내용이 없어요')).toBeVisible();
  await faults.set({});
  await expect(getPremiumCard(page)).toBeVisible();
});
