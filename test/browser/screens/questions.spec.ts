import { NOT_FOUND_ANSWER } from '@naranhi/core/lib/contract/qa';
import { SHOWCASE } from '../../../dev/samples/showcase';
import { overrideAnswer, overrideProduct, recordQuestions } from '../steps/api';
import { openApp } from '../steps/app';
import { getButton, getText, getTextbox } from '../steps/locators';
import { askQuestion, getQuestionField, giveConsent } from '../steps/questions';
import { expect, test } from '../support/fixtures';

const QUESTION = '암 보장은 언제부터 시작되나요?';
const getCitations = (page) => page.getByTestId('citation');

test.beforeEach(async ({ page }) => {
  await openApp(page, `/products/${SHOWCASE.cancer}/questions`);
  await expect(getText(page, '오늘 3/3 남음')).toBeVisible();
});

test('nothing is sent before consent, which is asked once', async ({ page }) => {
  const sent = recordQuestions(page);
  await getButton(page, QUESTION).click();
  await getButton(page, '질문 보내기').click();
  await expect(page.getByRole('dialog')).toContainText('AI가');
  await getButton(page, '동의하지 않음').click();
  await expect(getQuestionField(page)).toHaveValue(QUESTION);
  expect(sent).toEqual([]);

  await getButton(page, '질문 보내기').click();
  await giveConsent(page);
  await expect(getText(page, '오늘 2/3 남음')).toBeVisible();
  await askQuestion(page, '해지하면 돌려받는 돈이 있나요?');
  await expect(getText(page, '오늘 1/3 남음')).toBeVisible();
});

test('a quotation is not labelled as generated, and its citation opens the page', async ({
  page,
}) => {
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getText(page, '약관에서 찾은 내용')).toBeVisible();
  await expect(page.getByTestId('highlight').first()).toBeVisible();
  await expect(getText(page, 'AI가')).toBeHidden();

  const [, cited] = (await getCitations(page).first().innerText()).match(/ · (\d+)쪽/)!;
  await getCitations(page).first().click();
  await expect(getButton(page, /다른 쪽으로 이동/)).toBeEnabled();
  await expect(getButton(page, /다른 쪽으로 이동/)).toHaveText(new RegExp(`^${cited} /`));
});

test('generated text is labelled', async ({ page }) => {
  await overrideAnswer(page, { generated: true, answer: '90일이 지나야 해요.' });
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getText(page, 'AI가 약관을 바탕으로 쓴 답')).toBeVisible();
  await expect(getText(page, '참고용 정보예요')).toBeVisible();
});

test('"not found" is in Korean, is not "not insured", and leads to clause search', async ({
  page,
}) => {
  await overrideAnswer(page, { found: false, answer: NOT_FOUND_ANSWER, citations: [] });
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getText(page, '보장되지 않는다는 뜻은 아니에요')).toBeVisible();
  await expect(getText(page, '참고용 정보예요')).toBeVisible();
  await expect(getText(page, NOT_FOUND_ANSWER)).toBeHidden();
  await getButton(page, /^약관에서 직접 찾기/).click();
  await expect(getTextbox(page, '약관에서 찾을 낱말')).toBeVisible();
});

test('gives no advice', async ({ page }) => {
  await askQuestion(page, '이 보험 가입하는 게 좋을까요?');
  await giveConsent(page);
  await expect(getText(page, '어느 상품이 나은지는 답하지 않아요')).toBeVisible();
});

