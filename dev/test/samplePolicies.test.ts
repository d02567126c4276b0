import { fold } from '@naranhi/core/utils/text';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, it } from 'vitest';
import { buildCatalog } from '../samples/catalog';
import { drawOffers } from '../samples/offers';
import { composePolicy } from '../samples/policy/compose';
import { renderPolicy } from '../samples/policy/render';

const offers = drawOffers().filter(({ hasPolicy }) => hasPolicy);
const REFUND_WORDS = {
  pure: '만기환급금이 없으며',
  standard: '적립한 금액을 해약환급금으로 지급',
  lowSurrender: '납입기간 중에 해지하면 해약환급금을 지급하지 않습니다',
  maturity: '만기환급금으로 돌려드립니다',
};

function written(won: number) {
  return won % 1e8 === 0 ? `${won / 1e8}억원` : `${(won / 1e4).toLocaleString('en')}만원`;
}

async function pagesOf(pdf: Buffer) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const { items } = await (await document.getPage(number)).getTextContent();
    pages.push(fold(items.map((item) => ('str' in item ? item.str : '')).join('')));
  }
  await document.destroy();
  return pages;
}

describe('every sample policy', () => {
  it('states the amounts, waiting periods and reductions that its products disclose', () => {
    for (const offer of offers) {
      const { parts } = composePolicy(offer);
      for (const { name, amountKrw, amountText, note, optional } of buildCatalog([offer])
        .coverages) {
        const part = optional ? parts.find(({ title }) => title.startsWith(name)) : parts[0];
        const sentences = JSON.stringify(part)
          .split('"')
          .filter((sentence) => sentence.includes(name))
          .join('\n');
        expect(sentences).toContain(`${name} ${amountText ?? written(amountKrw!)}`);
        expect(/(\S+)이 지난 날의/.exec(sentences)?.[1]).toBe(/(\S+) 뒤부터/.exec(note!)?.[1]);
        expect(/(\S+)이 지나기 전/.exec(sentences)?.[1]).toBe(/(\S+) 안에는/.exec(note!)?.[1]);
      }
    }
  });

  it('states their renewal, refund type and entry ages', () => {
    for (const offer of offers) {
      const text = JSON.stringify(composePolicy(offer).parts[0]);
      for (const product of buildCatalog([offer]).products) {
        const { renewalCycleYears: cycle, refundType, minAge, maxAge } = product;
        expect(text).toContain(cycle ? `${cycle}년마다 자동으로 갱신` : '비갱신형');
        expect(text).toContain(REFUND_WORDS[refundType!]);
        expect(text).toContain(`${minAge}세부터 ${maxAge}세까지`);
      }
    }
  });
});

describe('a rendered policy', () => {
  const outline = composePolicy(offers[0]);

  it('has the same bytes each time', async () => {
    expect((await renderPolicy(outline)).equals(await renderPolicy(outline))).toBe(true);
  });

  it('lists each article in its contents with the page that it is on', async () => {
    const pages = await pagesOf(await renderPolicy(outline));
    const contents = (pages[1] + pages[2]).replaceAll('·', '');
    const articles = outline.parts[0].chapters.flatMap((chapter) => chapter.articles);
    expect(articles.length).toBeGreaterThan(30);
    articles.forEach(({ title }, index) => {
      const heading = fold(`제${index + 1}조(${title})`);
      const page = pages.findIndex((text, at) => at > 2 && text.includes(heading)) + 1;
      expect(contents).toContain(`${heading}${page}`);
    });
  });
});
