import {
  addAll,
  copySet,
  emptySet,
  isEmpty,
  keepOnly,
  keepWhere,
  removeAll,
  type Bitset,
} from '../../utils/bitset';
import { fold } from '../../utils/text';
import { findKnownInsurer } from '../insurers';
import { COVERAGE_NAMES, COVERAGE_TYPES, isCategory } from '../taxonomy';
import type { SearchIndex } from './searchIndex';
import { splitQueryWords } from './searchText';
import type { IndexedInsurer } from './textIndex';
import { spellingsOf, wordPattern } from './wordPattern';

const COVERAGES = COVERAGE_TYPES.map((type) => {
  const { ko, en, short, words } = COVERAGE_NAMES[type];
  return {
    type,
    words: new Set([ko, en, ...Object.values(short ?? {}), ...words].map(fold)),
    // Part of a category's name says too little: 운전 must not find all of 사고·운전.
    nameLines: isCategory(type) ? '' : `${ko}\n${en}`.toLowerCase(),
  };
});

/** Coverage words that can end a compound, such as 암보험. The longest comes first. */
const PRODUCT_LINE_WORDS = COVERAGES.flatMap(({ words }) => [...words])
  .filter((word) => word.endsWith('보험'))
  .sort((a, b) => b.length - a.length);

/** Our own English names match from the start of a word only, or "ci" would find "accidental". */
function isInNames(pattern: RegExp, nameLines: string): boolean {
  const at = nameLines.search(pattern);
  return at === 0 || (at > 0 && !/^[a-z]{2}/.test(nameLines.slice(at - 1)));
}

/** Those of `among` whose name, code or coverages hold the word. */
function matchProducts(index: SearchIndex, word: string, among: Bitset): Bitset {
  const found = emptySet(index.entries.length);
  for (const spelling of spellingsOf(word)) {
    const pattern = wordPattern(spelling);
    for (const { type, words, nameLines } of COVERAGES) {
      if (!words.has(spelling) && !isInNames(pattern, nameLines)) continue;
      addAll(found, index.byCoverage.get(type));
    }

    addAll(found, index.text.byNameToken.get(spelling));

    const candidates = removeAll(copySet(among), found);
    for (const character of spelling) keepOnly(candidates, index.text.byCharacter.get(character));
    if (spelling.length > 1) {
      keepWhere(candidates, (position) => pattern.test(index.text.texts[position]!));
    }
    addAll(found, candidates);
  }
  return keepOnly(found, among);
}

function findInsurers(index: SearchIndex, word: string): IndexedInsurer[] {
  const pattern = wordPattern(word);
  // Resolves a legal name, such as 삼성화재해상보험.
  const knownName = findKnownInsurer(word)?.name.toLowerCase();
  return index.text.insurers.filter(
    ({ names, displayNames }) =>
      isInNames(pattern, displayNames) ||
      // An alias matches by prefix only, so that 디비 does not match 케이디비.
      names.some((name) => name === knownName || name.search(pattern) === 0),
  );
}

/** Splits `word` after an insurer's name, as in 삼성암보험. */
function matchInsurerPrefix(index: SearchIndex, word: string): Bitset {
  const matches = emptySet(index.entries.length);
  for (const { names, products } of index.text.insurers) {
    for (const name of names) {
      if (word.length <= name.length || !word.startsWith(name)) continue;
      addAll(matches, matchProducts(index, word.slice(name.length), products));
    }
  }
  return matches;
}

function matchWord(index: SearchIndex, word: string, candidates: Bitset): Bitset {
  const matches = matchProducts(index, word, candidates);
  const insurers = findInsurers(index, word);
  for (const insurer of insurers) addAll(matches, insurer.products);
  // 삼성화재 is one insurer's name, and must not split after 삼성.
  if (insurers.length === 0) addAll(matches, matchInsurerPrefix(index, word));
  return keepOnly(matches, candidates);
}

/** Splits a compound that no product contains: 어린이암보험 becomes 어린이 and 암보험. */
function splitUnmatchedCompound(index: SearchIndex, word: string): string[] {
  const suffix = PRODUCT_LINE_WORDS.find((lineWord) => word.endsWith(lineWord));
  if (!suffix || suffix === word || !isEmpty(matchWord(index, word, index.all))) return [word];
  return [word.slice(0, -suffix.length), suffix];
}

/** The products that match every word of the query. */
export function matchQuery(index: SearchIndex, query: string): Bitset {
  return splitQueryWords(query)
    .flatMap((word) => splitUnmatchedCompound(index, word))
    .reduce((candidates, word) => matchWord(index, word, candidates), index.all);
}
