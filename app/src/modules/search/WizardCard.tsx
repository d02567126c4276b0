import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radius, space } from '../../lib/theme';

interface WizardCardProps {
  disabled: boolean;
  onPress: () => void;
}

export function WizardCard(props: WizardCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable style={styles.card} {...props}>
      <Icon name="list-checks" color="accent" />
      <View style={styles.words}>
        <Text weight="semibold" color="accent">
          {t('search.wizard.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t('search.wizard.hint')}
        </Text>
      </View>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.accentFill,
  },
  words: { flex: 1 },
}));
