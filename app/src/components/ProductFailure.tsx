import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../lib/format';
import { useLanguage } from '../lib/i18n';
import type { FailureKind } from '../lib/ports/api';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';

interface ProductFailureProps {
  failure: FailureKind | null;
  onRetry: () => void;
}

/** Fills a screen whose product could not be loaded and has no stored copy. */
export function ProductFailure({ failure, onRetry }: ProductFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (failure === 'unreachable') {
    return (
      <EmptyState
        role="alert"
        icon="wifi-off"
        title={t('common.offline.title')}
        message={t('product.noCopy')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (failure === 'notFound') {
    return (
      <EmptyState
        role="alert"
        icon="search-x"
        title={t('product.gone.title')}
        message={t('product.gone.message')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    );
  }
  return <ErrorState onRetry={onRetry} />;
}

/** Says that a stored copy is on show, and when it was fetched. */
export function CopyNotice({
  fetchedAt,
  failure,
  onRetry,
}: ProductFailureProps & { fetchedAt: string }): ReactElement {
  const { t } = useTranslation();
  const message = t('product.cached', { when: formatDateTime(fetchedAt, useLanguage()) });
  if (failure === 'unreachable') return <OfflineBanner message={message} />;
  if (failure === 'notFound') {
    return <Notice tone="caution" title={t('product.gone.message')} message={message} />;
  }
  return (
    <Notice
      role="alert"
      tone="caution"
      icon="circle-alert"
      title={t('product.refreshFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
