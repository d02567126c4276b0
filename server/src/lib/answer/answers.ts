import { NOT_FOUND_ANSWER, type Answer } from '@naranhi/core/lib/contract/qa';
import type { Language } from '@naranhi/core/lib/language';
import type { PolicyIndex } from './document/policyIndex';
import { isLoss } from './lexicon/notation';
import type { Reading } from './question/reading';
import { findHighlights } from './quoting/highlights';
import { quote, UNQUOTED_PROVISO, type Quotation } from './quoting/quotation';
import { rank } from './retrieval/ranking';
import { choose } from './retrieval/selection';
import { dealsWith } from './retrieval/support';

const MAX_SENTENCES = 3;

export const NOT_FOUND: Answer = {
  answer: NOT_FOUND_ANSWER,
  citations: [],
  found: false,
  generated: false,
  declined: false,
  highlights: [],
};

const NO_ADVICE: Record<Language, string> = {
  ko: '가입하거나 유지할지, 어느 상품이 나은지는 말씀드리지 않아요. 보장 내용이나 보험금을 주지 않는 경우처럼 약관에 적힌 내용을 물어보세요.',
  en: "We don't say whether to buy or keep a product, or which one to choose. Ask what the policy says, such as what it covers or excludes.",
};

export interface Finding extends Quotation {
  isQuoted: boolean;
  /** The rider that it depends on, or the table that it is a row of. */
  label: string;
}

export function declineAdvice(language: Language): Answer {
  return { ...NOT_FOUND, answer: NO_ADVICE[language], declined: true };
}

/** What the policy says to a question, best first. Empty if it says nothing. */
export function lookUp(index: PolicyIndex, reading: Reading): Finding[] {
  if (!dealsWith(index, reading)) return [];
  const sought = [
    ...reading.subjects.flatMap(({ terms, related }) => [...terms, ...related]),
    ...[...reading.topics, ...reading.hints].flatMap(({ terms, phrases }) => [
      ...terms,
      ...phrases,
    ]),
    ...reading.unexplained,
  ];
  return choose(index, reading, rank(index, reading)).map(({ entry, isQuoted }) => {
    const { part, kind, heading } = entry.clause;
    const names = [part.isRider ? part.name : [], kind === 'appendix' ? heading : []].flat();
    return { ...quote(entry, sought), isQuoted, label: names.join(' ') };
  });
}

export function answerWithQuotations(findings: Finding[], { subjects }: Reading): Answer {
  if (findings.length === 0) return NOT_FOUND;
  const quoted = findings.filter(({ isQuoted }) => isQuoted);

  let spareSentences = MAX_SENTENCES - quoted.length;
  const paragraphs = quoted.map(({ statement, proviso }) => {
    if (!proviso) return statement;
    const gap = statement.includes('\n') ? '\n' : ' ';
    return statement + gap + (spareSentences-- > 0 ? proviso : UNQUOTED_PROVISO);
  });
  const labelled = quoted.map(({ label, citation }, at) =>
    label === (quoted[at - 1]?.label ?? '')
      ? paragraphs[at]
      : `[${label || citation.part}]\n${paragraphs[at]}`,
  );
  const losses = subjects.filter(isLoss).flatMap(({ terms }) => terms);

  return {
    answer: labelled.join('\n\n'),
    citations: findings.map(({ citation }) => citation),
    found: true,
    generated: false,
    declined: false,
    highlights: findHighlights(paragraphs, losses),
  };
}
