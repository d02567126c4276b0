import { MAX_AGE } from '@naranhi/core/lib/catalog';
import { MAX_BUDGET_KRW, MAX_QUERY_LENGTH } from '@naranhi/core/lib/contract/products';
import { cleanLine, countCharacters } from '@naranhi/core/utils/text';
import { z } from 'zod';
import { groupDigits, parseWholeNumber } from '../utils/wholeNumber';
import { activeFilters, type Criteria } from './criteria';

/** The criteria while they are being typed. Text is cleaned when read, never in its field. */
export interface CriteriaForm extends Omit<Criteria, 'age' | 'maxPremiumKrw'> {
  age: string;
  maxPremiumKrw: string;
}

export function toForm(criteria: Criteria): CriteriaForm {
  const { age, maxPremiumKrw } = criteria;
  return {
    ...criteria,
    age: String(age ?? ''),
    maxPremiumKrw: maxPremiumKrw === null ? '' : groupDigits(maxPremiumKrw),
  };
}

export function readBudget(text: string): number | null {
  return parseWholeNumber(text.replaceAll(',', ''), 1, MAX_BUDGET_KRW);
}

/** A number that cannot be read becomes null. `invalidFields` says which. */
export function readForm(form: CriteriaForm): Criteria {
  return {
    ...form,
    age: parseWholeNumber(form.age, 0, MAX_AGE),
    maxPremiumKrw: readBudget(form.maxPremiumKrw),
    query: cleanLine(form.query),
  };
}

/** A name with no person and no other filter looks up a policy that one already owns. */
export function isLookup(criteria: Criteria): boolean {
  const { query, includeDiscontinued, includeUndisclosed, ...others } = activeFilters(criteria);
  const noPerson = criteria.age === null || criteria.gender === null;
  return noPerson && query !== undefined && Object.keys(others).length === 0;
}

export function invalidFields(form: CriteriaForm): (keyof CriteriaForm)[] {
  const criteria = readForm(form);
  const needsPerson = !isLookup(criteria);
  const invalid = {
    age: criteria.age === null && (needsPerson || form.age.trim() !== ''),
    gender: criteria.gender === null && needsPerson,
    query: countCharacters(criteria.query) > MAX_QUERY_LENGTH,
    maxPremiumKrw: criteria.maxPremiumKrw === null && form.maxPremiumKrw.trim() !== '',
  };
  return (Object.keys(invalid) as (keyof typeof invalid)[]).filter((field) => invalid[field]);
}

export const criteriaFormSchema = z.custom<CriteriaForm>().superRefine((form, context) => {
  for (const field of invalidFields(form)) context.addIssue({ code: 'custom', path: [field] });
});
