import type { Product } from '@naranhi/core/lib/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { makeStyles, space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useServices } from '../../services/context';
import { PageControls } from './PageControls';
import { PageSkeleton } from './PageSkeleton';

interface PolicyDocumentProps {
  product: Product;
  version: string;
  pageCount: number;
  page: number;
  onPageChange: (page: number) => void;
}

export function PolicyDocument({
  product,
  version,
  pageCount,
  page,
  onPageChange,
}: PolicyDocumentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { api, pdf } = useServices();
  const online = useOnline();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && status === 'failed') setStatus('loading');
  }

  // The viewer is unmounted here, so the next attempt downloads afresh.
  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        {!online && <OfflineBanner />}
        <ErrorState title={t('policy.loadFailed')} onRetry={() => setStatus('loading')} />
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.viewer}>
        <pdf.View
          url={api.policyUrl(product.id)}
          version={version}
          page={page}
          label={t('policy.documentOf', { name: product.name })}
          onLoad={() => setStatus('ready')}
          onPageChange={onPageChange}
          onError={() => setStatus('failed')}
        />
        {status === 'loading' && (
          <View style={[StyleSheet.absoluteFill, styles.loading]}>
            <PageSkeleton />
          </View>
        )}
      </View>
      <PageControls
        page={page}
        total={pageCount}
        disabled={status === 'loading'}
        onChange={onPageChange}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.fill },
  loading: { paddingHorizontal: space.gutter, backgroundColor: colors.background },
  failure: { flexGrow: 1, paddingHorizontal: space.gutter },
}));
