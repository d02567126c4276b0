import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { NoPolicy } from '../../components/NoPolicy';
import { ProductFailure } from '../../components/ProductFailure';
import { Screen } from '../../components/Screen';
import { Bone, Skeleton } from '../../components/Skeleton';
import type { RootScreenProps } from '../../lib/routes';
import { useServices } from '../../services/context';
import { useProduct } from '../../services/products';
import { Conversation } from './Conversation';

export function QuestionsScreen({ route }: RootScreenProps<'Questions'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { detail, isLoading, failure, retry } = useProduct(route.params.productId);

  if (!detail) {
    return (
      <Screen header={<Header title={t('questions.title')} />}>
        {isLoading ? (
          <Skeleton>
            <Bone width="60%" height={24} />
            <Bone />
            <Bone height={48} />
            <Bone height={48} />
          </Skeleton>
        ) : (
          <ProductFailure failure={failure} onRetry={retry} />
        )}
      </Screen>
    );
  }
  const { product } = detail;
  if (product.policy.status !== 'ready') {
    return (
      <Screen header={<Header title={product.name} />}>
        <NoPolicy product={product} problem={product.policy.status} device={device} />
      </Screen>
    );
  }
  return <Conversation key={product.id} product={product} policyVersion={product.policy.version} />;
}
