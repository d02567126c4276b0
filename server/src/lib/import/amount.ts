const MAX_LENGTH = 60;
const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;

interface Scale {
  pattern: RegExp;
  /** What each captured part is multiplied by. */
  units: number[];
}

const GROUPS: Scale = {
  pattern: /^(?:([^조억만]+)조)?(?:([^조억만]+)억)?(?:([^조억만]+)만)?([^조억만]+)?$/,
  units: [1e12, 1e8, 1e4, 1],
};

const DIGITS: Scale = {
  pattern: new RegExp(`^(?:(${NUMBER}|)천)?(?:(\\d?)백)?(?:(\\d?)십)?(${NUMBER})?$`),
  units: [1000, 100, 10, 1],
};

/** NaN unless every part reads and stays below the unit before it, as 1억 5,000만 does. */
function sumParts(text: string, scale: Scale, readPart: (part: string) => number): number {
  const match = scale.pattern.exec(text);
  if (!match) return NaN;
  let total = 0;
  let limit = Infinity;
  for (const [index, unit] of scale.units.entries()) {
    const part = match[index + 1];
    if (part === undefined) continue;
    const value = readPart(part) * unit;
    if (value >= limit) return NaN;
    total += value;
    limit = unit;
  }
  return total;
}

/** A unit with no number before it counts once: 천만원. */
function readNumber(text: string): number {
  return text === '' ? 1 : Number(text.replaceAll(',', ''));
}

/**
 * Reads text that is one plain sum in won: `12300`, `12,300원`, `₩12,300`, `3천만원`, `1억 5,000만원`.
 * Anything more or less, such as `매월 30만원` or `154.84 USD`, gives null.
 */
export function parseWon(text: string): number | null {
  const spaced = text.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (spaced.length > MAX_LENGTH || /[\d,.] [\d,.]/.test(spaced)) return null;
  // The life association's site appends a unit to cells that already end in one.
  const sum = spaced.replaceAll(' ', '').replace(/^₩|(?<=만)원만원$|원{1,2}$|KRW$/gi, '');
  // In doubt: 1억 5천 is said for 1억 5천만, and 2.000 is typed for 2,000.
  if (sum === '' || /억[^만]+$|\.\d{3}(?!\d)/.test(sum)) return null;

  const value = sumParts(sum, GROUPS, (group) => sumParts(group, DIGITS, readNumber));
  const won = Math.round(value);
  // A fraction is fine while it leaves whole won, as in 1.5억.
  return Number.isSafeInteger(won) && Math.abs(value - won) < 1e-4 ? won : null;
}
