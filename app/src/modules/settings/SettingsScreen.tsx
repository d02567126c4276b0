import type { Language } from '@naranhi/core/lib/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { LargeHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { useWriteFailureToast } from '../../components/Toast';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { useRootNavigation } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { useMeta } from '../../services/meta';
import { DeleteAllRow } from './DeleteAllRow';
import { PermissionRow } from './PermissionRow';
import { ProfileCard } from './ProfileCard';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const;

const SMALL_PRINT = ['about', 'font', 'icons'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { preferences } = useServices();
  const showWriteFailure = useWriteFailureToast();
  const updatedAt = useMeta().data?.updatedAt ?? undefined;

  function changeLanguage(chosen: Language): void {
    preferences.change({ language: chosen }).catch(showWriteFailure);
  }

  return (
    <Screen>
      <LargeHeader title={t('settings.title')} />
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      <Field label={t('settings.language')} style={styles.language}>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
      </Field>
      <PermissionRow />
      <ListRow
        icon="database"
        title={t('settings.sources.title')}
        description={
          updatedAt && t('settings.sources.updatedOn', { date: formatDate(updatedAt, language) })
        }
        onPress={() => navigation.navigate('DataSources')}
      />
      <ListRow
        icon="lock"
        title={t('settings.privacy.title')}
        description={t('settings.privacy.summary')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <DeleteAllRow />
      <View style={styles.smallPrint}>
        {SMALL_PRINT.map((line) => (
          <Text key={line} variant="caption" color="muted">
            {t(`settings.${line}`)}
          </Text>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { marginTop: space.gutter, marginBottom: space.md },
  smallPrint: { gap: 2, marginTop: space.xl },
});
