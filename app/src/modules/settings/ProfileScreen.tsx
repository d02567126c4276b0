import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { Header } from '../../components/Header';
import { ProfileFields, useProfileForm } from '../../components/ProfileFields';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast, useWriteFailureToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { EMPTY_PROFILE, type Profile } from '../../lib/profile';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { useProfile } from '../../services/profile';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useServices();
  const toast = useToast();
  const showWriteFailure = useWriteFailureToast();
  const current = useProfile();
  const form = useProfileForm(current);
  const { isDirty, isSubmitting } = form.formState;
  const { dialog, leave } = useLeaveGuard(isDirty);

  async function store(next: Profile, message: string, action?: Action): Promise<void> {
    try {
      await profile.save(next);
      toast({ message, action });
      leave();
    } catch {
      showWriteFailure();
    }
  }

  const save = form.handleSubmit((next) => store(next, t('settings.profile.saved')));
  const undo = {
    label: t('common.undo'),
    onPress: () => profile.save(current).catch(showWriteFailure),
  };

  return (
    <Screen
      header={<Header title={t('settings.profile.title')} />}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={save} />}
      contentStyle={styles.content}
    >
      <Text color="muted">{t('settings.profile.intro')}</Text>
      <ProfileFields form={form} />
      {(current.birthYear !== null || current.gender !== null) && (
        <Button
          variant="secondary"
          label={t('settings.profile.clear')}
          onPress={() => store(EMPTY_PROFILE, t('settings.profile.cleared'), undo)}
        />
      )}
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xl, paddingTop: space.sm } });
