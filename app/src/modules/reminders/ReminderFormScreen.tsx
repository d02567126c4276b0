import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { TextField } from '../../components/TextField';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { formatDate, joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import {
  MAX_NOTE_LENGTH,
  previewRepeats,
  reminderFormSchema,
  tomorrowMorning,
  type ReminderFormValues,
} from '../../lib/reminderForm';
import { REPEATS, startOf } from '../../lib/reminders';
import type { RootScreenProps } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { useReminders } from '../../services/reminders';
import { PermissionDialog } from './PermissionDialog';
import { ProductPicker } from './ProductPicker';
import { useDeleteReminder } from './useDeleteReminder';
import { useFormScroll } from './useFormScroll';
import { useProductChoices } from './useProductChoices';
import { useScheduleReport } from './useScheduleReport';
import { WhenField } from './WhenField';

export function ReminderFormScreen({
  route: { params },
}: RootScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { device, reminders, review } = useServices();
  const report = useScheduleReport();
  const deleteReminder = useDeleteReminder();
  // Held as they were on opening. With one id, a double tap on Save cannot make two reminders.
  const [edited] = useState(useReminders().find(({ id }) => id === params?.reminderId));
  const [id] = useState(() => edited?.id ?? device.newId());
  const [openedAt] = useState(() => new Date());
  const [denied, setDenied] = useState(false);

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: {
      productId: edited?.productId ?? params?.productId ?? null,
      fireAt: edited?.fireAt ?? tomorrowMorning(openedAt),
      repeat: edited?.repeat ?? 'none',
      note: edited?.note ?? '',
    },
  });
  const productId = useController({ control, name: 'productId' }).field;
  const fireAt = useController({ control, name: 'fireAt' }).field;
  const repeat = useController({ control, name: 'repeat' }).field;
  const { onChange: changeNote, ...note } = useController({ control, name: 'note' }).field;
  const { errors, isDirty, isSubmitting } = formState;
  const { dialog, leave } = useLeaveGuard(isDirty && !denied);
  const scrollRef = useFormScroll(formState);

  const choices = useProductChoices(params?.productId, edited);
  const product = choices.find((choice) => choice.id === productId.value) ?? null;
  const startsAt = startOf({ fireAt: fireAt.value, repeat: repeat.value }, edited);
  const repeats = previewRepeats({ startsAt, repeat: repeat.value }, fireAt.value);
  const dates = joinFacts(repeats.map((date) => formatDate(date, language)));

  async function save(values: ReminderFormValues): Promise<void> {
    const attempt = reminders.save({
      id,
      productId: product?.id ?? null,
      productName: product?.name ?? null,
      startsAt: startOf(values, edited),
      repeat: values.repeat,
      note: values.note,
    });
    const outcome = await report(attempt, values.fireAt);
    if (outcome === 'denied') setDenied(true);
    else if (outcome) leave();
    if (outcome === 'scheduled' && !edited) void review.record('reminder');
  }

  async function remove(): Promise<void> {
    if (await deleteReminder(id)) leave();
  }

  return (
    <Screen
      header={
        <Header
          title={t(edited ? 'reminders.edit' : 'reminders.create')}
          actions={
            edited && <IconButton icon="trash-2" label={t('reminders.delete')} onPress={remove} />
          }
        />
      }
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={handleSubmit(save)} />}
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      <WhenField
        value={fireAt.value}
        onChange={fireAt.onChange}
        now={openedAt}
        error={errors.fireAt && t('reminders.form.past')}
      />
      <Field label={t('reminders.form.repeat')} hint={dates && t('reminders.form.then', { dates })}>
        <Segmented
          label={t('reminders.form.repeat')}
          options={REPEATS.map((value) => ({ value, label: t(`reminders.repeat.${value}`) }))}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      </Field>
      <ProductPicker choices={choices} chosen={product} onChange={productId.onChange} />
      <TextField
        {...note}
        multiline
        label={t('reminders.form.note')}
        placeholder={t('reminders.form.notePlaceholder')}
        hint={t('reminders.form.private')}
        error={errors.note && t('common.tooLong', { max: MAX_NOTE_LENGTH })}
        maxCharacters={MAX_NOTE_LENGTH}
        onChangeText={changeNote}
      />
      <PermissionDialog visible={denied} onClose={leave} />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.gutter, paddingTop: space.sm } });
