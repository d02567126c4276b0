import type { Product } from '@naranhi/core/lib/catalog';
import { DAILY_QUESTIONS } from '@naranhi/core/lib/contract/qa';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { exampleTopics } from '../../lib/conversation';
import { makeStyles, radius, space } from '../../lib/theme';

interface IntroductionProps {
  product: Product;
  disabled: boolean;
  /** An example only fills the input, so a stray tap never spends a question. */
  onPick: (question: string) => void;
}

export function Introduction({ product, disabled, onPick }: IntroductionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const examples = exampleTopics(product).map((topic) => t(`questions.examples.${topic}`));
  return (
    <View style={styles.introduction}>
      <Text role="heading" aria-level={2} variant="title">
        {t('questions.intro.title')}
      </Text>
      <Text color="muted">{t('questions.intro.message', { total: DAILY_QUESTIONS })}</Text>
      <Text variant="caption" weight="semibold" style={styles.label}>
        {t('questions.intro.examples')}
      </Text>
      {examples.map((example) => (
        <Touchable
          key={example}
          disabled={disabled}
          onPress={() => onPick(example)}
          style={styles.example}
        >
          <Text style={styles.fill}>{example}</Text>
          <Icon name="plus" size={18} color="muted" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  introduction: { gap: space.sm, paddingTop: space.lg },
  label: { marginTop: space.lg },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  fill: { flex: 1 },
}));
