import type { Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { formatBasis, formatReference } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { Fold } from './Fold';
import { Section } from './Section';

/** Yearly, single and dollar figures, and those of no stated age. */
export function ReferenceFigures({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (product.referencePremiums.length === 0) return null;
  return (
    <Section title={t('product.premium.references')} note={t('product.premium.referencesNote')}>
      <Fold after={4}>
        {product.referencePremiums.map((figure, index) => (
          <ListRow
            key={index}
            title={formatReference(figure, language)}
            description={formatBasis({ ...figure, basis: figure.basis ?? product.basis }, language)}
          />
        ))}
      </Fold>
    </Section>
  );
}
