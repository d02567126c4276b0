import type { ProductDetail } from '@naranhi/core/lib/catalog';
import { choosePrice, type PriceRequest } from '@naranhi/core/lib/price';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { CopyNotice, ProductFailure } from '../../components/ProductFailure';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { Bone, Skeleton } from '../../components/Skeleton';
import { personOf } from '../../lib/person';
import { useRootNavigation, type RootScreenProps } from '../../lib/routes';
import { space, useLargeText } from '../../lib/theme';
import { useServices } from '../../services/context';
import { usePriceRequest } from '../../services/priceRequest';
import { useProduct } from '../../services/products';
import { useIsSaved } from '../../services/saved';
import { Coverages } from './Coverages';
import { Facts } from './Facts';
import { PremiumCard } from './PremiumCard';
import { PremiumsByAge } from './PremiumsByAge';
import { ProductActions } from './ProductActions';
import { ProductTitle } from './ProductTitle';
import { ReferenceFigures } from './ReferenceFigures';
import { Source } from './Source';

/** Past this offset the product name has left the viewport, and the header shows it. */
const TITLE_SCROLL_OFFSET = 72;

export function ProductScreen({ route }: RootScreenProps<'Product'>): ReactElement {
  const { productId, priceFor } = route.params;
  const { detail, fetchedAt, isLoading, isCached, failure, retry } = useProduct(productId);

  if (!detail) {
    return (
      <Screen header={<Header />}>
        {isLoading ? <ProductSkeleton /> : <ProductFailure failure={failure} onRetry={retry} />}
      </Screen>
    );
  }
  return (
    <LoadedProduct
      // A reminder can open another product in this same screen.
      key={productId}
      detail={detail}
      priceFor={priceFor}
      notice={
        isCached &&
        fetchedAt && <CopyNotice fetchedAt={fetchedAt} failure={failure} onRetry={retry} />
      }
    />
  );
}

interface LoadedProductProps {
  detail: ProductDetail;
  priceFor: PriceRequest | undefined;
  notice: ReactNode;
}

function LoadedProduct({ detail, priceFor, notice }: LoadedProductProps): ReactElement {
  const { product } = detail;
  const [request, changeRequest] = usePriceRequest([product.id], priceFor);
  const [isScrolled, setIsScrolled] = useState(false);
  const price = choosePrice(product, detail.premiums, request);
  // With large text, a fixed bar of three buttons would fill half the screen.
  const actionsScroll = useLargeText();
  const actions = <ProductActions product={product} />;

  return (
    <Screen
      header={
        <Header
          title={isScrolled ? product.name : undefined}
          isTitleRedundant
          actions={<HeaderActions productId={product.id} request={request} />}
        />
      }
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
      }
      footer={!actionsScroll && actions}
      contentStyle={styles.content}
    >
      {notice}
      <ProductTitle product={product} />
      <PremiumCard detail={detail} request={request} price={price} onChange={changeRequest} />
      {actionsScroll && actions}
      <PremiumsByAge detail={detail} person={personOf(request)} price={price} />
      <ReferenceFigures product={product} />
      <Coverages detail={detail} />
      <Facts detail={detail} />
      <Source product={product} />
    </Screen>
  );
}

function HeaderActions({
  productId,
  request,
}: {
  productId: string;
  request: PriceRequest;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const services = useServices();
  const isSaved = useIsSaved(productId);
  return (
    <>
      <IconButton
        icon="bell-plus"
        size={24}
        label={t('product.actions.remind')}
        onPress={() => navigation.navigate('ReminderForm', { productId })}
      />
      <SaveButton services={services} productId={productId} priceFor={request} isSaved={isSaved} />
    </>
  );
}

function ProductSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone width="25%" />
      <Bone width="85%" height={24} />
      <Bone width="55%" height={20} />
      <Bone height={140} />
      <Bone width="35%" height={22} />
      <Bone height={180} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
