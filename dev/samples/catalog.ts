import type { CoverageItem, PremiumBasis, PremiumRow, Product } from '@naranhi/core/lib/catalog';
import { resolveInsurer } from '@naranhi/core/lib/insurers';
import { categoryOf, COVERAGE_TYPES, isCategory } from '@naranhi/core/lib/taxonomy';
import type { CoverageType } from '@naranhi/core/lib/taxonomy';
import { BENEFITS } from './benefits';
import type { Cover, Edition, Offer } from './offers';
import { disclosedPrices, gendersOf, paymentPeriodsOf, priceIndexOf } from './premiums';
import { createRandom } from './random';

type SampleProduct = Omit<Product, 'policy' | 'updatedAt'> & { policyFile: string | null };

/** The contents of a catalog.json. */
export interface SampleCatalog {
  products: SampleProduct[];
  premiums: PremiumRow[];
  coverages: CoverageItem[];
}

export function policyFileOf(offer: Offer): string {
  return `policies/${offer.key}.pdf`;
}

function typesOf(covers: Cover[]): CoverageType[] {
  return COVERAGE_TYPES.filter((each) =>
    covers.some(({ type }) => each === type || each === categoryOf(type)),
  );
}

function sumOf({ amount }: Cover): Pick<CoverageItem, 'amountKrw' | 'amountText'> {
  return typeof amount === 'number'
    ? { amountKrw: amount * 10_000, amountText: null }
    : { amountKrw: null, amountText: amount };
}

function basisOf(offer: Offer, edition: Edition): PremiumBasis {
  const { amountKrw, amountText } = sumOf(offer.main[0]!);
  return {
    sumInsuredKrw: amountKrw,
    sumInsuredText: amountText,
    term: edition.term,
    payment: offer.disclosure === 'single' ? { kind: 'single' } : null,
    scope: offer.riders.length > 0 ? 'mainContract' : 'wholePlan',
  };
}

function noteOf({ plan, refundType, riders }: Offer): string | null {
  const notes = [
    riders.length > 0 && '예시 보험료는 주계약 기준이며, 특약을 더하면 보험료가 늘어납니다.',
    plan.renewable && '갱신할 때 나이와 위험률을 다시 반영하므로 보험료가 오를 수 있습니다.',
    refundType === 'lowSurrender' && '납입기간 중에 해지하면 해약환급금이 없습니다.',
    plan.underwriting === 'simplified' && '간편심사 상품은 일반심사 상품보다 보험료가 높습니다.',
  ];
  return notes.filter(Boolean).join('\n') || null;
}

function productOf(offer: Offer, edition: Edition): Omit<SampleProduct, 'referencePremiums'> {
  const { insurer, plan } = offer;
  const genders = gendersOf(offer);
  const coverageTypes = typesOf([...offer.main, ...offer.riders]);
  const serial = createRandom(edition.id).int(1000, 9999);
  const code = `${insurer.key.slice(0, 2)}-${plan.key[0]}${offer.disclosedAt.slice(2, 4)}${serial}`;
  const [F = null, M = null] = (['F', 'M'] as const).map((gender) =>
    genders.includes(gender) ? priceIndexOf(offer, edition, gender) : null,
  );
  return {
    id: edition.id,
    ...resolveInsurer(insurer.name),
    name: edition.name,
    productCode: code.toUpperCase(),
    saleStatus: offer.saleStatus,
    coverageTypes,
    optionalCoverageTypes: coverageTypes.filter((type) => !typesOf(offer.main).includes(type)),
    renewalType: plan.renewable ? 'renewable' : 'nonRenewable',
    renewalCycleYears: plan.renewable && edition.term.kind === 'years' ? edition.term.value : null,
    paymentPeriods: offer.disclosure === 'single' ? [] : paymentPeriodsOf(offer, edition),
    minAge: plan.ages[0],
    maxAge: plan.ages[1],
    genders,
    disclosedAt: offer.disclosedAt,
    refundType: offer.refundType,
    underwritingType: plan.underwriting ?? 'standard',
    salesChannels: [edition.channel],
    source: 'sample',
    disclosureUrl:
      insurer.sector === 'life'
        ? `https://${insurer.key}.example.com/disclosure/view?product=${code}&tab=summary`
        : `https://${insurer.key}.example.com/disclosure/${code}`,
    policyDocUrl: null,
    policyFile: offer.hasPolicy ? policyFileOf(offer) : null,
    basis: basisOf(offer, edition),
    priceIndex: offer.disclosure === 'none' ? null : { F, M },
    sourceNote: noteOf(offer),
    ...(offer.disclosure === 'sparse' && {
      productCode: null,
      coverageTypes: typesOf(offer.main).filter(isCategory),
      optionalCoverageTypes: [],
      renewalType: null,
      renewalCycleYears: null,
      minAge: null,
      maxAge: null,
      disclosedAt: null,
      refundType: null,
      underwritingType: null,
      salesChannels: [],
      priceIndex: null,
      sourceNote: null,
    }),
  };
}

function coveragesOf(offer: Offer, edition: Edition): CoverageItem[] {
  if (offer.disclosure === 'sparse') return [];
  return [...offer.main, ...offer.riders].map((cover) => {
    const { name, limit, waiting, halved } = BENEFITS[cover.type];
    const notes = [limit, waiting && `가입 ${waiting} 뒤부터`, halved && `${halved} 안에는 50%`];
    return {
      productId: edition.id,
      name,
      category: cover.type,
      ...sumOf(cover),
      note: notes.filter(Boolean).join(' · '),
      optional: offer.riders.includes(cover),
    };
  });
}

export function buildCatalog(offers: Offer[]): SampleCatalog {
  const catalog: SampleCatalog = { products: [], premiums: [], coverages: [] };
  for (const offer of offers) {
    for (const edition of offer.editions) {
      const { premiums, referencePremiums } = disclosedPrices(offer, edition);
      catalog.products.push({ ...productOf(offer, edition), referencePremiums });
      catalog.premiums.push(...premiums);
      catalog.coverages.push(...coveragesOf(offer, edition));
    }
  }
  return catalog;
}
