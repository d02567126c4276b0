import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ageOf } from '../lib/age';
import { NO_CRITERIA, type Criteria } from '../lib/criteria';
import { useServices } from './context';
import { useProfile, type ProfileService } from './profile';
import type { Storage } from './storage';

export interface CriteriaService {
  /** A null age or gender follows the profile. */
  store: StoreApi<Criteria>;
  change(changes: Partial<Criteria>): void;
}

/** Criteria are held in memory only, and never write to the profile. */
export function createCriteria(storage: Storage, profile: ProfileService): CriteriaService {
  const store = createStore(() => NO_CRITERIA);
  storage.onWipe(() => store.setState(NO_CRITERIA));
  profile.store.subscribe(() => store.setState({ age: null, gender: null }));
  return { store, change: (changes) => store.setState(changes) };
}

export function useCriteria(): Criteria {
  const chosen = useStore(useServices().criteria.store);
  const profile = useProfile();
  const age = chosen.age ?? ageOf(profile, new Date())?.years ?? null;
  const gender = chosen.gender ?? profile.gender;
  return useMemo(() => ({ ...chosen, age, gender }), [chosen, age, gender]);
}