test('counts characters as a person does, and refuses more than 300 without cutting', async ({
  page,
}) => {
  await getQuestionField(page).fill('암'.repeat(300).normalize('NFD'));
  await expect(getText(page, '300/300')).toBeVisible();
  await expect(getButton(page, '질문 보내기')).toBeEnabled();

  await getQuestionField(page).fill('암'.repeat(301));
  await getQuestionField(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('300자까지 쓸 수 있어요');
  await expect(getButton(page, '질문 보내기')).toBeDisabled();
  await expect(getQuestionField(page)).toHaveValue('암'.repeat(301));
});

test('Enter during Hangul composition sends one whole question', async ({ page, context }) => {
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getCitations(page).first()).toBeVisible();

  const sent = recordQuestions(page);
  const keyboard = await context.newCDPSession(page);
  await getQuestionField(page).fill('갑상선암도 보장하나');
  await keyboard.send('Input.imeSetComposition', {
    text: '요',
    selectionStart: 1,
    selectionEnd: 1,
  });
  // A Korean keyboard reports Enter twice: once to end the syllable, and once as itself.
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '요' });
  await page.keyboard.press('Enter');

  await expect(getText(page, '오늘 1/3 남음')).toBeVisible();
  await expect(getQuestionField(page)).toHaveValue('');
  expect(sent.map(({ question }) => question)).toEqual(['갑상선암도 보장하나요']);
});

test("a rate limit's 429 is not a spent quota, but the quota's is", async ({ page, faults }) => {
  await faults.set({ rateLimited: true });
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getText(page, '요청이 몰리고 있어요')).toBeVisible();
  await expect(getText(page, '오늘 3/3 남음')).toBeVisible();
  await expect(getQuestionField(page)).toBeEditable();

  await faults.set({ quotaSpent: true });
  await getButton(page, '다시 시도').click();
  await expect(getText(page, '오늘 0/3 남음')).toBeVisible();
  await expect(getButton(page, '다시 시도')).toBeDisabled();
});

test('the counter refreshes by itself at midnight in Korea', async ({ page }) => {
  let quota = { remaining: 0, resetsAt: '2027-03-02T15:00:00.000Z' };
  await page.route('**/api/qa/quota*', (route) => route.fulfill({ json: quota }));
  await page.clock.install({ time: '2027-03-02T23:00+09:00' });
  await page.reload();
  await expect(getText(page, '자정(한국 시간)에 다시 채워져요')).toBeVisible();

  quota = { remaining: 3, resetsAt: '2027-03-03T15:00:00.000Z' };
  await page.clock.fastForward('01:00:05');
  await expect(getText(page, '오늘 3/3 남음')).toBeVisible();
  await expect(getQuestionField(page)).toBeEditable();
});

test('a question cut off by a restart has failed, and its retry is not counted again', async ({
  page,
}) => {
  const answered = new Promise((resolve) =>
    page.route('**/api/qa', (route) => route.fetch().then(resolve), { times: 1 }),
  );
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getText(page, '약관에서 찾고 있어요')).toBeVisible();
  await answered;

  await page.reload();
  await expect(getText(page, '답을 받지 못했어요')).toBeVisible();
  await getButton(page, '다시 시도').click();
  await expect(getCitations(page).first()).toBeVisible();
  await expect(getText(page, '오늘 2/3 남음')).toBeVisible();
});

test('history is kept for each product, and says when the policy has since changed', async ({
  page,
}) => {
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getCitations(page).first()).toBeVisible();

  await page.goto(`/products/${SHOWCASE.renewable}/questions`);
  await expect(getButton(page, '갱신할 때 보험료는 어떻게 바뀌나요?')).toBeVisible();
  await expect(page.getByTestId('exchange')).toBeHidden();

  await overrideProduct(page, SHOWCASE.cancer, ({ product }) => (product.policy.version = 'newer'));
  await page.goto(`/products/${SHOWCASE.cancer}/questions`);
  await expect(page.getByTestId('exchange')).toContainText('이 답 뒤에 약관이 바뀌었어요');
});

test('offline, the input is off and keeps its text, and nothing is sent on return', async ({
  page,
  context,
}) => {
  const sent = recordQuestions(page);
  await getQuestionField(page).fill(QUESTION);
  await context.setOffline(true);
  await expect(getText(page, '연결되면 다시 질문할 수 있어요')).toBeVisible();
  await expect(getQuestionField(page)).not.toBeEditable();
  await expect(getButton(page, '질문 보내기')).toBeDisabled();

  await context.setOffline(false);
  await expect(getQuestionField(page)).toBeEditable();
  await expect(getQuestionField(page)).toHaveValue(QUESTION);
  expect(sent).toEqual([]);
});
