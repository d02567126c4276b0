import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../lib/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** The title repeats a heading in the content, so screen readers skip it. */
  isTitleRedundant?: boolean;
  leading?: 'back' | 'close';
  /** Controls at the trailing edge. */
  actions?: ReactNode;
}

/** The bar of a stacked screen. */
export function Header({
  title,
  isTitleRedundant,
  leading = 'back',
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={leading === 'back' ? 'chevron-left' : 'x'}
        size={26}
        label={t(`common.${leading}`)}
        onPress={navigation.goBack}
      />
      <View aria-hidden={isTitleRedundant} style={styles.titles}>
        {title ? (
          <Text role="heading" variant="heading" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The title of a tab. It goes inside the content, within the gutters, and scrolls with it. */
export function LargeHeader({ title, subtitle, actions }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.large}>
      <View style={styles.largeRow}>
        <Text role="heading" variant="display" style={styles.titles}>
          {title}
        </Text>
        {actions ? <View style={styles.largeActions}>{actions}</View> : null}
      </View>
      {subtitle ? <Text color="muted">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  titles: { flex: 1 },
  large: { paddingTop: space.xl, paddingBottom: space.lg, gap: 2 },
  largeRow: { flexDirection: 'row', alignItems: 'center' },
  largeActions: { flexDirection: 'row', marginVertical: -space.sm, marginRight: -space.md },
});
