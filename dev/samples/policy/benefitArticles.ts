import { josa } from 'es-hangul';
import { BENEFITS } from '../benefits';
import type { Cover } from '../offers';
import { amountText } from '../wording';
import { BENEFIT_CLAUSES } from './benefitClauses';
import { article, type Article } from './outline';

export function benefitLine({ type, amount }: Cover): string {
  const { name, limit } = BENEFITS[type];
  return `${BENEFIT_CLAUSES[type].event}: ${name} ${amountText(amount)}(${limit})`;
}

/** One sentence for each length of period, about all the benefits that have it. */
function byPeriod(
  covers: Cover[],
  kind: 'waiting' | 'halved',
  predicate: (period: string) => string,
): string[] {
  const benefits = covers.map(({ type }) => BENEFITS[type]);
  return [...new Set(benefits.flatMap((benefit) => benefit[kind] ?? []))].map((period) => {
    const names = benefits.filter((benefit) => benefit[kind] === period).map(({ name }) => name);
    return `${josa(names.join(', '), '은/는')} ${predicate(period)}`;
  });
}

export function waitingSentences(covers: Cover[]): string[] {
  return byPeriod(
    covers,
    'waiting',
    (period) => `계약일부터 그 날을 포함하여 ${period}이 지난 날의 다음 날부터 보장합니다.`,
  );
}

export function reductionSentences(covers: Cover[]): string[] {
  return byPeriod(
    covers,
    'halved',
    (period) => `계약일부터 ${period}이 지나기 전에 지급사유가 생기면 50%만 지급합니다.`,
  );
}

export function definitionArticles(covers: Cover[]): Article[] {
  const definitions = covers.map(({ type }) => BENEFIT_CLAUSES[type].definition);
  return [...new Set(definitions)]
    .filter((definition) => definition !== undefined)
    .map(([term, meaning]) =>
      article(`${term}의 정의`, `이 약관에서 ${josa(term, '이란/란')} ${meaning}`),
    );
}

export function paymentArticles(covers: Cover[]): Article[] {
  const exclusions = new Set(covers.flatMap(({ type }) => BENEFIT_CLAUSES[type].exclusions ?? []));
  const coversAnyDeath = covers.some(({ type }) => type === 'death.term' || type === 'death.whole');
  return [
    article('보험금의 지급사유', [
      '회사는 보험기간 중에 피보험자에게 다음의 일이 생기면 보험수익자에게 보험금을 지급합니다.',
      ...covers.map(benefitLine),
    ]),
    article(
      '보험금 지급에 관한 세부규정',
      ...reductionSentences(covers),
      '보험수익자와 회사의 의견이 다르면 함께 정한 종합병원 전문의의 판정을 따를 수 있으며, 그 비용은 회사가 냅니다.',
    ),
    article(
      '보험금을 지급하지 않는 사유',
      [
        '회사는 다음 중 하나에 해당하면 보험금을 지급하지 않습니다.',
        '피보험자가 고의로 자신을 해친 경우',
        '계약자나 보험수익자가 고의로 피보험자를 해친 경우',
        ...exclusions,
      ],
      coversAnyDeath && '보장개시일부터 2년이 지난 뒤에 자살한 경우에는 사망보험금을 지급합니다.',
    ),
  ];
}

export function startOfCoverArticle(covers: Cover[]): Article {
  return article(
    '보장의 개시',
    '회사는 청약을 승낙하고 제1회 보험료를 받은 때부터 보장하며, 그 날을 계약일로 합니다.',
    ...waitingSentences(covers),
  );
}
