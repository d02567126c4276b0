import type { SearchItem, SearchQuery } from '@naranhi/core/lib/contract/products';
import { shortCoverageLabel } from '@naranhi/core/lib/taxonomy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriceBlock } from '../../components/PriceBlock';
import { ProductRowTitle } from '../../components/ProductRowTitle';
import { ProductTags } from '../../components/ProductTags';
import { SaveButton } from '../../components/SaveButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../lib/i18n';
import { useRootNavigation } from '../../lib/routes';
import { makeStyles, space } from '../../lib/theme';
import { findUnpricedRiders } from '../../lib/unpricedRiders';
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
  const unpricedRiders = findUnpricedRiders(item, query.coverageTypes ?? []);
  // A lookup by name is for nobody in particular.
  const priceFor = gender && { age, gender, paymentPeriodYears, maxPremiumKrw };

  return (
    <View testID="result" style={styles.row}>
      <Touchable
        testID={`open:${item.id}`}
        onPress={() => navigation.navigate('Product', { productId: item.id, priceFor })}
        style={styles.body}
      >
        <ProductRowTitle product={item} />
        <PriceBlock price={item} renewalType={item.renewalType} forNobody={!priceFor} />
        {unpricedRiders.length > 0 && (
          <Text variant="caption" weight="semibold" color="caution">
            {t('price.riderExcluded', {
              coverages: unpricedRiders
                .map((type) => shortCoverageLabel(type, language))
                .join(', '),
            })}
          </Text>
        )}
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
  save: { position: 'absolute', top: 2, right: -space.md },
}));
