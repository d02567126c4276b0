import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { ageOf } from '../lib/age';
import type { Criteria } from '../lib/criteria';
import {
  criteriaFormSchema,
  invalidFields,
  readForm,
  toForm,
  type CriteriaForm,
} from '../lib/criteriaForm';
import { useCriteria } from './criteria';
import { useProfile } from './profile';

interface CriteriaDraft {
  form: UseFormReturn<CriteriaForm>;
  /** What the fields say now. */
  draft: Criteria;
  invalid: (keyof CriteriaForm)[];
  /** The age is the profile's 보험나이, and is labelled so. */
  isInsuranceAge: boolean;
}

/** A form over the shared criteria, which follows them when another screen changes them. */
export function useCriteriaForm(): CriteriaDraft {
  const criteria = useCriteria();
  const values = useMemo(() => toForm(criteria), [criteria]);
  const form = useForm({ values, resolver: zodResolver(criteriaFormSchema), mode: 'onChange' });
  const typed = useWatch({ control: form.control }) as CriteriaForm;
  const draft = readForm(typed);
  const ownAge = ageOf(useProfile(), new Date());
  return {
    form,
    draft,
    invalid: invalidFields(typed),
    isInsuranceAge: ownAge?.kind === 'insurance' && ownAge.years === draft.age,
  };
}
