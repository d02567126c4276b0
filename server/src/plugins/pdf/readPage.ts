import { assembleLines, SPACE, type Glyph, type PageText } from '../../lib/policy/pageText';
import type { Pdfium } from './pdfium';

/** Room for what one call writes: six floats, or two doubles. */
export const SCRATCH_BYTES = 24;
const TEXT_OBJECT = 1;
const NO_WIDTH = 0.01;
const DIRECTION_SAMPLES = 15;

/** Turns PDF coordinates into those of `PageText`. */
interface Frame {
  width: number;
  height: number;
  across(x: number, y: number): number;
  down(x: number, y: number): number;
}

export function readPage(pdfium: Pdfium, page: number, scratch: number): PageText {
  const text = pdfium.FPDFText_LoadPage(page);
  const frame = readFrame(pdfium, page, text, scratch);
  const glyphs = readGlyphs(pdfium, text, frame, scratch);
  pdfium.FPDFText_ClosePage(text);
  const lines = assembleLines(glyphs, readLoneSpaces(pdfium, page, frame, scratch));
  return { width: frame.width, height: frame.height, lines };
}

/** Follows the direction of most of the text, so that a table set sideways reads like any other. */
function readFrame(pdfium: Pdfium, page: number, text: number, scratch: number): Frame {
  const at = scratch / 4;
  const count = pdfium.FPDFText_CountChars(text);
  const votes = [0, 0, 0, 0];
  for (let index = 0; index < count; index += Math.ceil(count / DIRECTION_SAMPLES)) {
    if (pdfium.FPDFText_IsGenerated(text, index)) continue;
    pdfium.FPDFText_GetMatrix(text, index, scratch);
    const angle = Math.atan2(pdfium.heap.HEAPF32[at + 1]!, pdfium.heap.HEAPF32[at]!);
    votes[Math.round(angle / (Math.PI / 2)) & 3]!++;
  }
  const turn = (votes.indexOf(Math.max(...votes)) * Math.PI) / 2;
  const cos = Math.round(Math.cos(turn));
  const sin = Math.round(Math.sin(turn));

  pdfium.FPDF_GetPageBoundingBox(page, scratch);
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = pdfium.heap.HEAPF32.subarray(at, at + 4);
  const left = Math.min(x1 * cos + y1 * sin, x2 * cos + y2 * sin);
  const top = Math.min(x1 * sin - y1 * cos, x2 * sin - y2 * cos);
  return {
    width: Math.abs(cos ? x2 - x1 : y2 - y1),
    height: Math.abs(cos ? y2 - y1 : x2 - x1),
    across: (x, y) => x * cos + y * sin - left,
    down: (x, y) => x * sin - y * cos - top,
  };
}

function readGlyphs(pdfium: Pdfium, text: number, frame: Frame, scratch: number): Glyph[] {
  const {
    FPDFText_GetUnicode: getUnicode,
    FPDFText_IsGenerated: isGenerated,
    FPDFText_GetCharOrigin: getOrigin,
    FPDFText_GetLooseCharBox: getBox,
  } = pdfium;
  const at = scratch / 4;
  const count = pdfium.FPDFText_CountChars(text);
  const glyphs: Glyph[] = [];
  let lastHeight = -1;
  let size = 0;
  for (let index = 0; index < count; index++) {
    const code = getUnicode(text, index);
    if (code > 0x10ffff || (code <= SPACE && isGenerated(text, index))) continue;

    getOrigin(text, index, scratch, scratch + 8);
    const { HEAPF32: box, HEAPF64: origin } = pdfium.heap;
    const left = frame.across(origin[at / 2]!, origin[at / 2 + 1]!);
    const baseline = frame.down(origin[at / 2]!, origin[at / 2 + 1]!);
    if (left < 0 || left > frame.width || baseline < 0 || baseline > frame.height) continue;

    getBox(text, index, scratch);
    const x1 = box[at]!;
    const y1 = box[at + 1]!;
    const x2 = box[at + 2]!;
    const y2 = box[at + 3]!;
    const right = Math.max(frame.across(x1, y1), frame.across(x2, y2));
    const height = Math.abs(frame.down(x1, y1) - frame.down(x2, y2));
    // The size takes two more calls, and changes only when the box's height does.
    if (Math.abs(height - lastHeight) > NO_WIDTH) {
      lastHeight = height;
      pdfium.FPDFText_GetMatrix(text, index, scratch);
      const scale = Math.max(Math.abs(box[at + 2]!), Math.abs(box[at + 3]!));
      size = Math.abs(pdfium.FPDFText_GetFontSize(text, index)) * scale;
      // A Type 3 font has a scale of its own, which only its box shows.
      if (size < height / 4 || size > height * 20) size = height;
    }
    if (size > 0) glyphs.push({ code, left, right, baseline, size });
  }
  return glyphs;
}

/** PDFium's text leaves out a space that is drawn on its own, as one at a line's end often is. */
function readLoneSpaces(pdfium: Pdfium, page: number, frame: Frame, scratch: number): Glyph[] {
  const {
    FPDFPage_GetObject: getObject,
    FPDFPageObj_GetType: getType,
    FPDFPageObj_GetBounds: getBounds,
  } = pdfium;
  const bounds = pdfium.heap.HEAPF32;
  const at = scratch / 4;
  const count = pdfium.FPDFPage_CountObjects(page);
  const spaces: Glyph[] = [];
  for (let index = 0; index < count; index++) {
    const object = getObject(page, index);
    if (getType(object) !== TEXT_OBJECT) continue;
    getBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
    if (bounds[at + 2]! - bounds[at]! >= NO_WIDTH) continue;
    const left = frame.across(bounds[at]!, bounds[at + 1]!);
    const baseline = frame.down(bounds[at]!, bounds[at + 1]!);
    spaces.push({ code: SPACE, left, right: left, baseline, size: 0 });
  }
  return spaces;
}
