import { firstPosition } from '@naranhi/core/utils/binarySearch';
import { isParticleOrNothing } from '../../../utils/korean';
import { getOrAdd } from '../../../utils/maps';
import { splitWords } from '../words';

/** Gives the items whose key holds a term, which must not be empty, in order. */
export type TermFinder<Item> = (term: string) => Item[];

const LATIN_WORD = /^[a-z]+$/;

/** Searches the keys as one string, which the engine scans far faster than each apart. */
export function createTermFinder<Item extends { key: string }>(
  items: Item[],
  getText: (item: Item) => string,
): TermFinder<Item> {
  const whole = items.map(({ key }) => key).join('\n');
  let length = 0;
  const ends = items.map(({ key }) => (length += key.length + 1));

  return (term) => {
    const needsBoundary = term.length <= 2 || LATIN_WORD.test(term);
    const found: Item[] = [];
    for (let offset = whole.indexOf(term); offset >= 0;) {
      const position = firstPosition(ends.length, (candidate) => (ends[candidate] ?? 0) > offset);
      const item = items[position];
      if (item && (!needsBoundary || containsWord(getText(item), term))) found.push(item);
      offset = whole.indexOf(term, ends[position]);
    }
    return found;
  };
}

/** Rejects accidental substrings: 암 in 암벽, 가발 in 사유가 발생, and "car" in "care". */
function containsWord(text: string, term: string): boolean {
  if (LATIN_WORD.test(term)) {
    const suffix = term.length <= 3 ? 's?\\b' : '';
    return new RegExp(`\\b${term}${suffix}`, 'i').test(text);
  }
  if (term.length === 1) {
    return splitWords(text).some((word) => word[0] === term && isParticleOrNothing(word.slice(1)));
  }
  return text.includes(term.toUpperCase()) || ` ${text}`.includes(` ${[...term].join(' ')}`);
}

export function remembering<Item>(find: TermFinder<Item>): TermFinder<Item> {
  const known = new Map<string, Item[]>();
  return (term) => getOrAdd(known, term, () => find(term));
}
