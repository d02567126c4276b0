import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../lib/i18n';
import { useRootNavigation } from '../../lib/routes';
import { makeStyles, radius, space } from '../../lib/theme';
import { useServices } from '../../services/context';

/** The one place for an ad: under the header, outside the list. Without a banner it takes no room. */
export function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const { ads } = useServices();
  const { data: banner } = useQuery({ queryKey: ['banner'], queryFn: () => ads.loadBanner() });
  if (!banner) return null;

  return (
    <Touchable
      testID="ad"
      onPress={() => navigation.navigate(banner.destination)}
      style={styles.slot}
    >
      <View style={styles.badge}>
        <Text variant="caption" color="muted">
          {t('results.ad')}
        </Text>
      </View>
      <Text variant="caption" style={styles.text}>
        {banner.text[language]}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 46,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.fill,
  },
  badge: {
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.muted,
  },
  text: { flex: 1 },
}));
