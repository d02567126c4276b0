import { SHOWCASE } from '../../../dev/samples/showcase';
import { fetchDetail, recordQuestions } from '../steps/api';
import { openApp } from '../steps/app';
import { getButton, getText } from '../steps/locators';
import { askQuestion, getQuestionField, giveConsent } from '../steps/questions';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ page }) => openApp(page, `/products/${SHOWCASE.cancer}`, 'en'));

test('6. Quota', async ({ page }) => {
  const sent = recordQuestions(page);
  await getButton(page, 'Ask about this product').click();
  await expect(getText(page, '3/3 left today')).toBeVisible();

  await askQuestion(page, 'When does cancer cover start?');
  await giveConsent(page);
  await expect(getText(page, '2/3 left today')).toBeVisible();
  await askQuestion(page, 'What is excluded?');
  await expect(getText(page, '1/3 left today')).toBeVisible();
  await askQuestion(page, 'How do I make a claim?');

  await expect(getText(page, '0/3 left today')).toBeVisible();
  await expect(getText(page, 'For information only.')).toHaveCount(3);
  await expect(getText(page, 'Resets at midnight (KST)')).toBeVisible();
  await expect(getQuestionField(page)).not.toBeEditable();
  await expect(getButton(page, 'Send question')).toBeDisabled();
  expect(sent).toHaveLength(3);

  const fourth = await page.request.post('/api/qa', { data: { ...sent[0], requestId: 'fourth' } });
  expect(fourth.status()).toBe(429);
  await page.reload();
  await expect(getText(page, 'Resets at midnight (KST)')).toBeVisible();
});

test('7. Failed question is free', async ({ page, faults }) => {
  const sent = recordQuestions(page);
  await faults.set({ answerer: 'failing' });
  await getButton(page, 'Ask about this product').click();
  await askQuestion(page, 'When does cancer cover start?');
  await giveConsent(page);

  await expect(page.getByRole('alert')).toContainText("Couldn't get an answer");
  await expect(getText(page, '3/3 left today')).toBeVisible();
  const quota = await page.request.get(`/api/qa/quota?installId=${sent[0].installId}`);
  expect(await quota.json()).toMatchObject({ remaining: 3 });

  await faults.set({});
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('citation').first()).toBeVisible();
  await expect(getText(page, '2/3 left today')).toBeVisible();
  expect(sent).toEqual([sent[0], sent[0]]);
});

test('8. Official link', async ({ page, context, externalRequests }) => {
  const { product } = await fetchDetail(page, SHOWCASE.cancer);
  const opened = context.waitForEvent('page');
  await getButton(page, 'Official disclosure page').click();

  await expect(await opened).toHaveURL(product.disclosureUrl);
  expect(externalRequests).toEqual([product.disclosureUrl]);
});
