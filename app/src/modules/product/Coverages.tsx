import type { CoverageItem, ProductDetail } from '@naranhi/core/lib/catalog';
import { coverageLabel } from '@naranhi/core/lib/taxonomy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitRow } from '../../components/BenefitRow';
import { Tag, TagRow } from '../../components/Tag';
import { useLanguage } from '../../lib/i18n';
import { Fold } from './Fold';
import { Section } from './Section';

function Benefits({ items, after }: { items: CoverageItem[]; after: number }): ReactElement {
  return (
    <Fold after={after}>
      {items.map((item, index) => (
        <BenefitRow key={index} item={item} />
      ))}
    </Fold>
  );
}

export function Coverages({
  detail: { product, coverages },
}: {
  detail: ProductDetail;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const main = coverages.filter((item) => !item.optional);
  const riders = coverages.filter((item) => item.optional);
  const ridersCostExtra = product.basis.scope === 'mainContract';

  return (
    <>
      {main.length > 0 ? (
        <Section title={t('product.coverage.title')}>
          <Benefits items={main} after={5} />
        </Section>
      ) : (
        <Section
          title={t('product.coverage.title')}
          note={riders.length === 0 ? t('product.coverage.none') : undefined}
        >
          <TagRow>
            {product.coverageTypes
              .filter((type) => !product.optionalCoverageTypes.includes(type))
              .map((type) => (
                <Tag key={type} label={coverageLabel(type, language)} />
              ))}
          </TagRow>
        </Section>
      )}
      {riders.length > 0 && (
        <Section
          title={t('product.coverage.riders')}
          note={t(ridersCostExtra ? 'product.coverage.ridersExtra' : 'product.coverage.ridersNote')}
        >
          <Benefits items={riders} after={3} />
        </Section>
      )}
    </>
  );
}
