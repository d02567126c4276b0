import { BENEFITS } from '../benefits';
import type { Cover, Offer } from '../offers';
import { amountText } from '../wording';
import {
  benefitLine,
  definitionArticles,
  paymentArticles,
  reductionSentences,
  startOfCoverArticle,
  waitingSentences,
} from './benefitArticles';
import { BENEFIT_CLAUSES } from './benefitClauses';
import { mainContract, REFUND_SENTENCES, renewalSentence } from './mainContract';
import { article, type Appendix, type Article, type Part, type PolicyOutline } from './outline';

function summary(offer: Offer): Article[] {
  const riders = offer.riders.map(({ type }) => BENEFITS[type].name).join(', ');
  return [
    article(
      '주요 보장 내용',
      ['주계약은 다음의 보험금을 지급합니다.', ...offer.main.map(benefitLine)],
      riders && `${riders} 보장은 해당 특약에 가입한 경우에만 받을 수 있습니다.`,
    ),
    article(
      '면책기간과 감액기간',
      ...waitingSentences(offer.main),
      ...reductionSentences(offer.main),
    ),
    article('보험료와 갱신', renewalSentence(offer)),
    article('해지할 때 유의할 점', REFUND_SENTENCES[offer.refundType]),
  ].filter(({ paragraphs }) => paragraphs.length > 0);
}

function rider(cover: Cover): Part {
  const articles = [
    article(
      '특약의 체결 및 소멸',
      '이 특약은 계약자가 청약하고 회사가 승낙하여 주계약에 덧붙입니다. 주계약이 해지되거나 효력을 잃으면 이 특약도 효력을 잃습니다.',
    ),
    ...definitionArticles([cover]),
    ...paymentArticles([cover]),
    startOfCoverArticle([cover]),
    article('준용규정', '이 특약에서 정하지 않은 사항은 주계약의 약관을 따릅니다.'),
  ];
  return { title: `${BENEFITS[cover.type].name} 특별약관`, chapters: [{ title: null, articles }] };
}

function appendices({ main, riders }: Offer): Appendix[] {
  const covers = [...main, ...riders];
  const tables: Appendix[] = [
    {
      title: '보험금 지급기준표',
      header: ['급부명', '지급사유', '지급금액'],
      widths: [92, '*', 104],
      rows: covers.map((cover) => {
        const { name, limit, halved } = BENEFITS[cover.type];
        return [
          riders.includes(cover) ? `${name} (특약)` : name,
          BENEFIT_CLAUSES[cover.type].event,
          `${amountText(cover.amount)} (${limit}${halved ? `, ${halved} 미만 50%` : ''})`,
        ];
      }),
    },
    {
      title: '질병 분류표',
      header: ['급부명', '한국표준질병·사인분류의 분류번호'],
      widths: [140, '*'],
      rows: covers.flatMap(({ type }) => {
        const { codes } = BENEFIT_CLAUSES[type];
        return codes ? [[BENEFITS[type].name, codes]] : [];
      }),
    },
  ];
  return tables.filter(({ rows }) => rows.length > 0);
}

export function composePolicy(offer: Offer): PolicyOutline {
  return {
    title: `무배당 ${offer.name}`,
    insurerName: offer.insurer.name,
    effectiveOn: offer.disclosedAt,
    summary: summary(offer),
    parts: [mainContract(offer), ...offer.riders.map(rider)],
    appendices: appendices(offer),
  };
}
