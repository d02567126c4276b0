import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font, type GlyphRun } from 'fontkit';
import { ROOT } from '../../scripts/paths';

export const FONT_FILES = {
  regular: join(ROOT, 'app/assets/fonts/Pretendard-Regular.otf'),
  bold: join(ROOT, 'app/assets/fonts/Pretendard-Bold.otf'),
};

/**
 * One font for all documents. Shaping words is most of pdfkit's work and the policies share most
 * of their words, so each is shaped once. pdfkit scales positions in place, and so gets a copy.
 */
export function openFont(file: string): PDFKit.Mixins.PDFFontSource {
  const font = create(readFileSync(file)) as Font;
  const shape = font.layout.bind(font);
  const shaped = new Map<string, GlyphRun>();
  font.layout = (word: string): GlyphRun => {
    const run = shaped.get(word) ?? shape(word);
    shaped.set(word, run);
    const positions = run.positions?.map((position) => ({ ...position }));
    return Object.assign(Object.create(run), { positions });
  };
  // pdfkit takes a parsed font, though its types omit that.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}
