import { CATEGORIES, shortCoverageLabel } from '@naranhi/core/lib/taxonomy';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { chosenCategories, toggleCoverage } from '../../lib/criteria';
import type { CriteriaForm } from '../../lib/criteriaForm';
import { useLanguage } from '../../lib/i18n';
import { makeStyles, radius, space, useTextScale } from '../../lib/theme';

// A tile is never narrower than its icon and its longest word, so large text gets fewer columns.
const ICON_AND_PADDING = 44;
const LONGEST_WORD = { ko: 52, en: 62 };

export function CoverageTiles({ control }: { control: Control<CriteriaForm> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const minWidth = ICON_AND_PADDING + LONGEST_WORD[language] * useTextScale();
  const { value, onChange } = useController({ control, name: 'coverageTypes' }).field;
  const chosen = chosenCategories(value);

  return (
    <Field label={t('search.coverage')}>
      <View role="group" aria-label={t('search.coverage')} style={styles.grid}>
        {CATEGORIES.map((category) => {
          const selected = chosen.includes(category);
          const color = selected ? 'accent' : 'ink';
          return (
            <Touchable
              key={category}
              role="checkbox"
              aria-checked={selected}
              onPress={() => onChange(toggleCoverage(value, category))}
              style={[styles.tile, { minWidth }, selected && styles.selected]}
            >
              <Icon name={CATEGORY_ICONS[category]} size={20} color={color} />
              <Text
                variant="caption"
                weight={selected ? 'semibold' : 'regular'}
                color={color}
                style={styles.label}
              >
                {shortCoverageLabel(category, language)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 46,
    paddingLeft: 10,
    paddingRight: space.xs,
    paddingVertical: 2,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  label: { flex: 1 },
}));
