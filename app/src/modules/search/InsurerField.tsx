import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { InsurerPicker } from '../../components/InsurerPicker';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeInsurers } from '../../lib/criteriaChips';
import type { CriteriaForm } from '../../lib/criteriaForm';
import { useLanguage } from '../../lib/i18n';
import { makeStyles, radius, space } from '../../lib/theme';
import { useMeta } from '../../services/meta';

export function InsurerField({ control }: { control: Control<CriteriaForm> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const meta = useMeta();
  const ids = useWatch({ control, name: 'insurerIds' });
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);
  const label = t('search.insurers.label');
  const chosen =
    ids.length === 0
      ? t('search.insurers.all')
      : describeInsurers(ids, language, meta.data?.insurers);

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        onPress={() => setPicking(true)}
        style={styles.box}
      >
        <Text variant="subheading" weight="regular" style={styles.value}>
          {chosen}
        </Text>
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
      <Sheet
        tall
        visible={picking}
        title={label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <InsurerPicker control={control} meta={meta} />
      </Sheet>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  value: { flex: 1 },
}));
