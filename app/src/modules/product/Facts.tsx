import type { ProductDetail } from '@naranhi/core/lib/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { termsAround, type GlossaryTerm } from '../../lib/glossary';
import { useLanguage } from '../../lib/i18n';
import { productFacts } from '../../lib/productFacts';
import { space } from '../../lib/theme';
import { FactRow } from './FactRow';
import { Section } from './Section';

/** The product's terms and conditions, each of which a tap explains. */
export function Facts({ detail }: { detail: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const [explained, explain] = useState<GlossaryTerm | null>(null);
  const facts = productFacts(detail.product, useLanguage());
  const rows = [
    facts.renewal,
    ...(detail.product.renewalType === 'renewable' ? [facts.renewalCycle] : []),
    facts.paymentPeriods,
    facts.entryAge,
    facts.genders,
    facts.refund,
    facts.underwriting,
    facts.channels,
    facts.code,
    facts.priceIndex,
  ];

  return (
    <>
      <Section title={t('product.facts.title')}>
        {rows.map((fact) => (
          <FactRow key={fact.label} {...fact} onExplain={explain} />
        ))}
        {facts.priceIndex.value !== null && (
          <Text variant="caption" color="muted" style={styles.note}>
            {t('product.facts.priceIndexNote')}
          </Text>
        )}
      </Section>
      <Section title={t('glossary.title')}>
        <ChipRow>
          {termsAround(detail).map((term) => {
            const name = t(`glossary.name.${term}`);
            return (
              <Chip
                key={term}
                label={name}
                aria-label={t('glossary.explain', { term: name })}
                onPress={() => explain(term)}
              />
            );
          })}
        </ChipRow>
      </Section>
      {explained && (
        <Sheet visible title={t(`glossary.name.${explained}`)} onClose={() => explain(null)}>
          <Text>{t(`glossary.meaning.${explained}`)}</Text>
          <Text variant="caption" color="muted">
            {t('glossary.general')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: space.sm } });
