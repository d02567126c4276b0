const SCALES: Record<string, number> = {
  십: 10,
  백: 100,
  천: 1e3,
  만: 1e4,
  억: 1e8,
  hundred: 100,
  thousand: 1e3,
  million: 1e6,
  billion: 1e9,
};

/** Each unit, and its other spellings. */
const UNITS: [string, RegExp][] = [
  ['영업일', /^(영업일|(business|working) days?)/],
  ['개월', /^(개월|달(?!러)|months?)/],
  ['시간', /^(시간|hours?)/],
  ['세', /^(세|살|years?[ -](old|of age))/],
  ['년', /^(년|years?)/],
  ['주', /^(주|weeks?)/],
  ['일', /^(일|days?)/],
  ['회', /^(회|번|times)/],
  ['%', /^(%|퍼센트|프로|per ?cent)/],
  ['원', /^(원|won|krw)/],
  ['달러', /^(달러|dollars?|usd)/],
];

const SCALE = Object.keys(SCALES).join('|');
const DIGITS = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const AMOUNT = new RegExp(`${DIGITS}(?: ?(?:${SCALE})+(?: ?${DIGITS}(?=${SCALE}))?)*`, 'g');
const AMOUNT_PIECE = new RegExp(`${DIGITS}|${SCALE}`, 'g');

const SPELLED = new RegExp(
  [
    '(?<![가-힣\\d]|\\d )([일이삼사오육칠팔구]?[십백천만억])+[일이삼사오육칠팔구]? ?(원|일|년|개월|세|퍼센트|프로)',
    '(?<![가-힣])[일이삼사오육칠팔구] ?(년|개월|주일)',
    '(?<![가-힣])(한|두|세|석|네|다섯|여섯|일곱|여덟|아홉|열) ?(달|배|시간|주)(?![가-힣]{3})',
    '절반|반년|이틀|사흘|나흘|열흘|보름',
    '\\b(half|double|(one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred)[ -](business|day|week|month|year|hour|percent|hundred|thousand|million|billion))',
  ].join('|'),
  'g',
);

/**
 * Whether each figure in `text` stands in `source` with the same unit. "10 million won" is
 * 1,000만원, but 3일 is neither 3년 nor 30일. A figure in words has to stand there letter for letter.
 */
export function figuresOccurIn(text: string, source: string): boolean {
  const given = readFigures(source);
  const spelled = plain(text).match(SPELLED) ?? [];
  return (
    spelled.every((words) => source.includes(words)) &&
    readFigures(text).every(({ value, unit }) =>
      given.some((figure) => figure.value === value && (!unit || figure.unit === unit)),
    )
  );
}

/** Full-width digits become plain ones. A paragraph's ① is no figure. */
function plain(text: string): string {
  return text.replace(/[①-⑳]/g, ' ').normalize('NFKC').toLowerCase();
}

function readFigures(written: string): { value: number; unit: string | undefined }[] {
  const text = plain(written);
  return [...text.matchAll(AMOUNT)].map(({ 0: amount, index }) => {
    const end = index + amount.length;
    const after = text.slice(end, end + 20).replace(/^[ -]/, '');
    return {
      value: valueOf(amount),
      unit: UNITS.find(([, spelling]) => spelling.test(after))?.[0],
    };
  });
}

function valueOf(amount: string): number {
  let total = 0;
  let group = 0;
  let digits = 0;
  for (const piece of amount.match(AMOUNT_PIECE) ?? []) {
    const scale = SCALES[piece];
    if (scale === undefined) {
      digits = Number(piece.replaceAll(',', ''));
      continue;
    }
    if (scale < 1e4) {
      group += (digits || 1) * scale;
    } else {
      total += (group + digits) * scale;
      group = 0;
    }
    digits = 0;
  }
  return total + group + digits;
}
