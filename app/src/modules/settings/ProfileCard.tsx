import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ageOf } from '../../lib/age';
import { formatAge, formatNextRise } from '../../lib/ageWording';
import { joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { makeStyles, radius, space } from '../../lib/theme';
import { useProfile } from '../../services/profile';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const profile = useProfile();
  const age = ageOf(profile, new Date());
  const summary = joinFacts([
    age && formatAge(age, language),
    profile.gender && t(`terms.gender.${profile.gender}`),
  ]);
  const detail = summary ? formatNextRise(age, language) : t('settings.profile.unset');

  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Icon name="user" color="accent" />
      <View style={styles.words}>
        <Text variant={summary ? 'caption' : 'subheading'} weight="semibold" color="accent">
          {t('settings.profile.title')}
        </Text>
        {summary ? <Text variant="heading">{summary}</Text> : null}
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" size={20} color="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.accentFill,
  },
  words: { flex: 1, gap: 2 },
}));
