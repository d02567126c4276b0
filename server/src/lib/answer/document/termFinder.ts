import { firstPosition } from '@naranhi/core/utils/binarySearch';
import { isParticleOrNothing } from '../../../utils/korean';
import { getOrAdd } from '../../../utils/maps';
import { splitWords } from '../words';

/** Gives the items whose key holds a term, which must not be empty, in order. */
export type TermFinder<Item> = (term: string) => Item[];

/** Searches the keys as one string, which the engine scans far faster than each apart. */
export function createTermFinder<Item extends { key: string }>(
  items: Item[],
  textOf: (item: Item) => string,
): TermFinder<Item> {
  const whole = items.map(({ key }) => key).join('\n');
  let offset = 0;
  const ends = items.map(({ key }) => (offset += key.length + 1));

  return (term) => {
    const found: Item[] = [];
    for (let at = whole.indexOf(term); at >= 0;) {
      const position = firstPosition(ends.length, (candidate) => (ends[candidate] ?? 0) > at);
      const item = items[position];
      if (item && (term.length > 2 || standsIn(textOf(item), term))) found.push(item);
      at = whole.indexOf(term, ends[position]);
    }
    return found;
  };
}

/** One or two letters are often there by chance: 암 in 암벽, and 가발 in 사유가 발생. */
function standsIn(text: string, term: string): boolean {
  if (term.length === 1) {
    return splitWords(text).some((word) => word[0] === term && isParticleOrNothing(word.slice(1)));
  }
  return text.includes(term.toUpperCase()) || ` ${text}`.includes(` ${[...term].join(' ')}`);
}

export function remembering<Item>(find: TermFinder<Item>): TermFinder<Item> {
  const known = new Map<string, Item[]>();
  return (term) => getOrAdd(known, term, () => find(term));
}
