import { GENDERS, type PremiumBasis } from '@naranhi/core/lib/catalog';
import { compareCodeUnits } from '@naranhi/core/utils/text';
import { digest } from '../../../utils/digest';
import { groupBy } from '../../../utils/maps';
import type { ProductDraft, ProductFields } from '../batch';
import { newestFirst, otherGendersKey, type Slice } from './slices';

/** One slice's account of a product. */
interface Sighting {
  key: string;
  asOf: string | null;
  draft: ProductDraft;
}

function widest(pick: (...ages: number[]) => number, ages: (number | null)[]): number | null {
  const known = ages.filter((age) => age !== null);
  return known.length > 0 ? pick(...known) : null;
}

/** The account that most of them give, since benefits can differ by age and gender. */
function commonest(drafts: ProductDraft[]): ProductDraft | undefined {
  const alike = groupBy(drafts, ({ product, coverages }) => digest([product.basis, coverages]));
  return [...alike.values()].sort((a, b) => b.length - a.length)[0]?.[0];
}

/** Joins what each query says of one plan. The order of the sightings makes no difference. */
export function mergeSightings(
  sightings: [Sighting, ...Sighting[]],
  slices: Map<string, Slice>,
): ProductDraft {
  const [newest] = sightings.sort((a, b) => newestFirst(a, b) || compareCodeUnits(a.key, b.key));
  const all = sightings.map(({ draft }) => draft);
  const latest = sightings.filter(({ asOf }) => asOf === newest.asOf).map(({ draft }) => draft);
  const { product, coverages } = commonest(latest) ?? newest.draft;

  const union = <T>(pick: (fields: ProductFields) => T[]): T[] => [
    ...new Set(all.flatMap((draft) => pick(draft.product))),
  ];
  const genders = union((fields) => fields.genders);
  // Queries for men alone do not show that a plan is closed to women.
  const oneSided = sightings
    .map(({ key }) => otherGendersKey(key))
    .every((key) => key && !slices.has(key));
  const commonBasis = digest(product.basis);
  const figures = <T extends { basis?: PremiumBasis }>(pick: (draft: ProductDraft) => T[]): T[] =>
    all.flatMap((draft) =>
      pick(draft).map((figure) => {
        const basis = figure.basis ?? draft.product.basis;
        return { ...figure, basis: digest(basis) === commonBasis ? undefined : basis };
      }),
    );

  return {
    product: {
      ...product,
      disclosedAt: newest.asOf,
      genders: GENDERS.filter((gender) => oneSided || genders.includes(gender)),
      paymentPeriods: union((fields) => fields.paymentPeriods).sort((a, b) => a - b),
      salesChannels: union((fields) => fields.salesChannels),
      referencePremiums: figures((draft) => draft.product.referencePremiums),
      minAge: widest(
        Math.min,
        latest.map((draft) => draft.product.minAge),
      ),
      maxAge: widest(
        Math.max,
        latest.map((draft) => draft.product.maxAge),
      ),
    },
    premiums: figures((draft) => draft.premiums),
    coverages,
  };
}
