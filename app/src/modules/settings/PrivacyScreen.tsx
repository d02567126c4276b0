import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { makeStyles, radius, space, useLargeText } from '../../lib/theme';
import { DeleteAllRow } from './DeleteAllRow';

const TOPICS = [
  { name: 'phone', icon: 'lock' },
  { name: 'search', icon: 'search' },
  { name: 'questions', icon: 'circle-help' },
  { name: 'tracking', icon: 'eye-off' },
  { name: 'links', icon: 'external-link' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <Screen header={<Header title={t('settings.privacy.title')} />} contentStyle={styles.content}>
      <Text variant="title">{t('settings.privacy.headline')}</Text>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} style={[styles.topic, !stacked && styles.inline]}>
          <View style={styles.badge}>
            <Icon name={icon} size={20} color="accent" />
          </View>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="subheading">
              {t(`settings.privacy.${name}.title`)}
            </Text>
            <Text color="muted">{t(`settings.privacy.${name}.body`)}</Text>
          </View>
        </View>
      ))}
      <DeleteAllRow />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { gap: space.xl, paddingTop: space.sm },
  topic: { gap: space.md },
  inline: { flexDirection: 'row' },
  badge: {
    alignSelf: 'flex-start',
    padding: 10,
    borderRadius: radius.md,
    backgroundColor: colors.accentFill,
  },
  words: { flexShrink: 1, gap: 2 },
}));
