import type { PolicyState, Product } from '@naranhi/core/lib/catalog';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Header } from '../../components/Header';
import { NoPolicy } from '../../components/NoPolicy';
import { ProductFailure } from '../../components/ProductFailure';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useAndroidBack } from '../../components/useAndroidBack';
import type { RootScreenProps } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { useProduct } from '../../services/products';
import { ClauseSearch } from './ClauseSearch';
import { PageSkeleton } from './PageSkeleton';
import { PolicyDocument } from './PolicyDocument';

const VIEWS = ['document', 'clauses'] as const;
type PolicyView = (typeof VIEWS)[number];

// In a browser, the Tab key still reaches what is merely transparent.
const HIDDEN = Platform.select<ViewStyle>({
  web: { visibility: 'hidden' } as ViewStyle,
  default: { opacity: 0, pointerEvents: 'none' },
});

export function PolicyScreen({ route }: RootScreenProps<'Policy'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { productId, page = 1, showClauses } = route.params;
  const { detail, isLoading, failure, retry } = useProduct(productId);
  const header = <Header title={detail?.product.name ?? t('policy.title')} />;

  if (!detail) {
    return (
      <Screen header={header}>
        {isLoading ? <PageSkeleton /> : <ProductFailure failure={failure} onRetry={retry} />}
      </Screen>
    );
  }
  const { product } = detail;
  if (product.policy.status !== 'ready') {
    return (
      <Screen header={header}>
        <NoPolicy product={product} problem={product.policy.status} device={device} />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <Reader
        key={`${productId} ${page}`}
        product={product}
        policy={product.policy}
        firstPage={page}
        firstView={showClauses ? 'clauses' : 'document'}
      />
    </Screen>
  );
}

interface ReaderProps {
  product: Product;
  policy: Extract<PolicyState, { status: 'ready' }>;
  firstPage: number;
  firstView: PolicyView;
}

function Reader({ product, policy, firstPage, firstView }: ReaderProps): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState(firstPage);
  const [view, setView] = useState(firstView);
  const [isClauseOpen, setIsClauseOpen] = useState(false);

  function showView(nextView: PolicyView): void {
    Keyboard.dismiss();
    setView(nextView);
    setIsClauseOpen(false);
  }

  function openClause(clausePage: number): void {
    showView('document');
    setPage(clausePage);
    setIsClauseOpen(true);
  }

  useAndroidBack(isClauseOpen, () => showView('clauses'));

  return (
    <>
      <View style={styles.switcher}>
        <Segmented
          label={t('policy.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`policy.views.${value}`) }))}
          value={view}
          onChange={showView}
        />
      </View>
      <View style={styles.fill}>
        <Pane active={view === 'document'}>
          <PolicyDocument
            product={product}
            version={policy.version}
            pageCount={policy.pageCount}
            page={Math.min(page, policy.pageCount)}
            onPageChange={setPage}
          />
        </Pane>
        <Pane active={view === 'clauses'}>
          <ClauseSearch productId={product.id} version={policy.version} onOpen={openClause} />
        </Pane>
      </View>
    </>
  );
}

/** Loads nothing until first shown. After that it hides at full size, and so keeps its place. */
function Pane({ active, children }: { active: boolean; children: ReactNode }): ReactNode {
  const [shown, setShown] = useState(active);
  if (active && !shown) setShown(true);
  return (
    shown && (
      <View aria-hidden={!active} style={[StyleSheet.absoluteFill, !active && HIDDEN]}>
        {children}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  fill: { flex: 1 },
});
