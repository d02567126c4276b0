import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { LargeHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { ProfileFields, useProfileForm } from '../../components/ProfileFields';
import { Screen } from '../../components/Screen';
import { useWriteFailureToast } from '../../components/Toast';
import { EMPTY_PROFILE } from '../../lib/profile';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';

export function ProfileStep(): ReactElement {
  const { t } = useTranslation();
  const showWriteFailure = useWriteFailureToast();
  const { preferences, profile } = useServices();
  const form = useProfileForm(EMPTY_PROFILE);

  const start = form.handleSubmit(async (entered) => {
    try {
      await profile.save(entered);
      await preferences.change({ onboarded: true });
    } catch {
      showWriteFailure();
    }
  });

  return (
    <Screen footer={<Button label={t('onboarding.start')} onPress={start} />}>
      <LargeHeader
        title={t('onboarding.profileTitle')}
        subtitle={t('onboarding.profileSubtitle')}
      />
      <ProfileFields form={form} />
      <Notice icon="lock" message={t('onboarding.privacy')} style={styles.privacy} />
    </Screen>
  );
}

const styles = StyleSheet.create({ privacy: { marginTop: space.sm } });
