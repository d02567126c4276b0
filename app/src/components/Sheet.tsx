import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../lib/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Holds its full height, for content that shrinks as it is filtered. */
  tall?: boolean;
  /** Stays below the content, which scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  tall,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} style={styles.bottom}>
      <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  tall: { flexGrow: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
