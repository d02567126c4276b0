import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space } from '../lib/theme';

interface PickerFrameProps {
  invalid?: boolean;
  children: ReactNode;
}

/** The outline of a field that opens something to choose from. */
export function PickerFrame({ invalid, children }: PickerFrameProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.frame, invalid && styles.invalid]}>{children}</View>;
}

/** What such a field shows: the current choice. */
export function PickerFace({ icon, text }: { icon?: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.face}>
      {icon && <Icon name={icon} size={20} color="muted" />}
      <Text variant="subheading" weight="regular" style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-down" size={20} color="muted" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { borderRadius: radius.md, borderWidth: 1, borderColor: colors.outline },
  invalid: { borderColor: colors.danger },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
}));
