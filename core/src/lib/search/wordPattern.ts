import { canBeChoseong, combineCharacter } from 'es-hangul';
import { escapeRegExp } from '../../utils/text';

/** What people type, and what product and benefit names say in its place. */
const OFFICIAL_TERMS: [everyday: string, official: string[]][] = [
  ['의료실비', ['실손']],
  ['실비', ['실손']],
  ['중풍', ['뇌졸중']],
  ['뇌졸증', ['뇌졸중']],
  ['뇌일혈', ['뇌출혈']],
  ['치과', ['치아']],
  ['이빨', ['치아']],
  ['아이보험', ['어린이', '자녀']],
  ['자녀', ['어린이']],
  ['노인', ['노후', '실버', '시니어']],
  ['유병자', ['간편', '유병력자']],
  ['간편심사', ['간편']],
  ['간편고지', ['간편']],
  ['간편가입', ['간편']],
  ['간편보험', ['간편']],
  ['무해지', ['미지급', '무해약', '환급금이없는']],
  ['저해지', ['일부지급', '저해약']],
  ['일배책', ['일상생활배상', '일상생활중배상']],
  ['후유장애', ['후유장해']],
  ['진단금', ['진단비', '진단자금', '진단보험금', '진단급여금']],
  ['insurance', ['보험']],
];

/** Spacing and brackets, which a word may run across. */
const GAP = '[ ()[\\]·_-]*';
/** Terms that 비 turns into their opposite. */
const NEGATABLE = /^(비?)(?:갱신|급여|흡연)/;

/** The word as typed, then with each everyday term in it made official. */
export function spellingsOf(word: string): string[] {
  const match = OFFICIAL_TERMS.find(([everyday]) => word.includes(everyday));
  if (!match) return [word];
  // 실비보험 has to find 실손의료비보험.
  return [word, ...match[1].map((term) => word.replace(match[0], term).replace(/(?<=.)보험$/, ''))];
}

function characterPattern(character: string): string {
  return canBeChoseong(character)
    ? `[${character}${combineCharacter(character, 'ㅏ')}-${combineCharacter(character, 'ㅣ', 'ㅎ')}]`
    : escapeRegExp(character);
}

/** Finds a word in lower-case text. A lone consonant stands for any syllable that it starts. */
export function wordPattern(word: string): RegExp {
  const [first, ...rest] = [...word].map(characterPattern);
  const negation = NEGATABLE.exec(word)?.[1];
  // 갱신형 is not in 비갱신형, and 비갱신형 is not in 진단비(갱신형).
  if (negation === '비') return new RegExp(first + rest.join(GAP));
  return new RegExp((negation === '' ? '(?<!비)' : '') + [first, ...rest].join(GAP));
}
