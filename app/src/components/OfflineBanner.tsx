import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useLargeText } from '../lib/theme';
import { Notice } from './Notice';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string;
  /** It does not scroll, so with large text it shrinks to its title. */
  pinned?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ message, pinned, style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const title = t('common.offline.title');
  const isCompact = useLargeText() && pinned;
  return (
    <Notice
      role="alert"
      tone="caution"
      icon="wifi-off"
      title={isCompact ? undefined : title}
      message={isCompact ? title : (message ?? t('common.offline.message'))}
      style={style}
    />
  );
}
