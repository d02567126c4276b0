import type { SearchItem, SearchQuery } from '@naranhi/core/lib/contract/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriceBlock } from '../../components/PriceBlock';
import { ProductTags } from '../../components/ProductTags';
import { SaveButton } from '../../components/SaveButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { insurerLabel, joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { useRootNavigation } from '../../lib/routes';
import { makeStyles, space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { useIsSaved } from '../../services/saved';

interface ResultRowProps {
  item: SearchItem;
  query: SearchQuery;
}

export function ResultRow({ item, query }: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const services = useServices();
  const isSaved = useIsSaved(item.id);
  const { age, gender, paymentPeriodYears, maxPremiumKrw } = query;
  // A lookup by name is for nobody in particular.
  const priceFor = gender && { age, gender, paymentPeriodYears, maxPremiumKrw };

  return (
    <View testID="result" style={styles.row}>
      <Touchable
        testID={`open:${item.id}`}
        onPress={() => navigation.navigate('Product', { productId: item.id, priceFor })}
        style={styles.body}
      >
        <View style={styles.names}>
          <Text variant="caption" color="muted">
            {joinFacts([
              insurerLabel(item.insurerName, language),
              item.source === 'sample' && t('terms.sample'),
            ])}
          </Text>
          <Text variant="subheading">{item.name}</Text>
        </View>
        <PriceBlock price={item} renewalType={item.renewalType} forNobody={!priceFor} />
        <ProductTags product={item} wanted={query.coverageTypes} />
      </Touchable>
      <View style={styles.save}>
        <SaveButton
          services={services}
          productId={item.id}
          productName={item.name}
          priceFor={priceFor ?? {}}
          isSaved={isSaved}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { marginHorizontal: space.gutter, borderBottomWidth: 1, borderBottomColor: colors.line },
  body: { gap: 6, paddingVertical: 14 },
  names: { gap: 2, paddingRight: space.xxl },
  save: { position: 'absolute', top: 2, right: -space.md },
}));
