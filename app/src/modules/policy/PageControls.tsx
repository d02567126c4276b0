import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { makeStyles, space } from '../../lib/theme';
import { parseWholeNumber } from '../../utils/wholeNumber';

interface PageControlsProps {
  page: number;
  total: number;
  disabled: boolean;
  onChange: (page: number) => void;
}

export function PageControls({ page, total, disabled, onChange }: PageControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        size={26}
        label={t('policy.pages.previous')}
        disabled={disabled || page <= 1}
        onPress={() => onChange(page - 1)}
        style={styles.step}
      />
      <Button
        variant="secondary"
        size="small"
        label={`${page} / ${total}`}
        aria-label={t('policy.pages.position', { page, total })}
        disabled={disabled}
        onPress={() => setAsking(true)}
        style={styles.position}
      />
      <IconButton
        icon="chevron-right"
        size={26}
        label={t('policy.pages.next')}
        disabled={disabled || page >= total}
        onPress={() => onChange(page + 1)}
        style={styles.step}
      />
      {asking && <GoToPage total={total} onGo={onChange} onClose={() => setAsking(false)} />}
    </View>
  );
}

interface GoToPageProps {
  total: number;
  onGo: (page: number) => void;
  onClose: () => void;
}

function GoToPage({ total, onGo, onClose }: GoToPageProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();
  const [typed, setTyped] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const page = parseWholeNumber(typed, 1, total);

  function submitPage(): void {
    setIsSubmitted(true);
    if (page === null) return;
    onGo(page);
    onClose();
  }

  return (
    <Dialog
      visible
      title={t('policy.pages.goTo')}
      onShow={focusInput}
      onClose={onClose}
      actions={[
        { label: t('policy.pages.go'), onPress: submitPage },
        { label: t('common.cancel'), onPress: onClose },
      ]}
    >
      <TextField
        ref={inputRef}
        label={t('policy.pages.number')}
        suffix={`/ ${total}`}
        hint={t('policy.pages.hint')}
        error={isSubmitted && page === null ? t('policy.pages.error', { total }) : undefined}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submitPage}
      />
    </Dialog>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  step: { flex: 1 },
  position: { minWidth: 112 },
}));
