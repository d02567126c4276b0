import { NOT_FOUND_ANSWER, type Answer } from '@naranhi/core/lib/contract/qa';
import type { Language } from '@naranhi/core/lib/language';
import type { Entry } from './document/entries';
import type { PolicyIndex } from './document/policyIndex';
import { isLoss } from './lexicon/notation';
import type { Reading } from './question/reading';
import { findHighlights } from './quoting/highlights';
import { quoteEntry, UNQUOTED_PROVISO, type Quotation } from './quoting/quotation';
import { buildQuery } from './retrieval/query';
import { rankEntries } from './retrieval/ranking';
import { selectEntries } from './retrieval/selection';
import { isAnswerable } from './retrieval/support';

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
  effect: Entry['effect'];
  /** The rider that it depends on, or the table that it is a row of. */
  label: string;
}

export function declineAdvice(language: Language): Answer {
  return { ...NOT_FOUND, answer: NO_ADVICE[language], declined: true };
}

/** Returns the passages that answer `reading`, best first, or none if the policy has no answer. */
export function findPassages(index: PolicyIndex, reading: Reading): Finding[] {
  const query = buildQuery(index, reading);
  if (!isAnswerable(index, query)) return [];
  const searchTerms = [
    ...query.subjects.flatMap(({ terms, related }) => [...terms, ...related]),
    ...[...query.topics, ...query.hints].flatMap(({ terms, phrases }) => [...terms, ...phrases]),
    ...query.unexplained,
    ...query.policyNouns,
  ];
  return selectEntries(index, query, rankEntries(index, query)).map(({ entry, isQuoted }) => {
    const { part, kind, heading } = entry.clause;
    const names = [part.isRider ? part.name : [], kind === 'appendix' ? heading : []].flat();
    return {
      ...quoteEntry(entry, searchTerms),
      isQuoted,
      effect: entry.effect,
      label: names.join(' '),
    };
  });
}

export function answerWithQuotations(findings: Finding[], { subjects }: Reading): Answer {
  if (findings.length === 0) return NOT_FOUND;
  const quoted = findings.filter(({ isQuoted }) => isQuoted);

  let remainingSentences = MAX_SENTENCES - quoted.length;
  const paragraphs = quoted.map((finding, index) => {
    const { statement, proviso } = finding;
    const text = removeRepeatedLead(finding, quoted[index - 1]);
    if (!proviso) return text;
    const separator = statement.includes('\n') ? '\n' : ' ';
    return text + separator + (remainingSentences-- > 0 ? proviso : UNQUOTED_PROVISO);
  });
  const labelled = quoted.map(({ label, citation }, index) =>
    label === (quoted[index - 1]?.label ?? '')
      ? paragraphs[index]
      : `[${label || citation.part}]\n${paragraphs[index]}`,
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

/** Two consecutive items of one list need its lead-in once. */
function removeRepeatedLead({ statement, label }: Finding, previous: Finding | undefined): string {
  const [lead, ...items] = statement.split('\n');
  const isRepeated = previous?.label === label && previous.statement.startsWith(`${lead}\n`);
  return isRepeated && items.length > 0 ? items.join('\n') : statement;
}
