import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../lib/theme';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Stacked in order: the main action first, the way out last. */
  actions: ButtonProps[];
  /** Focus a field here: on Android, `autoFocus` runs before the window can show a keyboard. */
  onShow?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  actions,
  onShow,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      onShow={onShow}
      onClose={onClose}
      style={[styles.centre, { paddingBottom: bottom + space.xl }]}
    >
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                variant={index === 0 ? 'primary' : 'secondary'}
                {...action}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 350,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  content: { gap: space.sm, padding: space.gutter, paddingTop: space.xl },
  actions: { gap: space.sm, marginTop: space.md },
}));
