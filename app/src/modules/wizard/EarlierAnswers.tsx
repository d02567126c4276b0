import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import type { Criteria } from '../../lib/criteria';
import { useLanguage } from '../../lib/i18n';
import { describeAnswer, STEPS, type Step } from './steps';

interface EarlierAnswersProps {
  before: Step;
  answers: Criteria;
  onReopen: (step: Step) => void;
}

export function EarlierAnswers({ before, answers, onReopen }: EarlierAnswersProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipRow>
      {STEPS.slice(0, STEPS.indexOf(before)).map((step) => {
        const answer = describeAnswer(step, answers, language);
        return answer === '' ? null : (
          <Chip
            key={step}
            selected
            label={answer}
            aria-label={t('wizard.change', { answer })}
            onPress={() => onReopen(step)}
          />
        );
      })}
    </ChipRow>
  );
}
