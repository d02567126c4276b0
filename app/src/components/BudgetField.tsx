import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readBudget, type CriteriaForm } from '../lib/criteriaForm';
import { formatAmount } from '../lib/format';
import { useLanguage } from '../lib/i18n';
import { space, TOUCH, useColors } from '../lib/theme';
import { groupDigits } from '../utils/wholeNumber';
import { Text } from './Text';
import { TextField } from './TextField';

/** Close together where most premiums are. One step past the last means no limit. */
const STOPS = [
  10_000, 15_000, 20_000, 25_000, 30_000, 40_000, 50_000, 60_000, 70_000, 80_000, 100_000, 150_000,
  200_000, 300_000, 500_000,
] as const;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function findStopIndex(budget: number | null): number {
  if (budget === null) return STOPS.length;
  const index = STOPS.findIndex((stop) => stop >= budget);
  return index === -1 ? STOPS.length - 1 : index;
}

interface BudgetFieldProps {
  control: Control<CriteriaForm>;
  large?: boolean;
}

/** The maximum monthly premium, typed exactly or slid to a round figure. */
export function BudgetField({ control, large }: BudgetFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'maxPremiumKrw' });
  const budget = readBudget(value);
  const stopIndex = findStopIndex(budget);
  const noLimit = t('search.budget.none');

  function selectStop(index: number): void {
    // The slider also reports moves that typing caused. Those must not round the typed amount.
    if (index === stopIndex) return;
    const stop = STOPS[Math.max(0, index)];
    onChange(stop === undefined ? '' : groupDigits(stop));
  }

  return (
    <View>
      <TextField
        ref={ref}
        large={large}
        label={t('search.budget.label')}
        placeholder={noLimit}
        suffix={t('search.budget.unit')}
        inputMode="numeric"
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        onBlur={() => budget !== null && onChange(groupDigits(budget))}
        error={fieldState.invalid ? t('search.budget.error') : undefined}
      />
      {/* The native slider ignores aria props, and announces a percentage instead of the amount. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStop(stopIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        aria-label={t('search.budget.slider')}
        aria-valuemin={0}
        aria-valuemax={STOPS.length}
        aria-valuenow={stopIndex}
        aria-valuetext={budget === null ? noLimit : formatAmount(budget, language)}
        style={styles.sliderContainer}
      >
        <View aria-hidden>
          <Slider
            testID="budget-slider"
            minimumValue={0}
            maximumValue={STOPS.length}
            step={1}
            value={stopIndex}
            onValueChange={selectStop}
            tapToSeek
            thumbSize={24}
            thumbTintColor={colors.accent}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            style={styles.slider}
          />
        </View>
      </View>
      <View aria-hidden style={styles.ends}>
        <Text variant="caption" color="muted">
          {formatAmount(STOPS[0], language)}
        </Text>
        <Text variant="caption" color="muted">
          {noLimit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sliderContainer: { marginTop: space.sm },
  slider: { height: TOUCH },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
