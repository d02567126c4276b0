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
  insurers: IndexedInsurer[];
  /** Each entry's `text`, by position, so that a scan does not load the entries. */
  texts: string[];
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
  return { byCharacter, insurers, texts: entries.map((entry) => entry.text) };
}
