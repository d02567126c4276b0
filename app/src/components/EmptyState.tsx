import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../lib/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  action?: ButtonProps;
  role?: 'alert';
  /** Sits between the message and the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  role,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(role === 'alert' && title);
  return (
    <View role={role} style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={28} color="muted" />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
  },
  badge: { padding: 18, borderRadius: radius.pill, backgroundColor: colors.fill },
  words: { alignSelf: 'stretch', gap: space.xs, paddingHorizontal: space.gutter },
  action: { minWidth: 160, maxWidth: '100%', marginTop: space.xs, paddingHorizontal: space.xl },
}));
