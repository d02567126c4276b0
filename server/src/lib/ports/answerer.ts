import type { Answer } from '@naranhi/core/lib/contract/qa';
import type { Language } from '@naranhi/core/lib/language';

export interface Question {
  policyVersion: string;
  text: string;
  language: Language;
}

export interface Answerer {
  /** A rejection is a failed call, which costs no question. `signal` aborts at the deadline. */
  answer(question: Question, signal: AbortSignal): Promise<Answer>;
}
