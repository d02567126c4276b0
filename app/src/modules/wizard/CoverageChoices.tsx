import { CATEGORIES, coverageLabel, specificsOf } from '@naranhi/core/lib/taxonomy';
import { Fragment, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Text } from '../../components/Text';
import { chosenCategories, toggleCoverage } from '../../lib/criteria';
import type { CriteriaForm } from '../../lib/criteriaForm';
import { useLanguage } from '../../lib/i18n';
import { space } from '../../lib/theme';
import { toggle } from '../../utils/toggle';

interface ChoicesProps {
  control: Control<CriteriaForm>;
}

export function WorryChoices({ control }: ChoicesProps): ReactElement[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, onChange } = useController({ control, name: 'coverageTypes' }).field;
  return CATEGORIES.map((category) => (
    <ChoiceCard
      key={category}
      role="checkbox"
      icon={CATEGORY_ICONS[category]}
      title={coverageLabel(category, language)}
      description={t(`coverage.${category}.summary`)}
      selected={chosenCategories(value).includes(category)}
      onPress={() => onChange(toggleCoverage(value, category))}
    />
  ));
}

/** The specific coverages of the chosen worries, or all of them when none was chosen. */
export function SpecificChoices({ control }: ChoicesProps): ReactElement[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, onChange } = useController({ control, name: 'coverageTypes' }).field;
  const [worries] = useState(() => chosenCategories(value));
  const categories = worries.length > 0 ? worries : CATEGORIES;
  // With no worry chosen, there is no category for a dropped pick to fall back to.
  const pick = worries.length > 0 ? toggleCoverage : toggle;

  return categories.map((category) => (
    <Fragment key={category}>
      {categories.length > 1 && (
        <Text role="heading" variant="caption" weight="semibold" style={{ marginTop: space.sm }}>
          {coverageLabel(category, language)}
        </Text>
      )}
      {specificsOf(category).map((type) => (
        <ChoiceCard
          key={type}
          role="checkbox"
          title={coverageLabel(type, language)}
          description={t(`coverage.${type}`)}
          selected={value.includes(type)}
          onPress={() => onChange(pick(value, type))}
        />
      ))}
    </Fragment>
  ));
}
