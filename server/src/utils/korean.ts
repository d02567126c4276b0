/** Final consonants that endings add to an open stem: 바꾼, 바꿀, 바꿈, 바꿉니다. */
const FINALS = ['\u11ab', '\u11af', '\u11b7', '\u11b8'];
const RIEUL = '\u11af';
const PAST = '\u11bb';

/** The vowel that a stem's last one becomes before 아 or 어, shown on ㅇ: 다치어 is said 다쳐. */
const CONTRACTIONS = new Map(
  Object.entries({ 이: '여', 우: '워', 오: '와', 외: '왜', 으: '어아' }).map(([from, to]) => [
    vowelOf(from),
    [...to].map(vowelOf),
  ]),
);

const PARTICLE =
  '에서는|에서도|으로는|으로도|이라도|이라는|이라고|이라서|때문에|인가요|이라|[은는도]요|이에요|한테|에게|에서|으로|부터|까지|보다|처럼|마다|밖에|이나|이랑|이란|인데|이면|라도|예요|에는|에도|[은는이가을를에의도로와과만랑요]';
const CLOSING_PARTICLE = new RegExp(`(?<=..)(${PARTICLE})$`);
const ONLY_PARTICLE = new RegExp(`^(${PARTICLE})?$`);
const VERB_ENDING = new RegExp(
  `(${[
    '[요죠여까함됨옴음면고게던할된될줘돼나냐니다]|[하되있없받오가나]는',
    '[는은던한인]데',
    '[는은한인른다]가',
    '[받하되있없않는온간난된한든]지',
    '[아어해여져쳐워와돼줘내나가떠써타면][서도야]',
    '거나',
    '[는은한된인던진친난간]건',
    '[꿔개려겨켜혀녀빼깨봐줘놔래][서도야]',
    '[신건린]데',
    '[을할될줄낼탈꿀둘쓸갈볼뺄릴길출][수때]',
  ].join('|')})$`,
);

/** A final ㄴ before a bound noun, as in 끊긴거. It is tested on decomposed text. */
const NOMINALISED_VERB = new RegExp(`\u11ab(${'거|것|걸|게'.normalize('NFD')})$`);

/** How the endings and helping verbs that can follow a stem begin. */
const AFTER_STEM =
  /^($|[고면는어아여서도야요지게기나니다던려러자죠으은을음었았였엇앗잇수때거것건걸까대데래줘주줄준줬버놓놔놨봤보봐먹가갔있없네냐든더겠습시신셨세라드두둔둬와왔오올진졌져질야달구긴길쓰써쓸서선도돈날분적줌만])/;

/** Jamo that typists confuse, each mapped to one spelling: 뿌러졋 is 부러졌, and 스캐일링 is 스케일링. */
const CONFUSABLE_JAMO = new Map(
  [
    '까가',
    '따다',
    '빠바',
    '싸사',
    '짜자',
    '애에',
    '얘에',
    '예에',
    '왜외',
    '웨외',
    '았앗',
    '앆악',
  ].map(([variant = '', canonical = '']) => {
    const [from, to] = [variant.normalize('NFD'), canonical.normalize('NFD')];
    const index = [...from].findIndex((jamo, jamoIndex) => jamo !== to[jamoIndex]);
    return [from.charAt(index), to.charAt(index)];
  }),
);
const CONFUSABLE = new RegExp(`[${[...CONFUSABLE_JAMO.keys()].join('')}]`, 'g');

function vowelOf(syllable: string): string {
  return syllable.normalize('NFD').charAt(1);
}

/** The ways in which a verb's forms begin: 무르 gives 무르, 무른, 무를, 물러, 물렀 and so on. */
export function conjugate(stem: string): string[] {
  const letters = stem.normalize('NFD');
  const last = letters.slice(-1);
  const rest = letters.slice(0, -1);
  const forms = [letters];

  if (last === RIEUL) {
    forms.push(rest + FINALS[0], `${rest}는`, `${rest}나`);
  } else if (/[\u1161-\u1175]/.test(last)) {
    forms.push(...FINALS.map((final) => letters + final));
    forms.push(...contract(stem, rest, last).flatMap((form) => [form, form + PAST]));
  }
  return [...new Set(forms.map((form) => form.normalize('NFC')))];
}

function contract(stem: string, beforeVowel: string, vowel: string): string[] {
  const head = stem.slice(0, -1);
  if (stem.endsWith('하')) return [`${head}해`];
  if (stem.endsWith('르')) return [`${head}${RIEUL}러`, `${head}${RIEUL}라`];
  return (CONTRACTIONS.get(vowel) ?? [vowel]).map((contracted) => beforeVowel + contracted);
}

/** Maps misspellings that sound alike to one string of the same length. */
export function foldSpelling(text: string): string {
  return text
    .normalize('NFD')
    .replace(CONFUSABLE, (jamo) => CONFUSABLE_JAMO.get(jamo) ?? jamo)
    .normalize('NFC');
}

/** Leaves at least two syllables, since 나이 and 한도 only look as if they ended in a particle. */
export function stripParticle(word: string): string {
  return word.replace(CLOSING_PARTICLE, '');
}

/** Tells 데이면 from 데이터. */
export function canFollowStem(text: string): boolean {
  return AFTER_STEM.test(text);
}

export function isParticleOrNothing(text: string): boolean {
  return ONLY_PARTICLE.test(text);
}

/** Tells a conjugated verb or adjective by its ending. A few nouns are taken for one too. */
export function looksLikeVerb(word: string): boolean {
  return VERB_ENDING.test(word) || NOMINALISED_VERB.test(word.normalize('NFD'));
}
