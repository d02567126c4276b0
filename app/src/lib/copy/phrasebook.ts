import type { Language } from '@naranhi/core/lib/language';
import { common } from './common';
import { compare } from './compare';
import { coverage } from './coverage';
import { glossary } from './glossary';
import { onboarding } from './onboarding';
import { policy } from './policy';
import { price } from './price';
import { product } from './product';
import { questions } from './questions';
import { reminders } from './reminders';
import { results } from './results';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { terms } from './terms';
import { wizard } from './wizard';

const FEATURES = {
  common,
  compare,
  coverage,
  glossary,
  onboarding,
  policy,
  price,
  product,
  questions,
  reminders,
  results,
  saved,
  search,
  settings,
  terms,
  wizard,
};

export type Phrasebook<L extends Language> = {
  [Feature in keyof typeof FEATURES]: (typeof FEATURES)[Feature][L];
};

/** All of the app's copy in one language, keyed by feature. */
export function phrasebook<L extends Language>(language: L): Phrasebook<L> {
  const entries = Object.entries(FEATURES).map(([feature, copy]) => [feature, copy[language]]);
  return Object.fromEntries(entries) as Phrasebook<L>;
}
