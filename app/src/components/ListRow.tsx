import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space, useLargeText } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  trailing,
  danger,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'muted'} />}
      <View style={styles.words}>
        <Text weight="semibold" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {value && stacked ? <Text color="muted">{value}</Text> : null}
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {value && !stacked ? (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && !danger && <Icon name="chevron-right" size={20} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%' },
}));
