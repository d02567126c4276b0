import type { Period, RefundType, SaleStatus, SalesChannel } from '@naranhi/core/lib/catalog';
import type { SpecificCoverage } from '@naranhi/core/lib/taxonomy';
import { HEALTH_PLANS } from './healthPlans';
import { INSURERS, type SampleInsurer } from './insurers';
import { LIFE_PLANS } from './lifePlans';
import type { Amounts, Plan } from './plan';
import { createRandom, type Random } from './random';
import { PINNED_TRAITS } from './showcase';
import { termText } from './wording';

export interface Traits {
  saleStatus: SaleStatus;
  refundType: RefundType;
  /** What is disclosed of the price. A `sparse` disclosure leaves most other fields out too. */
  disclosure: 'everyAge' | 'oneAge' | 'none' | 'sparse' | 'yearly' | 'single' | 'dollar';
  hasPolicy: boolean;
  editionCount: number;
  nameIndex: number;
}

/** One listed product. Editions differ in term or sales channel, and share a policy document. */
export interface Edition {
  id: string;
  name: string;
  term: Period;
  channel: SalesChannel;
}

export interface Cover {
  type: SpecificCoverage;
  amount: number | string;
}

/** One insurer's version of a plan. */
export interface Offer extends Traits {
  key: string;
  insurer: SampleInsurer;
  plan: Plan;
  name: string;
  disclosedAt: string;
  main: Cover[];
  riders: Cover[];
  editions: Edition[];
}

const SHARE_OF_PLANS_SOLD = 47;
const REFUND_LABELS: Partial<Record<RefundType, string>> = {
  lowSurrender: '(해약환급금 미지급형)',
  maturity: '(만기환급형)',
};
const PAYMENT_LABELS: Partial<Record<Traits['disclosure'], string>> = {
  single: '(일시납)',
  dollar: '(달러형)',
};
const CHANNEL_LABELS = { online: '온라인', agent: '대면', phone: 'TM', bank: '방카' };

function drawTraits(plan: Plan, random: Random): Traits {
  const partly = random.pick(['oneAge', 'oneAge', 'oneAge', 'none', 'sparse', 'yearly'] as const);
  const disclosure = random.chance(17) ? partly : 'everyAge';
  return {
    saleStatus: random.chance(9) ? 'discontinued' : 'onSale',
    refundType: random.pick(plan.refunds),
    disclosure,
    hasPolicy: disclosure !== 'sparse',
    editionCount: random.pick([2, 3, 3]),
    nameIndex: random.int(0, plan.names.length - 1),
  };
}

function drawEditions(offer: Omit<Offer, 'editions'>, random: Random): Edition[] {
  const { terms } = offer.plan;
  const channels: (keyof typeof CHANNEL_LABELS)[] = offer.name.includes('다이렉트')
    ? ['online', 'phone']
    : ['online', 'agent', random.pick(['phone', 'bank'] as const)];
  const channel = random.pick(channels);
  const kinds =
    terms.length > 1
      ? terms.map((term) => ({ term, channel, label: termText(term) }))
      : channels.map((each) => ({ term: terms[0]!, channel: each, label: CHANNEL_LABELS[each] }));
  return kinds.slice(0, offer.editionCount).map(({ label, ...edition }, index) => ({
    ...edition,
    id: `${offer.key}-${index + 1}`,
    name: offer.editionCount > 1 ? `${offer.name} ${label}` : offer.name,
  }));
}

function coversOf(amounts: Amounts = {}): Cover[] {
  return Object.entries(amounts).map(([type, amount]) => ({
    type: type as SpecificCoverage,
    amount,
  }));
}

function drawOffer(insurer: SampleInsurer, plan: Plan): Offer | null {
  const key = `${insurer.key}-${plan.key}`;
  const random = createRandom(key);
  const pinned = PINNED_TRAITS[`${key}-1`];
  if (plan.sector && plan.sector !== insurer.sector) return null;
  if (!pinned && !random.chance(SHARE_OF_PLANS_SOLD)) return null;

  const traits = { ...drawTraits(plan, random), ...pinned };
  const label = PAYMENT_LABELS[traits.disclosure] ?? REFUND_LABELS[traits.refundType] ?? '';
  const year = traits.saleStatus === 'onSale' ? 2026 : random.int(2019, 2024);
  const main = coversOf(plan.main);
  const offer = {
    ...traits,
    key,
    insurer,
    plan,
    name: `${insurer.brand} ${plan.names[traits.nameIndex]}${traits.disclosure === 'sparse' ? '' : label}`,
    disclosedAt: `${year}-${String(random.int(1, 12)).padStart(2, '0')}-01`,
    main:
      traits.disclosure === 'dollar'
        ? main.map(({ type }) => ({ type, amount: '5만 달러' }))
        : main,
    riders: coversOf(plan.riders).filter((_, index) => index === 0 || pinned || random.chance(60)),
  };
  return { ...offer, editions: drawEditions(offer, random) };
}

export function drawOffers(): Offer[] {
  const plans = [...HEALTH_PLANS, ...LIFE_PLANS];
  return INSURERS.flatMap((insurer) => plans.flatMap((plan) => drawOffer(insurer, plan) ?? []));
}
