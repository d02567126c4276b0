import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from './Notice';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      role="alert"
      tone="caution"
      icon="wifi-off"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
      style={style}
    />
  );
}
