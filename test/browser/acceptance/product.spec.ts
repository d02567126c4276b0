import { SHOWCASE } from '../../../dev/samples/showcase';
import {
  agree,
  ask,
  fetchDetail,
  openAt,
  questionField,
  text,
  watchQuestions,
} from '../product/steps';
import { button } from '../search/steps';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ page }) => openAt(page, `/products/${SHOWCASE.cancer}`, { language: 'en' }));

test('6. Quota', async ({ page }) => {
  const sent = watchQuestions(page);
  await button(page, 'Ask about this product').click();
  await expect(text(page, '3/3 left today')).toBeVisible();

  await ask(page, 'When does cancer cover start?');
  await agree(page);
  await expect(text(page, '2/3 left today')).toBeVisible();
  await ask(page, 'What is excluded?');
  await expect(text(page, '1/3 left today')).toBeVisible();
  await ask(page, 'How do I make a claim?');

  await expect(text(page, '0/3 left today')).toBeVisible();
  await expect(text(page, 'For information only.')).toHaveCount(3);
  await expect(text(page, 'Resets at midnight (KST)')).toBeVisible();
  await expect(questionField(page)).not.toBeEditable();
  await expect(button(page, 'Send question')).toBeDisabled();
  expect(sent).toHaveLength(3);

  const fourth = await page.request.post('/api/qa', { data: { ...sent[0], requestId: 'fourth' } });
  expect(fourth.status()).toBe(429);
  await page.reload();
  await expect(text(page, 'Resets at midnight (KST)')).toBeVisible();
});

test('7. Failed question is free', async ({ page, faults }) => {
  const sent = watchQuestions(page);
  await faults.set({ answerer: 'failing' });
  await button(page, 'Ask about this product').click();
  await ask(page, 'When does cancer cover start?');
  await agree(page);

  await expect(page.getByRole('alert')).toContainText("Couldn't get an answer");
  await expect(text(page, '3/3 left today')).toBeVisible();
  const quota = await page.request.get(`/api/qa/quota?installId=${sent[0].installId}`);
  expect(await quota.json()).toMatchObject({ remaining: 3 });

  await faults.set({});
  await button(page, 'Retry').click();
  await expect(page.getByTestId('citation').first()).toBeVisible();
  await expect(text(page, '2/3 left today')).toBeVisible();
  expect(sent).toEqual([sent[0], sent[0]]);
});

test('8. Official link', async ({ page, context, outsideRequests }) => {
  const { product } = await fetchDetail(page, SHOWCASE.cancer);
  const opened = context.waitForEvent('page');
  await button(page, 'Official disclosure page').click();

  await expect(await opened).toHaveURL(product.disclosureUrl);
  expect(outsideRequests).toEqual([product.disclosureUrl]);
});
