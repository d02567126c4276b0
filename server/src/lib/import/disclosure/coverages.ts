import type { Product } from '@naranhi/core/lib/catalog';
import {
  categoryOf,
  COVERAGE_TYPES,
  isCategory,
  type CoverageType,
} from '@naranhi/core/lib/taxonomy';
import { cleanLine } from '@naranhi/core/utils/text';
import { parseWon } from '../amount';
import type { ProductDraft } from '../batch';
import { tagBenefit } from './benefitTags';

export interface Benefit {
  name: string;
  /** The event on which it pays, or empty. */
  reason: string;
  amount: string;
  rider: boolean;
}

type Coverages = Pick<ProductDraft, 'coverages'> &
  Pick<Product, 'coverageTypes' | 'optionalCoverageTypes'>;

function tagsOf(benefit: Benefit, listed: CoverageType | null): CoverageType[] {
  const tags = tagBenefit(benefit.name, benefit.reason);
  // Only the listing tells whether a plain death benefit is for a term or for life.
  const life = !benefit.rider && (listed === 'death.term' || listed === 'death.whole');
  return life ? tags.map((type) => (type === 'death' ? listed : type)) : tags;
}

function provides(tags: CoverageType[], type: CoverageType): boolean {
  return tags.some((tag) => tag === type || categoryOf(tag) === type);
}

/** A product's benefits and tags. `listed` is the coverage under which its source files it. */
export function readCoverages(benefits: Benefit[], listed: CoverageType | null): Coverages {
  const tagged = benefits.map((benefit) => ({ ...benefit, tags: tagsOf(benefit, listed) }));
  const main = tagged.flatMap(({ rider, tags }) => (rider ? [] : tags));
  const riders = tagged.flatMap(({ rider, tags }) => (rider ? tags : []));

  const coverageTypes = COVERAGE_TYPES.filter((type) => {
    if (type === listed) return true;
    const tags = provides(main, type) ? main : riders;
    const hasSpecifics = tags.some((tag) => !isCategory(tag) && categoryOf(tag) === type);
    return tags.includes(type) && !hasSpecifics;
  });

  return {
    coverageTypes,
    optionalCoverageTypes: coverageTypes.filter(
      (type) => provides(riders, type) && !provides(main, type),
    ),
    coverages: tagged.map(({ name, reason, amount, rider, tags }) => {
      const amountKrw = parseWon(amount);
      return {
        name: cleanLine(name),
        category: tags[0] ?? null,
        amountKrw: amountKrw || null,
        amountText: amountKrw === null && amount !== '' ? amount : null,
        note: reason || null,
        optional: rider,
      };
    }),
  };
}
