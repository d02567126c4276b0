/** Gives the items whose key holds a term, in order. */
export type TermFinder<Item> = (term: string) => Item[];

/** Searches the keys as one string, which the engine scans far faster than each apart. */
export function createTermFinder<Item extends { key: string }>(items: Item[]): TermFinder<Item> {
  const whole = items.map(({ key }) => key).join('\n');
  let offset = 0;
  const stretches = items.map((item) => ({ item, end: (offset += item.key.length + 1) }));

  return (term) => {
    const found: Item[] = [];
    let at = whole.indexOf(term);
    for (const { item, end } of stretches) {
      if (at < 0) break;
      if (at >= end) continue;
      found.push(item);
      at = whole.indexOf(term, end);
    }
    return found;
  };
}

export function remembering<Item>(find: TermFinder<Item>): TermFinder<Item> {
  const known = new Map<string, Item[]>();
  return (term) => {
    const found = known.get(term) ?? find(term);
    known.set(term, found);
    return found;
  };
}
