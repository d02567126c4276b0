import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Bone, Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useMeta } from '../../services/meta';
import { CatalogSummary } from './CatalogSummary';

function Content(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, isError, refetch } = useMeta();

  if (data?.productCount === 0) {
    return (
      <EmptyState
        icon="database"
        title={t('settings.sources.empty')}
        message={t('settings.sources.emptyMessage')}
      />
    );
  }
  if (data) return <CatalogSummary meta={data} />;
  if (!online) return <OfflineBanner />;
  if (isError) return <ErrorState onRetry={refetch} />;
  return (
    <Skeleton>
      <Bone height={104} />
      <Bone width="30%" height={24} />
      <Bone height={48} />
      <Bone height={48} />
    </Skeleton>
  );
}

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.sources.title')} />} contentStyle={styles.content}>
      <Text color="muted">{t('settings.sources.intro')}</Text>
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, paddingTop: space.sm } });
