import type { Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, TagRow } from '../../components/Tag';
import { Text } from '../../components/Text';
import { joinFacts } from '../../lib/format';

interface ProductNameProps {
  product: Product;
  small?: boolean;
  /** Takes the name's place, and is cut to fit. */
  shortName?: string;
  oneLine?: boolean;
}

export function ProductName({
  product,
  small,
  shortName,
  oneLine,
}: ProductNameProps): ReactElement {
  const { t } = useTranslation();
  const shortened = shortName !== undefined;
  const nameLines = oneLine ? 1 : 2;
  return (
    <View>
      {!oneLine && (
        <Text variant="caption" color="muted" numberOfLines={shortened ? 1 : undefined}>
          {joinFacts([product.insurerName, product.source === 'sample' && t('terms.sample')])}
        </Text>
      )}
      <Text
        variant={small ? 'caption' : 'body'}
        weight="semibold"
        numberOfLines={shortened ? nameLines : undefined}
      >
        {shortName ?? product.name}
      </Text>
      {product.saleStatus === 'discontinued' && !shortened && (
        <TagRow>
          <Tag tone="danger" label={t('terms.saleStatus.discontinued')} />
        </TagRow>
      )}
    </View>
  );
}
