import { squeeze } from '../words';

/*
 * The lexicon's notation. A list is separated by commas or line breaks. In a cue, `a/b + c/d`
 * needs one word of each group, and `바꾸-` stands for every form of that verb. Spaces and case
 * never matter.
 */

interface TopicText {
  name: string;
  /** Matches the clause's heading, written without spaces or punctuation. */
  heading: RegExp;
  /** What a policy calls it. These are cues too. */
  terms: string;
  /** How people ask about it. */
  cues: string;
  /** Cues that often mean something else, and count for less. */
  hints?: string;
  /** Words that only suggest it. `guessTopics` adds them up when no cue matches. */
  keywords?: string;
  /** Words of the sentence that answers. */
  phrases: string;
  /** Words of a sentence that states the effect on the user. It is quoted beside the rule. */
  consequences?: string;
}

/** A matter that the regulator's standard terms give a clause of its own. */
export interface Topic {
  name: string;
  heading: RegExp;
  terms: string[];
  cues: string[];
  hints: string[];
  keywords: string[];
  phrases: string[];
  consequences: string[];
}

/**
 * - `cause`: a disease or accident. A policy answers if it names it or has a cover that takes it in.
 * - `cost`: a treatment, thing or expense. The same holds, even where its cause is covered.
 * - `benefit`: a word as common as 수술 or 입원, which counts only where a benefit is granted.
 * - `outcome`: death or disability, which a policy covers without naming each cause.
 * - `insured`: an animal. A policy that never mentions it has no answer, whatever else is asked.
 * - `circumstance`: where or how it happened. A policy need not mention it, but may exclude it.
 * - `wording`: only the policy's word for an everyday one.
 * - `outside`: asked of insurers, and rarely in a policy.
 */
type Role =
  'cause' | 'cost' | 'benefit' | 'outcome' | 'insured' | 'circumstance' | 'wording' | 'outside';

/** A disease, treatment, accident or thing. */
export interface Subject {
  /** What a policy calls it. */
  terms: string[];
  cues: string[];
  /** Wider or neighbouring terms, under which a policy may deal with it. */
  related: string[];
  /** Kinds of cover that take it in without naming it. */
  covers: string[];
  role: Role;
}

export function isLoss({ role }: Subject): boolean {
  return role === 'cause' || role === 'cost';
}

export function list(text: string): string[] {
  return text
    .split(/[,\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function defineTopic({
  name,
  heading,
  terms,
  cues,
  hints = '',
  keywords = '',
  phrases,
  consequences = '',
}: TopicText): Topic {
  return {
    name,
    heading,
    terms: list(terms).map(squeeze),
    cues: list(`${terms}, ${cues}`),
    hints: list(hints),
    keywords: list(keywords),
    phrases: list(phrases).map(squeeze),
    consequences: list(consequences).map(squeeze),
  };
}

/** Reads one subject a line: `policy terms | everyday words | related terms`. */
export function subjects(role: Role, covers: string, table: string): Subject[] {
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const [terms = [], everyday = [], related = []] = line.split('|').map(list);
      return {
        terms: terms.map(squeeze),
        cues: [...terms, ...everyday],
        related: related.map(squeeze),
        covers: list(covers).map(squeeze),
        role,
      };
    });
}
