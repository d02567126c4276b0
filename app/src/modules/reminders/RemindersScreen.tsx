import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Reminder } from '../../lib/reminders';
import { useRootNavigation } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { useReminders, useScheduleStatus } from '../../services/reminders';
import { PermissionDialog } from './PermissionDialog';
import { ReminderRow } from './ReminderRow';
import { ScheduleNotice } from './ScheduleNotice';
import { useDeleteReminder } from './useDeleteReminder';
import { useScheduleReport } from './useScheduleReport';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { reminders } = useServices();
  const all = useReminders();
  const { now } = useScheduleStatus();
  const report = useScheduleReport();
  const deleteReminder = useDeleteReminder();
  const [denied, setDenied] = useState(false);

  const edit = ({ id }: Reminder): void => navigation.navigate('ReminderForm', { reminderId: id });

  async function switchTo(on: boolean, reminder: Reminder): Promise<void> {
    // One whose time has passed needs a new time first.
    if (on && reminder.fireAt <= new Date()) return edit(reminder);
    const attempt = on ? reminders.switchOn(reminder.id) : reminders.switchOff(reminder.id);
    setDenied((await report(attempt, reminder.fireAt)) === 'denied');
  }

  const create = {
    label: t('reminders.create'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('ReminderForm'),
  };
  const sections = [
    { name: 'upcoming' as const, rows: all.filter(({ fireAt }) => fireAt > now) },
    { name: 'past' as const, rows: all.filter(({ fireAt }) => fireAt <= now).reverse() },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <Screen footer={all.length > 0 && <Button {...create} />}>
      <LargeHeader title={t('reminders.title')} subtitle={t('reminders.subtitle')} />
      {all.length > 0 ? (
        <ScheduleNotice />
      ) : (
        <EmptyState
          icon="bell"
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={create}
        />
      )}
      {sections.map(({ name, rows }) => (
        <View key={name} style={styles.section}>
          <Text role="heading" aria-level={2} variant="caption" weight="semibold" color="muted">
            {t(`reminders.sections.${name}`)}
          </Text>
          <View role="list">
            {rows.map((reminder) => (
              <ReminderRow
                key={reminder.id}
                reminder={reminder}
                onEdit={() => edit(reminder)}
                onSwitch={(on) => switchTo(on, reminder)}
                onDelete={() => deleteReminder(reminder.id)}
              />
            ))}
          </View>
        </View>
      ))}
      <PermissionDialog visible={denied} onClose={() => setDenied(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginVertical: space.md } });
