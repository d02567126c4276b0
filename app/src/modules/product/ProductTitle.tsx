import type { Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag, TagRow } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDate, formatRenewal, insurerLabel, joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';

export function ProductTitle({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { saleStatus, disclosedAt } = product;
  const filing = joinFacts([
    product.productCode,
    disclosedAt && t('product.disclosedOn', { date: formatDate(disclosedAt, language) }),
  ]);

  return (
    <View>
      <Text color="muted">{insurerLabel(product.insurerName, language)}</Text>
      <Text role="heading" variant="title" selectable style={styles.name}>
        {product.name}
      </Text>
      <TagRow>
        <Tag
          label={t(`terms.saleStatus.${saleStatus}`)}
          tone={saleStatus === 'onSale' ? 'accent' : 'danger'}
        />
        <Tag
          label={formatRenewal(product, language)}
          tone={product.renewalType === 'renewable' ? 'caution' : 'neutral'}
        />
        {product.source === 'sample' && <Tag label={t('terms.sample')} />}
        {filing ? (
          <Text variant="caption" color="muted" style={styles.filing}>
            {filing}
          </Text>
        ) : null}
      </TagRow>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 2, marginBottom: 6 },
  filing: { flexShrink: 1 },
});
