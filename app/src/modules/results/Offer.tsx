import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radius, space, useLargeText } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';

interface OfferProps {
  message: string;
  action: string;
  onPress: () => void;
}

/** Tells of products that were left out, and shows them in one tap. */
export function Offer({ message, action, onPress }: OfferProps): ReactElement {
  const styles = useStyles();
  const inline = !useLargeText();
  return (
    <Touchable
      disabled={!useOnline()}
      onPress={onPress}
      style={[styles.offer, inline && styles.inline]}
    >
      <Text variant="caption" color="muted" style={inline && styles.message}>
        {message}
      </Text>
      <Text variant="caption" weight="semibold" color="accent">
        {action}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  offer: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  message: { flex: 1 },
}));
