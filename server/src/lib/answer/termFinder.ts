/** Gives the positions of the texts that hold a term. */
export type TermFinder = (term: string) => number[];

/** Searches squeezed texts as one string, which the engine scans far faster than each apart. */
export function createTermFinder(texts: string[]): TermFinder {
  const whole = texts.join('\n');
  let offset = 0;
  const ends = texts.map((text) => (offset += text.length + 1));

  return (term) => {
    const positions: number[] = [];
    let position = 0;
    for (let at = whole.indexOf(term); at >= 0; at = whole.indexOf(term, ends[position])) {
      while (at >= (ends[position] ?? Infinity)) position++;
      positions.push(position);
    }
    return positions;
  };
}

/** For the lexicon's terms alone, which are finite and nobody's question. */
export function remembering(find: TermFinder): TermFinder {
  const known = new Map<string, number[]>();
  return (term) => {
    const positions = known.get(term) ?? find(term);
    known.set(term, positions);
    return positions;
  };
}
