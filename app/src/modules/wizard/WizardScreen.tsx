import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgeField } from '../../components/AgeField';
import { BudgetField } from '../../components/BudgetField';
import { InsurerPicker } from '../../components/InsurerPicker';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, type ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { toSearchQuery, type Criteria } from '../../lib/criteria';
import { toForm } from '../../lib/criteriaForm';
import type { RootScreenProps } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useCriteriaForm } from '../../services/criteriaForm';
import { useMeta } from '../../services/meta';
import { useMatchCount } from '../../services/search';
import { SpecificChoices, WorryChoices } from './CoverageChoices';
import { EarlierAnswers } from './EarlierAnswers';
import { Progress } from './Progress';
import { GenderChoices, PaymentChoices, RenewalChoices } from './SingleChoices';
import { isOptional, onlyAnswers, skipStep, STEPS, type Step } from './steps';
import { WizardFooter } from './WizardFooter';

export function WizardScreen({ navigation }: RootScreenProps<'Wizard'>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const meta = useMeta();
  const scroll = useRef<ScreenScrollView>(null);
  const [step, setStep] = useState<Step>('age');
  const { form, draft, invalid, isInsuranceAge, share } = useCriteriaForm();
  const count = useMatchCount(toSearchQuery(onlyAnswers(draft)));

  const { control } = form;
  const index = STEPS.indexOf(step);
  const following = STEPS[index + 1];
  const title = t(`wizard.steps.${step}.title`);
  const answered = isOptional(step) ? !invalid.includes('maxPremiumKrw') : draft[step] !== null;

  useAnnouncement(title);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  /** Past the last step come the results. */
  function goToStep(to: Step | undefined, answers: Criteria = draft): void {
    form.reset(toForm(to ? answers : onlyAnswers(answers)));
    if (to) return setStep(to);
    share();
    navigation.popTo('Results');
  }

  useAndroidBack(index > 0, () => goToStep(STEPS[index - 1]));

  const questions: Record<Step, ReactElement> = {
    age: (
      <AgeField
        large
        control={control}
        isInsuranceAge={isInsuranceAge}
        autoFocus={!answered}
        onSubmitEditing={() => answered && goToStep(following)}
      />
    ),
    gender: <GenderChoices control={control} />,
    worry: <WorryChoices control={control} />,
    specifics: <SpecificChoices control={control} />,
    renewal: <RenewalChoices control={control} />,
    payment: <PaymentChoices control={control} age={draft.age ?? 0} />,
    budget: <BudgetField large control={control} />,
    insurers: <InsurerPicker control={control} meta={meta} />,
  };

  return (
    <Screen
      scrollRef={scroll}
      header={<Progress step={index + 1} total={STEPS.length} count={count} />}
      footer={
        <WizardFooter
          next={{
            label: t(following ? 'wizard.next' : 'search.show'),
            disabled: !answered,
            onPress: () => goToStep(following),
          }}
          optional={
            isOptional(step)
              ? {
                  onBack: () => goToStep(STEPS[index - 1]),
                  onSkip: () => goToStep(following, skipStep(draft, step)),
                }
              : undefined
          }
        />
      }
    >
      {!online && <OfflineBanner style={styles.offline} />}
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" style={styles.hint}>
        {t(`wizard.steps.${step}.hint`)}
      </Text>
      <EarlierAnswers before={step} answers={draft} onReopen={goToStep} />
      <View role="group" aria-label={title} style={styles.choices}>
        {questions[step]}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offline: { marginTop: space.sm },
  title: { marginTop: space.gutter },
  hint: { marginVertical: 6 },
  choices: { gap: 10, marginTop: space.md },
});
