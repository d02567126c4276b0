import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { space } from '../../lib/theme';

interface WizardFooterProps {
  next: ButtonProps;
  /** Absent on the steps that must be answered. */
  optional?: { onBack: () => void; onSkip: () => void };
}

export function WizardFooter({ next, optional }: WizardFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {optional && (
        <>
          <Button
            variant="secondary"
            label={t('wizard.back')}
            onPress={optional.onBack}
            style={styles.side}
          />
          <Button
            variant="secondary"
            label={t('wizard.skip')}
            onPress={optional.onSkip}
            style={styles.side}
          />
        </>
      )}
      <Button style={styles.main} {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  side: { flexGrow: 1 },
  main: { flexGrow: 6, flexShrink: 1 },
});
