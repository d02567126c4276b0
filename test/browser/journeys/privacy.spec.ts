import type { Page } from '@playwright/test';
import pg from 'pg';
import { findDiscontinuedProduct, recordQuestions, recordSearches } from '../steps/api';
import { completeOnboarding } from '../steps/app';
import { matchCopy, matchCopyPrefix } from '../steps/copy';
import { installClock } from '../steps/device';
import { getRadio, getText, getTextbox, pressButton } from '../steps/locators';
import { askQuestion, giveConsent } from '../steps/questions';
import { allowNotifications, submitReminder } from '../steps/reminders';
import { openResult, saveResult } from '../steps/results';
import { fillSearchText, submitSearch } from '../steps/search';
import { test as base, expect } from '../support/fixtures';
import { serveAppWithProductionApi } from '../support/serveApp';

const BIRTH_YEAR = 1961;
const SEARCHED_AGE = 73;
const CLAUSE_QUERY = '고의';
const QUESTION = '당뇨약을 먹고 있는데 보험금을 받지 못하는 경우가 있나요?';
const REMINDER_NOTE = '어머니 검진 결과 확인';

/** SEARCHED_AGE as a value of its own, not as digits within a hash or a decimal fraction. */
const AGE_PATTERN = new RegExp(`(?<![\\w.-])${SEARCHED_AGE}(?![\\w-])`);
/** All text that the journey types is Korean. Matches it raw, percent-encoded or JSON-escaped. */
const HANGUL_PATTERN = /[가-힣]|%E[A-D]%|\\u[a-d]/i;

const test = base.extend({
  server: async ({ databaseUrl }, use) => {
    const server = await serveAppWithProductionApi(process.env.TEST_APP!, databaseUrl);
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
});

// In sequence: a server that starts just after midnight deletes the other tests' quota rows.
test.describe.configure({ mode: 'default' });

/** Uses every feature that takes personal input, and ends on the product's Detail screen. */
async function runJourney(page: Page) {
  const product = await findDiscontinuedProduct(page);
  const searchText = `${product.insurerName} ${product.name}`;
  const searches = recordSearches(page);
  const questions = recordQuestions(page);

  await installClock(page);
  await completeOnboarding(page, [BIRTH_YEAR, 11, 23], 'F');
  await fillSearchText(page, searchText);
  await submitSearch(page, SEARCHED_AGE, 'F');
  await getText(page, matchCopy('results.owned.action')).click();
  await saveResult(page, product.id);
  await openResult(page, product.id);

  await pressButton(page, 'product.actions.remind');
  await submitReminder(page, { note: REMINDER_NOTE });
  await allowNotifications(page);

  await pressButton(page, 'product.actions.ask');
  await askQuestion(page, QUESTION);
  await giveConsent(page);
  await expect(getText(page, matchCopy('questions.answer.notice'))).toBeVisible();

  await getText(page, matchCopyPrefix('questions.search.label')).click();
  await getTextbox(page, matchCopy('policy.clauses.search')).fill(CLAUSE_QUERY);
  await expect(page.getByTestId('clause').getByTestId('highlight').first()).toBeVisible();
  await getRadio(page, matchCopy('policy.views.document')).click();
  await pressButton(page, 'policy.pages.next');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');

  // The absence of these values on the server proves something only if it received them.
  expect(searches).toContainEqual(
    expect.objectContaining({ age: String(SEARCHED_AGE), query: searchText }),
  );
  expect(questions).toMatchObject([{ question: QUESTION }]);
  return { product, qaRequest: questions[0] };
}

/** Every row of every table as text. A row over 20,000 characters, such as a PDF, is hashed. */
async function dumpDatabase(connectionString: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    const tables = await client.query('SELECT relid::regclass AS name FROM pg_stat_user_tables');
    const dump = new Set<string>();
    for (const { name } of tables.rows) {
      const { rows } = await client.query(
        `SELECT CASE WHEN length(t::text) > 20000 THEN md5(t::text) ELSE t::text END AS text
         FROM ${name} t`,
      );
      for (const { text } of rows) dump.add(`${name} ${text}`);
    }
    return dump;
  } finally {
    await client.end();
  }
}

test('the server log holds no age, search text, question or install id', async ({
  page,
  server,
}) => {
  const { qaRequest } = await runJourney(page);

  // A duration or a process id can equal SEARCHED_AGE by chance.
  const log = server.readLog().replace(/"(ms|pid)":\d+/g, '');
  expect(log).toContain('"GET /products"');
  expect(log).toContain('"POST /qa"');
  expect(log).not.toMatch(AGE_PATTERN);
  expect(log).not.toMatch(HANGUL_PATTERN);
  expect(log).not.toContain(qaRequest.installId);
});

test('the database gains no age, search text or question', async ({ page, databaseUrl }) => {
  const rowsBefore = await dumpDatabase(databaseUrl);
  const { qaRequest } = await runJourney(page);
  const rowsAfter = await dumpDatabase(databaseUrl);

  const writtenRows = [...rowsAfter].filter((row) => !rowsBefore.has(row)).join('\n');
  expect(writtenRows).toContain(qaRequest.installId);
  expect(writtenRows).not.toMatch(AGE_PATTERN);
  expect(writtenRows).not.toMatch(HANGUL_PATTERN);
});

test('no request carries the birth year or a reminder note', async ({ page, context }) => {
  const payloads: string[] = [];
  context.on('request', (request) => {
    payloads.push(...new URL(request.url()).searchParams.values(), request.postData() ?? '');
  });
  const { qaRequest } = await runJourney(page);

  // A random id can contain the digits of BIRTH_YEAR by chance.
  const traffic = payloads
    .join('\n')
    .replaceAll(qaRequest.installId, '')
    .replaceAll(qaRequest.requestId!, '');
  expect(traffic).toContain(QUESTION);
  expect(traffic).not.toContain(String(BIRTH_YEAR));
  expect(traffic).not.toContain(REMINDER_NOTE);
});

test('the app contacts no host but its API and the tapped link', async ({
  page,
  externalRequests,
}) => {
  const { product } = await runJourney(page);
  expect(externalRequests).toEqual([]);

  await pressButton(page, 'product.actions.official');
  await expect.poll(() => externalRequests).toEqual([product.disclosureUrl]);
});
