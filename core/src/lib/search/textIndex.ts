import { getChoseong } from 'es-hangul';
import { addAll, groupPositions, type Bitset } from '../../utils/bitset';
import { findKnownInsurer, typedNames } from '../insurers';
import type { SearchEntry } from './entry';

export interface IndexedInsurer {
  /** Current, short and former names, in lower case. */
  names: string[];
  /** The current Korean and English names, one per line. */
  displayNames: string;
  products: Bitset;
}

export interface TextIndex {
  /** The products whose text holds a character. A syllable also counts as its first consonant. */
  byCharacter: ReadonlyMap<string, Bitset>;
  /** The products whose name has a frequent token. These matches need no scan of `texts`. */
  byNameToken: ReadonlyMap<string, Bitset>;
  insurers: IndexedInsurer[];
  /** Each entry's `text`, by position, so that a scan does not load the entries. */
  texts: string[];
}

const TOKEN = /[\p{L}\p{N}]+/gu;
/** A rarer token is cheap to scan for, and a bitset for each would use too much memory. */
const MIN_TOKEN_FREQUENCY = 0.005;

function groupByNameToken(entries: readonly SearchEntry[]): Map<string, Bitset> {
  const tokenLists = entries.map(({ text }) => text.split('\n', 1)[0]!.match(TOKEN) ?? []);
  const tokenCounts = new Map<string, number>();
  for (const tokens of tokenLists) {
    for (const token of tokens) tokenCounts.set(token, (tokenCounts.get(token) ?? 0) + 1);
  }
  const minCount = entries.length * MIN_TOKEN_FREQUENCY;
  return groupPositions(tokenLists, (tokens) =>
    tokens.filter((token) => tokenCounts.get(token)! >= minCount),
  );
}

export function buildTextIndex(entries: readonly SearchEntry[]): TextIndex {
  const byCharacter = groupPositions(entries, (entry) => entry.text);
  for (const [character, products] of [...byCharacter]) {
    if (!/[가-힣]/.test(character)) continue;
    const initial = getChoseong(character);
    byCharacter.set(initial, addAll(products.slice(), byCharacter.get(initial)));
  }

  const byInsurer = groupPositions(entries, (entry) => [entry.summary.insurerName]);
  const insurers = [...byInsurer].map(([name, products]) => {
    const displayNames = `${name}\n${findKnownInsurer(name)?.nameEn ?? ''}`.toLowerCase();
    return { names: typedNames(name), displayNames, products };
  });
  return {
    byCharacter,
    byNameToken: groupByNameToken(entries),
    insurers,
    texts: entries.map((entry) => entry.text),
  };
}
