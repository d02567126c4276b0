import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWriteFailureToast } from '../../components/Toast';
import { useLanguage } from '../../lib/i18n';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { SideBySide } from './SideBySide';

const PROMISES = [
  { name: 'noRanking', icon: 'columns-2' },
  { name: 'noCalls', icon: 'phone-off' },
  { name: 'policy', icon: 'file-text' },
] as const;

export function Welcome({ onNext }: { onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  const showWriteFailure = useWriteFailureToast();
  const { preferences } = useServices();
  const other = useLanguage() === 'ko' ? 'en' : 'ko';

  function switchLanguage(): void {
    preferences.change({ language: other }).catch(showWriteFailure);
  }

  return (
    <Screen footer={<Button label={t('onboarding.next')} onPress={onNext} />}>
      <View style={styles.top}>
        <Text variant="title" color="accent">
          {t('common.appName')}
        </Text>
        <Button
          variant="plain"
          size="small"
          icon="languages"
          label={t('onboarding.otherLanguage')}
          onPress={switchLanguage}
          style={styles.language}
        />
      </View>
      <SideBySide />
      <Text role="heading" variant="display" style={styles.title}>
        {t('onboarding.title')}
      </Text>
      <Text color="muted">{t('onboarding.subtitle')}</Text>
      {PROMISES.map(({ name, icon }) => (
        <View key={name} style={styles.promise}>
          <Icon name={icon} size={24} color="accent" />
          <View style={styles.words}>
            <Text variant="subheading">{t(`onboarding.${name}.title`)}</Text>
            <Text color="muted">{t(`onboarding.${name}.body`)}</Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.md,
  },
  language: { marginRight: -space.lg },
  title: { marginTop: space.xl, marginBottom: space.xs },
  promise: { flexDirection: 'row', gap: space.md, marginTop: space.xl },
  words: { flex: 1, gap: 2 },
});
