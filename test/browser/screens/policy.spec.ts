import { SHOWCASE } from '../../../dev/samples/showcase';
import { fetchDetail, overrideProduct } from '../steps/api';
import { openApp } from '../steps/app';
import { getButton, getRadio, getText, getTextbox } from '../steps/locators';
import { expect, test } from '../support/fixtures';

const POLICY = `/products/${SHOWCASE.cancer}/policy`;
const getPageButton = (page) => getButton(page, /다른 쪽으로 이동/);

test('pages forward, back and by number, within the document', async ({ page }) => {
  const { pageCount } = (await fetchDetail(page, SHOWCASE.cancer)).product.policy;
  await openApp(page, `/products/${SHOWCASE.cancer}`);
  await getButton(page, '약관').click();
  await expect(page.getByRole('document').locator('canvas').first()).toBeVisible();
  await expect(getButton(page, '이전 쪽')).toBeDisabled();
  await getButton(page, '다음 쪽').click();
  await expect(getPageButton(page)).toHaveText(`2 / ${pageCount}`);

  await getPageButton(page).click();
  await getTextbox(page, '쪽 번호').fill(`${pageCount + 1}`);
  await getButton(page, '이동').click();
  await expect(page.getByRole('alert')).toContainText(`1부터 ${pageCount}까지`);
  await getTextbox(page, '쪽 번호').fill(`${pageCount}`);
  await getButton(page, '이동').click();
  await expect(getButton(page, '다음 쪽')).toBeDisabled();
  await getButton(page, '이전 쪽').click();
  await expect(getPageButton(page)).toHaveText(`${pageCount - 1} / ${pageCount}`);
});

test('an error page is not kept as the document: Retry downloads afresh', async ({ page }) => {
  const errorPage = { contentType: 'text/html', body: '<h1>점검 중</h1>' };
  await page.route(`**/api${POLICY}*`, (route) => route.fulfill(errorPage), { times: 1 });
  await openApp(page, `${POLICY}/3`);
  await expect(getText(page, '약관을 내려받지 못했어요')).toBeVisible();
  await getButton(page, '다시 시도').click();
  await expect(getPageButton(page)).toBeEnabled();
  await expect(getPageButton(page)).toHaveText(/^3 \//);
});

test('clause search is free, marks its hits and opens their page', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await openApp(page, POLICY);
  await getRadio(page, '조항 찾기').click();
  await getTextbox(page, '약관에서 찾을 낱말').fill('철회');
  const hit = page
    .getByTestId('clause')
    .filter({ has: page.getByTestId('highlight'), hasText: /^제\d+조\(청약의 철회\)/ });
  const [, cited] = (await hit.innerText()).match(/(\d+)쪽/)!;
  await hit.click();
  await expect(getPageButton(page)).toHaveText(new RegExp(`^${cited} /`));

  await getRadio(page, '조항 찾기').click();
  await expect(getTextbox(page, '약관에서 찾을 낱말')).toHaveValue('철회');
  await getTextbox(page, '약관에서 찾을 낱말').fill('우주여행');
  await getButton(page, '모든 조항 보기').click();
  await expect(getText(page, '제1조(목적)')).toBeVisible();
  expect(urls.filter((url) => /installId|\/api\/qa/.test(url))).toEqual([]);
});

test('1,500 clauses list by part, with riders closed until tapped', async ({ page }) => {
  const clauses = Array.from({ length: 1500 }, (_, index) => ({
    part: index < 3 ? '주계약' : `${Math.ceil(index / 15)}번 특약`,
    heading: `조항 ${index}번`,
    page: 1,
    quote: '',
  }));
  await page.route('**/clauses*', (route) => route.fulfill({ json: { clauses } }));
  await openApp(page, POLICY);
  await getRadio(page, '조항 찾기').click();
  await expect(page.getByTestId('clause')).toHaveCount(3);
  await getButton(page, /^2번 특약/).click();
  await expect(getText(page, '조항 16번')).toBeVisible();
});

test("an unreadable policy gives the reason and opens the insurer's own link", async ({
  page,
  externalRequests,
}) => {
  const policyDocUrl = 'https://gaon.example.com/terms.pdf?v=2';
  await overrideProduct(page, SHOWCASE.cancer, ({ product }) =>
    Object.assign(product, { policyDocUrl, policy: { status: 'scanned' } }),
  );
  await openApp(page, `/products/${SHOWCASE.cancer}`);
  await getButton(page, '약관').click();
  await expect(getText(page, '스캔본')).toBeVisible();
  await getButton(page, '보험사 주소에서 열기').click();
  await expect.poll(() => externalRequests).toEqual([policyDocUrl]);
});
