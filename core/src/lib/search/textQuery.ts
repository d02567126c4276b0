import { addAll, emptySet, has, keepOnly, keepWhere, type Bitset } from '../../utils/bitset';
import { fold } from '../../utils/text';
import { COVERAGE_NAMES, COVERAGE_TYPES, isCategory, typesSatisfying } from '../taxonomy';
import type { SearchIndex } from './searchIndex';
import { spellingsOf, splitWords, wordPattern } from './wordPattern';

const COVERAGES = COVERAGE_TYPES.map((type) => {
  const { ko, en, short, words } = COVERAGE_NAMES[type];
  return {
    types: typesSatisfying(type),
    words: new Set([ko, en, ...Object.values(short ?? {}), ...words].map(fold)),
    // Part of a category's name says too little: 운전 must not find all of 사고·운전.
    nameLines: isCategory(type) ? '' : `${ko}\n${en}`.toLowerCase(),
  };
});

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
    for (const { types, words, nameLines } of COVERAGES) {
      if (!words.has(spelling) && !isInNames(pattern, nameLines)) continue;
      for (const type of types) addAll(found, index.byCoverage.get(type));
    }

    const candidates = among.slice();
    for (const character of spelling) keepOnly(candidates, index.text.byCharacter.get(character));
    if (spelling.length > 1) {
      keepWhere(candidates, (at) => !has(found, at) && pattern.test(index.entries[at]!.text));
    }
    addAll(found, candidates);
  }
  return keepOnly(found, among);
}

function matchWord(index: SearchIndex, word: string, among: Bitset): Bitset {
  const found = matchProducts(index, word, among);
  const pattern = wordPattern(word);
  // An alias matches by prefix only, so that 디비 does not match 케이디비.
  const matchedInsurers = index.text.insurers.filter(
    ({ names, displayNames }) =>
      isInNames(pattern, displayNames) || names.some((name) => name.search(pattern) === 0),
  );
  for (const insurer of matchedInsurers) addAll(found, insurer.products);

  // 삼성암보험 splits after the insurer, but 삼성화재 is one name.
  for (const { names, products } of matchedInsurers.length === 0 ? index.text.insurers : []) {
    for (const name of names) {
      if (word.length <= name.length || !word.startsWith(name)) continue;
      addAll(found, matchProducts(index, word.slice(name.length), products));
    }
  }
  return keepOnly(found, among);
}

/** The products that match every word of the query. */
export function matchQuery(index: SearchIndex, query: string): Bitset {
  return splitWords(query).reduce((among, word) => matchWord(index, word, among), index.all);
}
