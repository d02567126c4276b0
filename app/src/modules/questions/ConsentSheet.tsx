import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { space } from '../../lib/theme';

const POINTS = [
  { name: 'sent', icon: 'lock' },
  { name: 'health', icon: 'heart-pulse' },
  { name: 'count', icon: 'clock' },
  { name: 'generated', icon: 'sparkles' },
] as const;

interface ConsentSheetProps {
  onAgree: () => void;
  onClose: () => void;
}

export function ConsentSheet({ onAgree, onClose }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={t('questions.consent.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('questions.consent.agree')} onPress={onAgree} />
          <Button variant="secondary" label={t('questions.consent.decline')} onPress={onClose} />
        </>
      }
    >
      {POINTS.map(({ name, icon }) => (
        <View key={name} style={styles.point}>
          <Icon name={icon} size={20} color="accent" />
          <Text style={styles.fill}>{t(`questions.consent.${name}`)}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('questions.consent.optional')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  fill: { flex: 1 },
});
