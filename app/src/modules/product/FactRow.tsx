import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { GlossaryTerm } from '../../lib/glossary';
import type { ProductFact } from '../../lib/productFacts';
import { makeStyles, space, useLargeText } from '../../lib/theme';

interface FactRowProps extends ProductFact {
  onExplain?: (term: GlossaryTerm) => void;
}

export function FactRow({ label, value, term, onExplain }: FactRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stacked = useLargeText();
  const style = [styles.row, !stacked && styles.inline];
  const content = (
    <>
      <View style={styles.label}>
        <Text color="muted">{label}</Text>
        {term && <Icon name="circle-help" size={16} color="muted" />}
      </View>
      <Text color={value ? 'ink' : 'muted'} style={!stacked && styles.value}>
        {value ?? t('product.undisclosed')}
      </Text>
    </>
  );

  if (!term)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      accessibilityHint={t('glossary.explain', { term: t(`glossary.name.${term}`) })}
      onPress={() => onExplain?.(term)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  inline: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { flex: 1, textAlign: 'right' },
}));
