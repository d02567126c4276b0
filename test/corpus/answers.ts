import assert from 'node:assert/strict';
import { join } from 'node:path';
import type { QaReply } from '@naranhi/core/lib/contract/qa';
import { groupBy } from '@naranhi/server/utils/maps';
import { createBaseline } from './bigramBaseline';
import { citesRightPage, readQuestions, withPolicies, type LabelledQuestion } from './questions';

const CORPUS_TARGET = { rightPage: 0.85, wronglyRefused: 0.05, unanswerableRefused: 0.75 };
const OTHER_TARGET = { rightPage: 0.8, wronglyRefused: 0.05, unanswerableRefused: 0.7 };
/** The files in `questions/`. Only totals are printed, so that the unseen set stays unseen. */
const OTHER_SETS = ['other-policies', 'colloquial-studied', 'colloquial-unseen'];

interface Outcome extends LabelledQuestion {
  setName: string;
  reply: QaReply;
  baselineIsRight?: boolean;
}

export async function check(dataDir: string): Promise<void> {
  const outcomes = await askAllSets(dataDir);
  await scoreBaseline(dataDir, outcomes);

  const results = [...groupBy(outcomes, ({ setName }) => setName)].map(
    ([setName, setOutcomes]) => ({
      setName,
      rates: printRates(setName, setOutcomes),
    }),
  );
  for (const { setName, rates } of results) {
    const target = setName === 'corpus' ? CORPUS_TARGET : OTHER_TARGET;
    const message = `${setName}: rates ${JSON.stringify(rates)} miss ${JSON.stringify(target)}`;
    assert.ok(rates.rightPage >= target.rightPage, message);
    assert.ok(rates.wronglyRefused <= target.wronglyRefused, message);
    assert.ok(rates.unanswerableRefused >= target.unanswerableRefused, message);
  }
}

async function askAllSets(dataDir: string): Promise<Outcome[]> {
  const sets = [
    { setName: 'corpus', file: join(dataDir, 'questions.jsonl') },
    ...OTHER_SETS.map((setName) => ({
      setName,
      file: new URL(`questions/${setName}.jsonl`, import.meta.url),
    })),
  ];
  const outcomes: Outcome[] = [];
  await withPolicies(dataDir, {}, async (ask) => {
    for (const { setName, file } of sets) {
      for (const question of await readQuestions(file)) {
        const reply = await ask(question);
        assert.ok(reply, `${question.id}: POST /qa failed`);
        assert.ok(reply.citations.length <= 3, `${question.id}: more than 3 citations`);
        outcomes.push({ ...question, setName, reply });
      }
    }
  });
  return outcomes;
}

async function scoreBaseline(dataDir: string, outcomes: Outcome[]): Promise<void> {
  for (const [document, documentOutcomes] of groupBy(outcomes, (outcome) => outcome.document)) {
    const findPages = await createBaseline(join(dataDir, 'policies', document));
    for (const outcome of documentOutcomes) {
      outcome.baselineIsRight = findPages(outcome.question).some((page) =>
        outcome.pages.includes(page),
      );
    }
  }
}

function printRates(setName: string, outcomes: Outcome[]) {
  const answerable = outcomes.filter(({ pages }) => pages.length > 0);
  const unanswerable = outcomes.filter(({ pages }) => pages.length === 0);
  const isRight = (outcome: Outcome) => citesRightPage(outcome, outcome.reply.citations);
  const isRefused = ({ reply }: Outcome) => !reply.found;

  console.log(`\n${setName} questions`);
  const rightPage = printRate('right page cited', answerable, isRight);
  for (const [kind, kindOutcomes] of groupBy(answerable, (outcome) => outcome.kind))
    printRate(`  ${kind}`, kindOutcomes, isRight);
  printRate('  cited first', answerable, (outcome) =>
    citesRightPage(outcome, outcome.reply.citations.slice(0, 1)),
  );
  printRate('bigram baseline', answerable, (outcome) => outcome.baselineIsRight);
  return {
    rightPage,
    wronglyRefused: printRate('wrongly refused', answerable, isRefused),
    unanswerableRefused: printRate('unanswerable refused', unanswerable, isRefused),
  };
}

/** Prints and returns the fraction of `outcomes` that satisfy `predicate`. */
function printRate(label: string, outcomes: Outcome[], predicate: (outcome: Outcome) => unknown) {
  const count = outcomes.filter(predicate).length;
  const rate = count / outcomes.length;
  console.log(
    `  ${label.padEnd(22)} ${`${count}/${outcomes.length}`.padStart(7)}  ${(rate * 100).toFixed(1)}%`,
  );
  return rate;
}
