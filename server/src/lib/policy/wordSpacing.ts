import { SPACE, type TextLine } from './pageText';
import { isEnglish } from './wording';

// Korean lines break inside words as readily as between them, and most PDFs do not record which.
// The document itself shows it: the same syllables stand in the middle of other lines.

export interface Wrap {
  upper: TextLine;
  lower: TextLine;
  inCell: boolean;
}

const TABLE_BITS = 21;
const ANY = 0;
const DIGIT = 0x30;
/** How many sightings of a longer context weigh as much as the estimate from shorter ones. */
const SMOOTHING = 0.7;
const USUAL_SHARE = 0.27;
const SHARE_IN_CELLS = 0.5;
const NO_SPACE_AFTER = /[([{<【「『‘“·ㆍ/~]$/;
const NO_SPACE_BEFORE = /^[)\]}>】」』’”,.·ㆍ%]/;
/** Particles and endings, which a short document may never show in the middle of a line. */
const NEVER_A_WORD = /^(?:[을를은는의에서로며와]|니?다\.|에서|에게|에는|으로)(?:[ ,)]|$)/;
const LEADING_AMOUNT = /^[1-9][\d,]*[억천백]?만?원/;
const SPACE_AFTER = /(?:\D,|다\.|[을를])$/;

/** How often a space stands between given characters, within the lines of one document. */
export class WordSpacing {
  /** Pairs of counts, without and with a space, under a hash of the context. */
  private readonly counts = new Uint32Array(2 << TABLE_BITS);

  constructor(lines: TextLine[]) {
    for (const { text } of lines) this.learn(text);
  }

  /** Says for each of one page's wraps whether it falls between two words. */
  decide(wraps: Wrap[]): boolean[] {
    const chances = wraps.map(({ upper, lower }) =>
      this.estimateSpaceProbability(upper.text, lower.text),
    );
    const share = estimateShare(
      chances.filter((_, at) => !wraps[at]!.upper.endsWithSpace && !wraps[at]!.inCell),
    );
    return wraps.map(
      ({ upper, inCell }, at) =>
        upper.endsWithSpace || given(inCell ? SHARE_IN_CELLS : share, chances[at]!) > 0.5,
    );
  }

  private learn(text: string): void {
    const { counts } = this;
    let [a, b, c] = [ANY, ANY, ANY];
    let spaceBeforeC = 0;
    let spaceBeforeD = 0;
    for (let index = 0; index <= text.length; index++) {
      const d = index < text.length ? classOf(text.charCodeAt(index)) : 1;
      if (d === SPACE) {
        spaceBeforeD = 1;
        continue;
      }
      if (b !== ANY) {
        counts[slot(ANY, b, ANY, ANY) + spaceBeforeC]!++;
        counts[slot(ANY, ANY, c, ANY) + spaceBeforeC]!++;
        counts[slot(ANY, b, c, ANY) + spaceBeforeC]!++;
        counts[slot(ANY, b, c, d) + spaceBeforeC]!++;
      }
      if (a !== ANY) {
        counts[slot(a, b, ANY, ANY) + spaceBeforeC]!++;
        counts[slot(a, b, c, ANY) + spaceBeforeC]!++;
        counts[slot(a, b, c, d) + spaceBeforeC]!++;
      }
      a = b;
      b = c;
      c = d;
      spaceBeforeC = spaceBeforeD;
      spaceBeforeD = 0;
    }
  }

  /** Each longer context that was seen refines the estimate from the shorter ones. */
  private estimateSpaceProbability(before: string, after: string): number {
    // Writers do not break a number, and two joined would be a figure that the policy never gave.
    if (/[\d%]$/.test(before) && /^[\dA-Z]/.test(after)) return 1;
    if (NO_SPACE_AFTER.test(before) || NO_SPACE_BEFORE.test(after)) return 0;
    if (NEVER_A_WORD.test(after)) return 0;
    if (SPACE_AFTER.test(before) || LEADING_AMOUNT.test(after)) return 1;
    if (isEnglish(before)) return before.endsWith('-') ? 0 : 1;
    const [b = 1, a = 1] = classesOf(before.slice(-3)).reverse();
    const [c = 1, d = 1] = classesOf(after.slice(0, 3));
    const fromLeft = this.refine(
      this.refine(USUAL_SHARE, slot(ANY, b, ANY, ANY)),
      slot(a, b, ANY, ANY),
    );
    const fromRight = this.refine(USUAL_SHARE, slot(ANY, ANY, c, ANY));
    const fromTwo = this.refine(given(fromLeft, fromRight), slot(ANY, b, c, ANY));
    const fromThree = this.refine(fromTwo, slot(a, b, c, ANY), slot(ANY, b, c, d));
    return this.refine(fromThree, slot(a, b, c, d));
  }

  private refine(estimate: number, ...slots: number[]): number {
    let spaced = SMOOTHING * estimate;
    let all = SMOOTHING;
    for (const at of slots) {
      spaced += this.counts[at + 1]!;
      all += this.counts[at]! + this.counts[at + 1]!;
    }
    return spaced / all;
  }
}

/** All digits count as one character. */
function classOf(code: number): number {
  return code >= DIGIT && code <= DIGIT + 9 ? DIGIT : code;
}

function classesOf(text: string): number[] {
  return [...text.replaceAll(' ', '')].map((character) => classOf(character.charCodeAt(0)));
}

function slot(a: number, b: number, c: number, d: number): number {
  const left = Math.imul((a << 16) | b, 0x9e3779b1);
  return (Math.imul(left ^ (left >>> 15) ^ ((c << 16) | d), 0x85ebca6b) >>> (32 - TABLE_BITS)) * 2;
}

/** A chance worked out for ordinary text, restated for places of which `share` hold a space. */
function given(share: number, chance: number): number {
  const spaced = (chance * share) / USUAL_SHARE;
  return spaced / (spaced + ((1 - chance) * (1 - share)) / (1 - USUAL_SHARE));
}

/**
 * The share of unmarked wraps that fall between words: all where the writer wraps at words, and
 * none where it draws every space.
 */
function estimateShare(chances: number[]): number {
  let share = USUAL_SHARE;
  for (let round = 0; round < 5; round++) {
    const expected = chances.reduce((sum, chance) => sum + given(share, chance), 0);
    share = (expected + 0.1) / (chances.length + 0.2);
  }
  return share;
}
