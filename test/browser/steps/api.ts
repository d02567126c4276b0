import type { Gender, ProductDetail } from '@naranhi/core/lib/catalog';
import type { SearchItem, SearchPage } from '@naranhi/core/lib/contract/products';
import type { QaReply, QaRequest } from '@naranhi/core/lib/contract/qa';
import type { Page } from '@playwright/test';

type SearchParams = Record<string, string | number | boolean>;

export async function fetchSearchPage(
  page: Page,
  params: SearchParams,
): Promise<Required<SearchPage>> {
  const response = await page.request.get('/api/products', { params, failOnStatusCode: true });
  return response.json();
}

export async function fetchAllItems(page: Page, params: SearchParams): Promise<SearchItem[]> {
  const { items, nextCursor } = await fetchSearchPage(page, params);
  if (!nextCursor) return items;
  return [...items, ...(await fetchAllItems(page, { ...params, cursor: nextCursor }))];
}

export async function fetchDetail(page: Page, productId: string): Promise<ProductDetail> {
  const response = await page.request.get(`/api/products/${productId}`, { failOnStatusCode: true });
  return response.json();
}

/** The premium for `age` and `gender` over `paymentYears`, or over the shortest payment period. */
export function findPremium(
  { premiums }: ProductDetail,
  age: number,
  gender: Gender,
  paymentYears?: number,
) {
  const [row] = premiums
    .filter((row) => row.age === age && row.gender === gender)
    .filter((row) => !paymentYears || row.paymentPeriodYears === paymentYears)
    .sort((a, b) => a.paymentPeriodYears! - b.paymentPeriodYears!);
  return row.monthlyPremiumKrw;
}

/** The first discontinued product for a woman of 40 whose policy status is `ready`. */
export async function findDiscontinuedProduct(page: Page) {
  const items = await fetchAllItems(page, { age: 40, gender: 'F', includeDiscontinued: true });
  for (const { id } of items.filter((item) => item.saleStatus === 'discontinued')) {
    const { product } = await fetchDetail(page, id);
    if (product.policy.status === 'ready') return product;
  }
  throw new Error('The catalog has no discontinued product with policy.status "ready".');
}

/** Serves the product with the changes that `mutate` makes, as after a later import. */
export async function overrideProduct(
  page: Page,
  productId: string,
  mutate: (detail: ProductDetail) => void,
) {
  const detail = await fetchDetail(page, productId);
  mutate(detail);
  await page.route(`**/api/products/${productId}`, (route) => route.fulfill({ json: detail }));
}

/** Lets the server answer and count each question, then merges `overrides` into its reply. */
export function overrideAnswer(page: Page, overrides: Partial<QaReply>) {
  return page.route('**/api/qa', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...overrides } });
  });
}

/** Returns an array that collects the query parameters of each later `GET /products`. */
export function recordSearches(page: Page) {
  const searches: Record<string, string>[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === '/api/products') searches.push(Object.fromEntries(url.searchParams));
  });
  return searches;
}

/** Returns an array that collects the body of each later `POST /qa`. */
export function recordQuestions(page: Page) {
  const bodies: QaRequest[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/qa')) bodies.push(request.postDataJSON());
  });
  return bodies;
}
