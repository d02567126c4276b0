import type { Language } from '@naranhi/core/lib/language';
import { isCategory } from '@naranhi/core/lib/taxonomy';
import { chosenCategories, NO_FILTERS, type Criteria, type Filters } from '../../lib/criteria';
import { filterChips } from '../../lib/criteriaChips';
import { formatPerson } from '../../lib/format';
import { translator } from '../../lib/i18n';

export const STEPS = [
  'age',
  'gender',
  'worry',
  'specifics',
  'renewal',
  'payment',
  'budget',
  'insurers',
] as const;
export type Step = (typeof STEPS)[number];
type OptionalStep = Exclude<Step, 'age' | 'gender'>;

const FILTER_OF = {
  worry: 'coverageTypes',
  specifics: 'coverageTypes',
  renewal: 'renewalType',
  payment: 'paymentPeriodYears',
  budget: 'maxPremiumKrw',
  insurers: 'insurerIds',
} satisfies Record<OptionalStep, keyof Filters>;

export function isOptional(step: Step): step is OptionalStep {
  return step in FILTER_OF;
}

/** The answers alone: a filter that the wizard never asked about must not narrow its results. */
export function onlyAnswers(criteria: Criteria): Criteria {
  const answers = Object.values(FILTER_OF).map((field) => [field, criteria[field]]);
  return { ...criteria, ...NO_FILTERS, ...Object.fromEntries(answers) };
}

/** Skipping a question takes back any answer it had. */
export function skipStep(criteria: Criteria, step: OptionalStep): Criteria {
  if (step === 'specifics') {
    return { ...criteria, coverageTypes: chosenCategories(criteria.coverageTypes) };
  }
  const field = FILTER_OF[step];
  return { ...criteria, [field]: NO_FILTERS[field] };
}

function answerTo(step: OptionalStep, criteria: Criteria): Partial<Filters> {
  const types = criteria.coverageTypes;
  if (step === 'worry') return { coverageTypes: chosenCategories(types) };
  if (step === 'specifics') return { coverageTypes: types.filter((type) => !isCategory(type)) };
  return { [FILTER_OF[step]]: criteria[FILTER_OF[step]] };
}

/** A step's answer in a few words. Empty when it was skipped. */
export function describeAnswer(step: Step, criteria: Criteria, language: Language): string {
  if (!isOptional(step)) return formatPerson({ [step]: criteria[step] }, language);
  const answer = { ...NO_FILTERS, ...answerTo(step, criteria) };
  const [first, ...rest] = filterChips(answer, language);
  if (!first) return '';
  if (rest.length === 0) return first.label;
  return `${first.label} ${translator(language)('terms.moreCoverages', { count: rest.length })}`;
}
