import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../lib/theme';

export function ClauseSearchLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name="search" size={18} color="accent" />
      <View style={styles.words}>
        <Text weight="semibold" color="accent">
          {t('questions.search.label')}
        </Text>
        <Text variant="caption" color="muted">
          {t('questions.search.free')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: space.xs },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
