import { waitFor } from '@testing-library/react-native';
import { ApiFailure } from '../../src/lib/ports/api';
import { StorageFailure } from '../../src/lib/storageEntry';
import { launch } from '../support/launch';

const QUESTION = { productId: 'p', question: '언제부터 보장하나요?', policyVersion: 'v1' };
const ANSWER = {
  answer: '계약한 날부터 보장합니다.',
  citations: [],
  found: true,
  generated: false,
  declined: false,
  highlights: [],
};
const REPLY = { ...ANSWER, remaining: 2, resetsAt: '2027-01-01T15:00:00.000Z' };
const all = (store) => [...store.getState().values()];

/** Asks, and leaves the reply to the test. */
async function askAndHold({ plugins, services }) {
  let reply;
  plugins.api.ask.mockReturnValueOnce(new Promise((resolve) => (reply = resolve)));
  const asked = services.questions.ask(QUESTION);
  await waitFor(() => expect(plugins.api.ask).toHaveBeenCalled());
  return () => {
    reply(REPLY);
    return asked;
  };
}

it('sends one request for a question submitted twice at once', async () => {
  const { plugins, services } = await launch();
  plugins.api.ask.mockResolvedValue(REPLY);
  await Promise.all([services.questions.ask(QUESTION), services.questions.ask(QUESTION)]);
  expect(plugins.api.ask).toHaveBeenCalledTimes(1);
  expect(all(services.questions.stored)).toEqual([expect.objectContaining({ answer: ANSWER })]);
});

it('retries with the same request after a timeout and a restart', async () => {
  const { plugins, services } = await launch();
  plugins.api.ask.mockRejectedValueOnce(new ApiFailure('timeout')).mockResolvedValue(REPLY);
  await services.questions.ask(QUESTION);

  const { questions } = (await launch(plugins)).services;
  const [exchange] = all(questions.stored);
  expect(exchange.answer).toBeNull();
  expect(exchange.pending).toBeUndefined();
  await questions.retry(exchange);

  const [[first], [second]] = plugins.api.ask.mock.calls;
  expect(second).toEqual({ ...first, requestId: exchange.id });
  expect(all(questions.stored)).toEqual([{ ...exchange, answer: ANSWER }]);
});

it('keeps the latest 150 exchanges', async () => {
  const { plugins, services } = await launch();
  plugins.api.ask.mockResolvedValue(REPLY);
  for (let index = 1; index <= 153; index++) {
    await services.questions.ask({ ...QUESTION, question: `${index}번` });
  }
  const kept = all((await launch(plugins)).services.questions.stored);
  expect(kept).toHaveLength(150);
  expect(kept[0].question).toBe('4번');
});

it('shows an answer that the phone is too full to store, and reports that', async () => {
  const app = await launch();
  const answer = await askAndHold(app);
  app.plugins.storage.write.mockRejectedValue(new Error('full'));
  await expect(answer()).rejects.toBeInstanceOf(StorageFailure);
  expect(all(app.services.questions.attempts)).toEqual([
    expect.objectContaining({ answer: ANSWER }),
  ]);
});

it('lets no late answer bring back what Delete all removed', async () => {
  const app = await launch();
  const { stored, attempts, drafts } = app.services.questions;
  drafts.setState(new Map([['p', '쓰던 질문']]), true);
  const answer = await askAndHold(app);
  await app.services.deleteAll();
  await answer();
  expect([stored, attempts, drafts].flatMap(all)).toEqual([]);
  expect([...app.plugins.storage.entries.values()].join()).not.toContain(QUESTION.question);
});
