import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} style={styles.centre}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
    paddingBottom: space.xxl,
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
