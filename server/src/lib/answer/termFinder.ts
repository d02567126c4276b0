import { firstPosition } from '@naranhi/core/utils/binarySearch';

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

/** Without spaces, two letters often meet by chance: 사유가 발생 holds 가발. */
function standsIn(text: string, term: string): boolean {
  return text.includes(term.toUpperCase()) || ` ${text}`.includes(` ${[...term].join(' ')}`);
}

export function remembering<Item>(find: TermFinder<Item>): TermFinder<Item> {
  const known = new Map<string, Item[]>();
  return (term) => {
    const found = known.get(term) ?? find(term);
    known.set(term, found);
    return found;
  };
}
