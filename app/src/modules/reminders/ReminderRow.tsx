import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { Tag, TagRow } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate, formatTime } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import type { Reminder } from '../../lib/reminders';
import { makeStyles, space } from '../../lib/theme';

const STATE_TONES = { scheduled: 'accent', fired: 'neutral', cancelled: 'caution' } as const;

interface ReminderRowProps {
  reminder: Reminder;
  onEdit: () => void;
  onSwitch: (on: boolean) => void;
  onDelete: () => void;
}

export function ReminderRow({
  reminder,
  onEdit,
  onSwitch,
  onDelete,
}: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { state, repeat, note, fireAt } = reminder;
  const subject = reminder.productName ?? t('reminders.ownCover');
  const date = formatDate(fireAt, language);
  const name = `${date} ${subject}`;

  return (
    <View role="listitem" style={styles.row}>
      <Touchable accessibilityHint={t('reminders.editHint')} onPress={onEdit} style={styles.words}>
        <View style={styles.when}>
          <Text variant="title" color={state === 'scheduled' ? 'ink' : 'muted'}>
            {date}
          </Text>
          <Text color="muted">{formatTime(fireAt, language)}</Text>
        </View>
        <Text weight="semibold">{subject}</Text>
        {note ? <Text color="muted">{note}</Text> : null}
        <View style={styles.tags}>
          <TagRow>
            <Tag label={t(`reminders.state.${state}`)} tone={STATE_TONES[state]} />
            {repeat !== 'none' && <Tag label={t(`reminders.repeat.${repeat}`)} />}
          </TagRow>
        </View>
      </Touchable>
      <View style={styles.controls}>
        {state !== 'fired' && (
          <SwitchRow
            hideLabel
            label={t('reminders.switchOne', { name })}
            value={state === 'scheduled'}
            onChange={onSwitch}
          />
        )}
        <IconButton
          icon="trash-2"
          size={20}
          color="muted"
          label={t('reminders.deleteOne', { name })}
          onPress={onDelete}
          style={styles.delete}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.md, borderBottomWidth: 1, borderColor: colors.line },
  words: { flex: 1, gap: 2, paddingVertical: space.lg },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  tags: { marginTop: 6 },
  controls: { alignItems: 'flex-end', paddingTop: space.sm, paddingBottom: 6 },
  delete: { marginTop: 'auto', marginRight: -space.sm },
}));
