import { compact, withoutRemarks } from './prose';

const MAX_LABEL_LENGTH = 120;
/** Contracts that a newcomer cannot take out: renewals, re-entries, conversions, riders alone. */
const LATER_CONTRACT = /갱신계약|갱신시|갱신후|재가입(?!형)|적립형|전환형계약|특약(?!에|별)/;
const FIRST_CONTRACT = /최초|(?<!갱)신계약|보장형계약|주계약[-:]/;
const VARIANT = /\d[종형]|[가-힣]{1,12}?형/g;

/** One of several values under a heading, such as the ages for 간편심사형. */
interface Statement {
  match: RegExpExecArray;
  /** The words before it and the brackets after it. */
  label: string;
  laterContract: boolean;
}

/** Finds each match of a global pattern in a section, with the words that say whom it is for. */
export function findStatements(section: string, pattern: RegExp): Statement[] {
  const text = withoutRemarks(section);
  const matches = [...text.matchAll(pattern)];
  let position = 0;
  let governing = { variant: '', later: false };

  return matches.map((match, index) => {
    const end = match.index + match[0].length;
    const next = matches[index + 1];
    const gap = text.slice(end, next?.index);
    const bracket = /^\([^()\n]{1,80}\)/.exec(gap)?.[0] ?? '';
    const after = next && bracket === gap ? '' : bracket;
    const before = text.slice(position, match.index).slice(-MAX_LABEL_LENGTH);
    position = end + after.length;

    const variant = before.match(VARIANT) ? before : governing.variant;
    const later = !FIRST_CONTRACT.test(before) && (governing.later || LATER_CONTRACT.test(before));
    // Words before a value also govern the values that follow, unless they stand in an aside.
    if (before.lastIndexOf('(') <= before.lastIndexOf(')') || before.endsWith('(')) {
      governing = { variant, later };
    }
    const laterContract =
      !FIRST_CONTRACT.test(after) && (later || (index > 0 && LATER_CONTRACT.test(after)));
    return { match, label: `${variant} ${after}`, laterContract };
  });
}

/** Gives each kind of underwriting one spelling, so that a name and a note can be compared. */
function unify(text: string): string {
  return text
    .replace(/간편(?:심사|가입|고지)?형?/g, ' 간편형 ')
    .replace(/일반(?:(?:심사|가입|고지)형?|형)/g, ' 일반형 ');
}

/** Variants of which a product can be only one. */
const EXCLUSIVE = [/(?:간편|일반)형/, /\d종(?!신)/, /\d형/];

function fit(label: string, name: string): number {
  const variants = new Set(unify(label).match(VARIANT));
  let score = 0;
  for (const variant of variants) {
    // 비갱신형 contains 갱신형, and 미보증형 contains 보증형.
    const named = name.replaceAll(`비${variant}`, '').replaceAll(`미${variant}`, '');
    if (named.includes(variant)) score += 1;
  }
  const contradicts = EXCLUSIVE.some((kind) => {
    const offered = [...variants].filter((variant) => kind.test(variant));
    return kind.test(name) && offered.length > 0 && !offered.some((one) => name.includes(one));
  });
  return contradicts ? -1 : score;
}

/** The statements on a new contract of the variant in a product's name; all, if it names none. */
export function forNewContract(statements: Statement[], productName: string): Statement[] {
  // "(간편가입)" in the middle of a name means that it is sold both with and without.
  const name = unify(compact(productName).replace(/\(간편[가-힣]{0,3}\)(?=.*보험)/, ''));
  const scored = statements
    .filter(({ laterContract }) => !laterContract)
    .map((statement) => ({ statement, score: fit(statement.label, name) }));
  const closest = scored.reduce((highest, { score }) => Math.max(highest, score), -1);
  return scored.filter(({ score }) => score === closest).map(({ statement }) => statement);
}
