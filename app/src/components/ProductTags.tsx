import type { ProductSummary } from '@naranhi/core/lib/catalog';
import type { CoverageType } from '@naranhi/core/lib/taxonomy';
import type { ReactElement } from 'react';
import { useLanguage } from '../lib/i18n';
import { productTags } from '../lib/productTags';
import { Tag, TagRow } from './Tag';

interface ProductTagsProps {
  product: ProductSummary;
  /** The coverages searched for, which are shown first. */
  wanted?: readonly CoverageType[];
}

export function ProductTags({ product, wanted = [] }: ProductTagsProps): ReactElement {
  const tags = productTags(product, wanted, useLanguage());
  return (
    <TagRow>
      {tags.map((tag, index) => (
        // Keyed by position, so that a recycled row reuses its views.
        <Tag key={index} {...tag} />
      ))}
    </TagRow>
  );
}
