import { buffer } from 'node:stream/consumers';
import type { Appendix, Paragraph, Part, PolicyOutline } from './outline';
import { COLORS, createPdf, MARGIN, styled, write, type Pdf, type Style } from './page';

interface ContentsEntry {
  title: string;
  page: number;
  nested: boolean;
}

const CONTENTS_PAGES = 2;
const CONTENTS_LINES_PER_PAGE = 30;
/** A heading needs this many points below it, so that it never ends a page. */
const ROOM_FOR_HEADING = 80;

function cover(pdf: Pdf, { title, insurerName, effectiveOn }: PolicyOutline): void {
  pdf.rect(0, 0, pdf.page.width, 320).fill(COLORS.brand);
  styled(pdf, 'cover').text(title.replace('(', '\n('), MARGIN, 160);
  pdf.y = 350;
  write(pdf, 'part', '보험약관');
  write(pdf, 'body', `${insurerName} · ${effectiveOn.replaceAll('-', '. ')}. 시행`);
  pdf.y = 515;
  write(pdf, 'margin', '가상의 보험사가 만든 예시 문서이며, 실제로 판매하는 상품이 아닙니다.');
}

function heading(pdf: Pdf, style: Style, title: string): ContentsEntry {
  const room = style === 'chapter' ? ROOM_FOR_HEADING * 1.6 : ROOM_FOR_HEADING;
  if (style === 'part' || pdf.y + room > pdf.page.maxY()) pdf.addPage();
  else pdf.moveDown(0.7);
  write(pdf, style, title);
  return { title, page: pdf.bufferedPageRange().count, nested: style !== 'part' };
}

function body(pdf: Pdf, paragraphs: Paragraph[]): void {
  paragraphs.forEach((paragraph, index) => {
    const [lead, ...items] = [paragraph].flat();
    const mark = paragraphs.length > 1 ? `${'①②③④⑤⑥⑦⑧⑨'[index]} ` : '';
    write(pdf, 'body', mark + lead);
    items.forEach((item, position) => write(pdf, 'body', `${position + 1}. ${item}`, 12));
  });
}

function part(pdf: Pdf, { title, chapters }: Part): ContentsEntry[] {
  const entries = [heading(pdf, 'part', title)];
  let number = 0;
  chapters.forEach((chapter, index) => {
    if (chapter.title) heading(pdf, 'chapter', `제${index + 1}관 ${chapter.title}`);
    for (const article of chapter.articles) {
      const entry = heading(pdf, 'heading', `제${++number}조(${article.title})`);
      if (chapter.title) entries.push(entry);
      body(pdf, article.paragraphs);
    }
  });
  return entries;
}

function appendix(pdf: Pdf, table: Appendix, index: number): ContentsEntry {
  const entry = heading(pdf, 'part', `[별표${index + 1}] ${table.title}`);
  styled(pdf, 'small').table({
    columnStyles: table.widths,
    defaultStyle: { padding: 6, border: 0.5, borderColor: COLORS.line },
    data: [table.header.map((text) => ({ text, backgroundColor: '#EEF2F7' })), ...table.rows],
  });
  return entry;
}

/** One line with text at each end. It never wraps, so it may stand in a margin. */
function spread(pdf: Pdf, y: number, left: string, right: string, indent = 0): void {
  pdf.text(left, MARGIN + indent, y, { lineBreak: false });
  pdf.text(right, pdf.page.width - MARGIN - pdf.widthOfString(right), y, { lineBreak: false });
}

function contents(pdf: Pdf, entries: ContentsEntry[]): void {
  entries.forEach(({ title, page, nested }, index) => {
    pdf.switchToPage(1 + Math.floor(index / CONTENTS_LINES_PER_PAGE));
    styled(pdf, 'small');
    const indent = nested ? 12 : 0;
    const gap = pdf.page.width - 2 * MARGIN - indent - pdf.widthOfString(title) - 22;
    const leader = '· '.repeat(Math.max(0, gap / pdf.widthOfString('· ')));
    spread(pdf, 92 + (index % CONTENTS_LINES_PER_PAGE) * 15, title, leader + page, indent);
  });
}

function runningHeads(pdf: Pdf, { title, insurerName }: PolicyOutline): void {
  for (let index = 1; index < pdf.bufferedPageRange().count; index++) {
    pdf.switchToPage(index);
    pdf.rect(MARGIN, 41, pdf.page.width - 2 * MARGIN, 0.5).fill(COLORS.line);
    styled(pdf, 'margin');
    spread(pdf, 28, title, insurerName);
    spread(pdf, pdf.page.height - 34, '예시 문서', String(index + 1));
  }
}

export function renderPolicy(outline: PolicyOutline): Promise<Buffer> {
  const pdf = createPdf(outline);
  cover(pdf, outline);
  for (let count = 0; count < CONTENTS_PAGES; count++) heading(pdf, 'part', '목차');

  const entries = [heading(pdf, 'part', '약관 요약서')];
  for (const { title, paragraphs } of outline.summary) {
    heading(pdf, 'heading', title);
    body(pdf, paragraphs);
  }
  entries.push(...outline.parts.flatMap((each) => part(pdf, each)));
  entries.push(...outline.appendices.map((each, index) => appendix(pdf, each, index)));

  contents(pdf, entries);
  runningHeads(pdf, outline);
  pdf.end();
  return buffer(pdf);
}
