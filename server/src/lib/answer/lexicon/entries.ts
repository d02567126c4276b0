/**
 * The lexicon's notation. A list is separated by commas or line breaks. In a cue, `a/b + c/d`
 * needs one word of each group, and `바꾸-` stands for every form of that verb. Spaces and case
 * never matter.
 */

/** A matter that the regulator's standard terms give a clause of its own. */
export interface Topic {
  name: string;
  /** Matches the clause's heading, written without spaces or punctuation. */
  heading: RegExp;
  /** What a policy calls it. These are cues too. */
  terms: string;
  /** How people ask about it. */
  cues: string;
  /** Cues that often mean something else, and count for less. */
  hints?: string;
  /** Words of the sentence that answers. */
  phrases: string;
}

/** A disease, treatment, accident or thing. */
export interface Subject {
  /** What a policy calls it. */
  terms: string[];
  cues: string[];
  /** Wider or neighbouring terms, under which a policy may deal with it. */
  related: string[];
  /** Kinds of cover that take it in without naming it. */
  covers: string[];
  /** A `setting` only says where or to whom it happened, so a policy need not mention it. */
  role: 'loss' | 'setting' | 'outside';
}

export function list(text: string): string[] {
  return text
    .split(/[,\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Reads one subject a line: `policy terms | everyday words | related terms`. */
export function subjects(role: Subject['role'], covers: string, table: string): Subject[] {
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const [terms = [], everyday = [], related = []] = line.split('|').map(list);
      return { terms, cues: [...terms, ...everyday], related, covers: list(covers), role };
    });
}
