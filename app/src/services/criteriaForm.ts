import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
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
import { useServices } from './context';
import { useCriteria } from './criteria';
import { useProfile } from './profile';

interface CriteriaDraft {
  form: UseFormReturn<CriteriaForm>;
  /** What the fields say now. */
  draft: Criteria;
  invalid: (keyof CriteriaForm)[];
  /** The age is the profile's 보험나이, and is labelled so. */
  isInsuranceAge: boolean;
  /** Makes the fields the shared criteria. Leaving the screen does so too. */
  share(): void;
}

/** A form over the shared criteria, which follows them when another screen changes them. */
export function useCriteriaForm(): CriteriaDraft {
  const criteria = useCriteria();
  const values = useMemo(() => toForm(criteria), [criteria]);
  const form = useForm({ values, resolver: zodResolver(criteriaFormSchema), mode: 'onChange' });
  const typed = useWatch({ control: form.control }) as CriteriaForm;
  const draft = readForm(typed);
  const ownAge = ageOf(useProfile(), new Date());

  // The form rechecks only the field that changed, yet typing a name can excuse a missing age.
  const invalid = invalidFields(typed);
  const valid = invalid.length === 0;
  useEffect(() => {
    if (valid) form.clearErrors();
  }, [valid, form]);

  const navigation = useNavigation();
  const { change } = useServices().criteria;
  const share = useCallback(() => change(readForm(form.getValues())), [change, form]);
  useEffect(() => navigation.addListener('blur', share), [navigation, share]);
  useEffect(() => navigation.addListener('beforeRemove', share), [navigation, share]);

  return {
    share,
    form,
    draft,
    invalid,
    isInsuranceAge: ownAge?.kind === 'insurance' && ownAge.years === draft.age,
  };
}
