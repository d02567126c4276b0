import type { RefundType, UnderwritingType } from '@naranhi/core/lib/catalog';
import type { Offer } from '../offers';
import { termText } from '../wording';
import { definitionArticles, paymentArticles, startOfCoverArticle } from './benefitArticles';
import { article, type Article, type Paragraph, type Part } from './outline';
import * as standard from './standardArticles';

export const REFUND_SENTENCES: Record<RefundType, string> = {
  pure: '이 계약은 순수보장형이어서 만기환급금이 없으며, 중도에 해지하면 해약환급금이 낸 보험료보다 적거나 없을 수 있습니다.',
  standard:
    '계약을 해지하면 낸 보험료에서 위험보험료와 사업비를 빼고 적립한 금액을 해약환급금으로 지급하므로, 낸 보험료보다 적을 수 있습니다.',
  lowSurrender:
    '이 계약은 보험료 납입기간 중에 해지하면 해약환급금을 지급하지 않습니다. 납입기간이 끝난 뒤에 해지하면 표준형 해약환급금의 50%를 지급합니다.',
  maturity:
    '만기까지 계약을 유지하면 이미 낸 주계약 보험료를 만기환급금으로 돌려드립니다. 중도에 해지하면 해약환급금은 낸 보험료보다 적을 수 있습니다.',
};

const DUTY_TO_TELL: Record<UnderwritingType, Paragraph> = {
  standard:
    '계약자와 피보험자는 청약할 때 과거의 병력, 먹고 있는 약, 직업 등 청약서에서 묻는 사항을 사실대로 알려야 합니다.',
  simplified: [
    '이 계약은 간편심사 상품으로, 계약자와 피보험자는 청약할 때 다음의 사항을 사실대로 알려야 합니다.',
    '최근 3개월 안에 입원, 수술이나 추가 검사가 필요하다는 소견을 받았는지',
    '최근 2년 안에 질병이나 사고로 입원하거나 수술을 받았는지',
    '최근 5년 안에 암으로 진단받거나 치료받았는지',
  ],
  guaranteed:
    '이 계약은 건강 상태를 묻지 않는 무심사 상품으로, 계약자와 피보험자는 나이와 직업만 사실대로 알리면 됩니다.',
};

export function renewalSentence({ plan }: Offer): string {
  const [term] = plan.terms;
  return plan.renewable && term?.kind === 'years'
    ? `이 계약은 ${term.value}년마다 자동으로 갱신되며, 갱신할 때의 나이와 위험률로 보험료를 다시 계산하므로 보험료가 오를 수 있습니다.`
    : '이 계약은 갱신하지 않는 비갱신형이며, 보험료는 납입이 끝날 때까지 오르지 않습니다.';
}

function paymentPeriodText({ disclosure, plan }: Offer): string {
  if (disclosure === 'single') return '일시납';
  return plan.paymentYears?.map((years) => `${years}년납`).join(', ') ?? '전기납';
}

function periodsArticle(offer: Offer): Article {
  const { ages, gender } = offer.plan;
  const terms = new Set(offer.editions.map(({ term }) => termText(term)));
  const whom = gender ? `의 ${{ F: '여성', M: '남성' }[gender]}` : '';
  return article(
    '보험기간과 보험료의 납입',
    [
      '이 계약의 가입 조건은 다음과 같으며, 계약자가 고른 내용은 보험증권에 적습니다.',
      `가입나이: ${ages[0]}세부터 ${ages[1]}세까지${whom}`,
      `보험기간: ${[...terms].join(', ')}`,
      `보험료 납입기간: ${paymentPeriodText(offer)}`,
    ],
    offer.disclosure === 'dollar' &&
      '보험료와 보험금은 미국 달러로 주고받으므로 환율에 따라 원화 금액이 달라집니다.',
  );
}

function voidArticle({ main }: Offer): Article {
  return article(
    '계약의 무효',
    main.some(({ type }) => type === 'cancer.general') &&
      '암 보장이 시작되기 전에 암으로 진단이 확정되면 계약을 무효로 하고 이미 낸 보험료를 돌려드립니다.',
    '계약을 맺을 때 피보험자의 나이가 가입나이를 벗어났다면 계약을 무효로 하고 이미 낸 보험료를 돌려드립니다.',
  );
}

function premiumArticles(offer: Offer): Article[] {
  const { renewable } = offer.plan;
  return [
    startOfCoverArticle(offer.main),
    periodsArticle(offer),
    article(
      '계약의 갱신',
      renewalSentence(offer),
      renewable && '갱신을 원하지 않으면 보험기간이 끝나기 15일 전까지 회사에 알려야 합니다.',
    ),
    article(
      '보험료의 납입면제',
      renewable || offer.disclosure === 'single'
        ? '이 계약에는 보험료 납입면제가 없습니다.'
        : '납입기간 중에 피보험자가 장해지급률 50% 이상의 장해상태가 되면 다음 회부터 보험료 납입을 면제합니다.',
    ),
    ...standard.ARREARS,
  ];
}

function refundArticles({ refundType }: Offer): Article[] {
  return [
    article('해약환급금', REFUND_SENTENCES[refundType]),
    article(
      '보험계약대출',
      '계약자는 해약환급금의 범위에서 보험계약대출을 받을 수 있습니다. 해약환급금이 없는 동안에는 대출을 받을 수 없습니다.',
    ),
  ];
}

export function mainContract(offer: Offer): Part {
  const duty = article('계약 전 알릴 의무', DUTY_TO_TELL[offer.plan.underwriting ?? 'standard']);
  const chapters = {
    '목적 및 용어의 정의': [...standard.OPENING, ...definitionArticles(offer.main)],
    '보험금의 지급': [...paymentArticles(offer.main), ...standard.CLAIMS],
    '계약자의 알릴 의무': [duty, ...standard.MISSTATEMENT],
    '보험계약의 성립과 유지': [...standard.FORMATION, voidArticle(offer), ...standard.UPKEEP],
    '보험료의 납입': premiumArticles(offer),
    '계약의 해지 및 해약환급금': [...standard.TERMINATION, ...refundArticles(offer)],
    '분쟁의 조정 등': standard.DISPUTES,
  };
  return {
    title: offer.insurer.sector === 'life' ? '주계약 약관' : '보통약관',
    chapters: Object.entries(chapters).map(([title, articles]) => ({ title, articles })),
  };
}
