import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { InsurerPicker } from '../../components/InsurerPicker';
import { PickerFace, PickerFrame } from '../../components/Picker';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { describeInsurers } from '../../lib/criteriaChips';
import type { CriteriaForm } from '../../lib/criteriaForm';
import { useLanguage } from '../../lib/i18n';
import { useMeta } from '../../services/meta';

export function InsurerField({ control }: { control: Control<CriteriaForm> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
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
      <PickerFrame>
        <Touchable aria-label={`${label}: ${chosen}`} onPress={() => setPicking(true)}>
          <PickerFace text={chosen} />
        </Touchable>
      </PickerFrame>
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
