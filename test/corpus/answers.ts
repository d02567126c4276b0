import assert from 'node:assert/strict';
import { join } from 'node:path';
import type { QaReply } from '@naranhi/core/lib/contract/qa';
import { groupBy } from '@naranhi/server/utils/maps';
import { createBaseline } from './bigramBaseline';
import { citesRightPage, readQuestions, withPolicies, type LabelledQuestion } from './questions';

const CORPUS_TARGET = { right: 0.85, wronglyRefused: 0.05, refused: 0.75 };
const OTHER_POLICIES_TARGET = { right: 0.8, wronglyRefused: 0.05, refused: 0.7 };

interface Outcome extends LabelledQuestion {
  set: string;
  reply: QaReply;
  baselineIsRight?: boolean;
}

export async function check(dataDir: string): Promise<void> {
  const sets = [
    { set: 'corpus', file: join(dataDir, 'questions.jsonl'), target: CORPUS_TARGET },
    ...['studied', 'held-out'].map((set) => ({
      set,
      file: new URL(`questions/${set}.jsonl`, import.meta.url),
      target: OTHER_POLICIES_TARGET,
    })),
  ];

  const outcomes: Outcome[] = [];
  await withPolicies(dataDir, {}, async (ask) => {
    for (const { set, file } of sets) {
      for (const question of await readQuestions(file)) {
        const reply = await ask(question);
        assert.ok(reply, `${question.id}: the call failed`);
        assert.ok(reply.citations.length <= 3, `${question.id}: too many citations`);
        outcomes.push({ ...question, set, reply });
      }
    }
  });

  for (const [document, asked] of groupBy(outcomes, (outcome) => outcome.document)) {
    const findPages = await createBaseline(join(dataDir, 'policies', document));
    for (const outcome of asked) {
      outcome.baselineIsRight = findPages(outcome.question).some((page) =>
        outcome.pages.includes(page),
      );
    }
  }

  const figures = sets.map(({ set, target }) => ({
    set,
    target,
    ...report(
      set,
      outcomes.filter((outcome) => outcome.set === set),
    ),
  }));
  for (const { set, target, right, wronglyRefused, refused } of figures) {
    assert.ok(right >= target.right, `${set}: too few right pages`);
    assert.ok(wronglyRefused <= target.wronglyRefused, `${set}: too many wrong refusals`);
    assert.ok(refused >= target.refused, `${set}: too few unanswerable questions refused`);
  }
}

function report(set: string, outcomes: Outcome[]) {
  const answerable = outcomes.filter(({ pages }) => pages.length > 0);
  const unanswerable = outcomes.filter(({ pages }) => pages.length === 0);
  const isRight = (outcome: Outcome) => citesRightPage(outcome, outcome.reply.citations);
  const isRefused = ({ reply }: Outcome) => !reply.found;

  console.log(`\n${set} questions`);
  const right = print('right page cited', answerable, isRight);
  for (const [kind, asked] of groupBy(answerable, (outcome) => outcome.kind))
    print(`  ${kind}`, asked, isRight);
  print('  cited first', answerable, (outcome) =>
    citesRightPage(outcome, outcome.reply.citations.slice(0, 1)),
  );
  print('bigram baseline', answerable, (outcome) => outcome.baselineIsRight);
  return {
    right,
    wronglyRefused: print('wrongly refused', answerable, isRefused),
    refused: print('unanswerable refused', unanswerable, isRefused),
  };
}

/** Prints and returns the share of the outcomes that count. */
function print(label: string, outcomes: Outcome[], counts: (outcome: Outcome) => unknown) {
  const count = outcomes.filter(counts).length;
  const share = count / outcomes.length;
  console.log(
    `  ${label.padEnd(22)} ${`${count}/${outcomes.length}`.padStart(7)}  ${(share * 100).toFixed(1)}%`,
  );
  return share;
}
