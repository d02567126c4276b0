import type { Gender, Period } from '@naranhi/core/lib/catalog';
import {
  mainContractText,
  readBasisLine,
  readCycles,
  readQuotedAges,
  type Cycle,
} from './basisLine';
import { readEntryAges, type EntryAges } from './entryAges';
import { splitNote, type NoteSections } from './noteSections';
import { readOfferedPeriods, readRenewalTerms, yearsOf } from './offeredPeriods';
import { sole } from './prose';

/** What the life association's 특이사항 says of a product and of the premium beside it. */
export interface NoteFacts extends EntryAges {
  offeredPayments: Period[];
  /** How often it renews, if it is renewable. */
  renewalYears: number | null;
  /** The premium's basis in the note's words, compacted. */
  basisText: string;
  quotedAges: Record<Gender, number | null>;
  cycle: Cycle | null;
  term: Period | null;
  payment: Period | null;
  sumInsuredKrw: number | null;
}

function onlyCycle(sections: NoteSections, offeredPayments: Period[]): Cycle | null {
  if (sole(offeredPayments)?.kind === 'single') return 'single';
  return /개월납|[분반]기납/.test(sections.cycle) ? null : sole(readCycles(sections.cycle));
}

/** The offered term that a basis names without 만기: the 90세 of `40세, 90세, 20년납`. */
function bareTerm(offered: Period[], text: string, ages: NoteFacts['quotedAges']): Period | null {
  const named = new Set(text.match(/(?<!\d)\d{1,3}(?=세(?:,|$))/gm)?.map(Number));
  for (const age of Object.values(ages)) named.delete(age ?? NaN);
  return sole(offered.filter((term) => term.kind === 'toAge' && named.has(term.value)));
}

/** A contract renews for its first term again, unless the note gives renewals another. */
function readRenewalYears(sections: NoteSections, term: Period | null): number | null {
  const [firstTerm] = yearsOf([term]);
  const renewalTerms = yearsOf(readRenewalTerms(sections.term));
  // Shorter renewal terms only fill the years up to the last age covered.
  const longest = renewalTerms.at(-1);
  if (firstTerm === undefined || longest === undefined) return firstTerm ?? longest ?? null;
  // A range such as 1~29년만기 is read as its two bounds, and includes a first term of 20.
  return renewalTerms.some((years) => years <= firstTerm) ? Math.min(firstTerm, longest) : longest;
}

export function readNote(note: string, productName: string): NoteFacts {
  const sections = splitNote(note);
  const entryAges = readEntryAges(sections.entryAge, productName);
  const offeredPayments = readOfferedPeriods(sections.payment, 'payment', productName);

  // The price index often has another age or term, so it never fills gaps in the premium's basis.
  const basisText = mainContractText(sections.premiumBasis || sections.indexBasis);
  const basis = readBasisLine(basisText);
  const quotedAges = readQuotedAges(basisText, entryAges.maxAge);
  const offeredTerms = readOfferedPeriods(sections.term, 'term', productName);
  const term = basis.term ?? sole(offeredTerms) ?? bareTerm(offeredTerms, basisText, quotedAges);

  return {
    ...entryAges,
    offeredPayments,
    renewalYears: readRenewalYears(sections, term),
    basisText,
    quotedAges,
    cycle: basis.cycles.length > 0 ? sole(basis.cycles) : onlyCycle(sections, offeredPayments),
    term,
    payment: basis.payment ?? sole(offeredPayments),
    sumInsuredKrw: basis.sumInsuredKrw,
  };
}
