import type { ProductDetail } from '@naranhi/core/lib/catalog';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PersonSheet } from '../../components/PersonSheet';
import { CopyNotice, ProductFailure } from '../../components/ProductFailure';
import { Screen } from '../../components/Screen';
import { Bone, Skeleton } from '../../components/Skeleton';
import { useToast } from '../../components/Toast';
import { compareProducts, rowDiffers } from '../../lib/comparison';
import { comparisonText } from '../../lib/comparisonText';
import { formatPerson } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { nearestQuoted, personOf } from '../../lib/person';
import { useRootNavigation, type RootScreenProps } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { usePriceRequest } from '../../services/priceRequest';
import { useProducts } from '../../services/products';
import { ComparisonTable } from './ComparisonTable';

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const states = useProducts(route.params.productIds);
  const details = states.flatMap((state) => state.detail ?? []);
  const retry = (): void => states.forEach((state) => state.failure && state.retry());

  if (details.length < states.length) {
    const failed = states.find((state) => !state.detail && state.failure);
    return (
      <Screen header={<Header title={t('compare.title')} />}>
        {failed ? <ProductFailure failure={failed.failure} onRetry={retry} /> : <CompareSkeleton />}
      </Screen>
    );
  }

  const copies = states.filter((state) => state.isCached);
  const [oldest] = copies.flatMap((state) => state.fetchedAt ?? []).sort();
  return (
    <LoadedComparison
      details={details}
      notice={
        oldest && (
          <CopyNotice fetchedAt={oldest} failure={copies[0]?.failure ?? null} onRetry={retry} />
        )
      }
    />
  );
}

function LoadedComparison({
  details,
  notice,
}: {
  details: ProductDetail[];
  notice: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const toast = useToast();
  const { device, review } = useServices();
  const products = details.map((detail) => detail.product);
  const [request, changeRequest] = usePriceRequest(products.map((product) => product.id));
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const [asking, setAsking] = useState(false);

  const person = personOf(request);
  const quoted = person && nearestQuoted(details, person);
  const comparison = compareProducts(details, request, language);

  // Counted on leaving, so that the store's prompt never covers a comparison.
  useEffect(
    () => navigation.addListener('beforeRemove', () => review.record('comparison')),
    [navigation, review],
  );

  function share(): void {
    device
      .share(comparisonText(products, comparison, person, language))
      .catch(() => toast({ message: t('compare.shareFailed') }));
  }

  const controls = (
    <>
      {notice}
      <View style={styles.controls}>
        <Chip
          selected
          icon="chevron-down"
          label={
            person
              ? t('saved.pricedFor', { person: formatPerson(person, language) })
              : t('product.person.choose')
          }
          onPress={() => setAsking(true)}
        />
        <Chip
          role="switch"
          icon={differencesOnly ? 'check' : undefined}
          label={t('compare.differencesOnly')}
          selected={differencesOnly}
          onPress={() => setDifferencesOnly(!differencesOnly)}
        />
      </View>
    </>
  );

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('compare.title')}
          actions={<IconButton icon="share" label={t('compare.share')} onPress={share} />}
        />
      }
    >
      <ComparisonTable
        products={products}
        rows={differencesOnly ? comparison.rows.filter(rowDiffers) : comparison.rows}
        controls={controls}
        onOpen={(productId) => navigation.navigate('Product', { productId, priceFor: request })}
      >
        {comparison.notices.length > 0 && (
          <Notice tone="caution" message={comparison.notices.join(' ')} />
        )}
        {quoted && (
          <Notice
            message={t('compare.allQuoted', { person: formatPerson(quoted, language) })}
            action={{
              label: t('product.person.showFor', { person: formatPerson(quoted, language) }),
              onPress: () => changeRequest(quoted),
            }}
          />
        )}
      </ComparisonTable>
      {asking && (
        <PersonSheet initial={request} onChange={changeRequest} onClose={() => setAsking(false)} />
      )}
    </Screen>
  );
}

function CompareSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone width="35%" height={32} />
      {[64, 72, 48, 48, 48].map((height, index) => (
        <View key={index} style={styles.controls}>
          <Bone width="48%" height={height} />
          <Bone width="48%" height={height} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
