import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PriceBlock } from '../../components/PriceBlock';
import { ProductRowTitle } from '../../components/ProductRowTitle';
import { ProductTags } from '../../components/ProductTags';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnsave } from '../../components/useUnsave';
import { formatDate, formatPerson, joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { personOf } from '../../lib/person';
import { useRootNavigation } from '../../lib/routes';
import type { SavedProduct } from '../../lib/savedProduct';
import { makeStyles, space } from '../../lib/theme';
import { useServices } from '../../services/context';
import type { News } from './useSavedChanges';

/** How far a row must be dragged to be deleted. */
const SWIPE_DISTANCE = 96;

interface SavedRowProps {
  saved: SavedProduct;
  news: News | undefined;
  picked: boolean;
  canPick: boolean;
  onPick: () => void;
}

export function SavedRow({ saved, news, picked, canPick, onPick }: SavedRowProps): ReactElement {
  const { productId, priceFor, snapshot } = saved;
  const { changes = [], saleStatus = snapshot.saleStatus } = news ?? {};
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  const { dialog, unsave } = useUnsave(useServices(), productId, () => swipeable.current?.close());

  // With a mouse, letting go of a drag is also a click.
  function open(): void {
    if (!swiping.current) navigation.navigate('Product', { productId, priceFor });
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        rightThreshold={SWIPE_DISTANCE}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableOpen={unsave}
        renderRightActions={() => (
          <View aria-hidden style={styles.behind}>
            <Icon name="trash-2" color="danger" />
            <Text weight="semibold" color="danger">
              {t('common.delete')}
            </Text>
          </View>
        )}
      >
        <View testID="saved" style={styles.front}>
          <View style={styles.row}>
            <Touchable
              role="checkbox"
              aria-checked={picked}
              aria-label={t('saved.pick', { name: snapshot.name })}
              disabled={!canPick}
              onPress={onPick}
              style={styles.pick}
            >
              <CheckMark role="checkbox" selected={picked} />
            </Touchable>
            <Touchable onPress={open} style={styles.body}>
              <Snapshot saved={{ ...saved, snapshot: { ...snapshot, saleStatus } }} />
              {changes.length > 0 && (
                <Notice
                  tone="caution"
                  title={t('saved.changes.title')}
                  message={changes.join(' ')}
                />
              )}
            </Touchable>
            <IconButton
              icon="trash-2"
              size={20}
              color="muted"
              label={t('saved.remove', { name: snapshot.name })}
              onPress={unsave}
              style={styles.remove}
            />
          </View>
        </View>
      </Swipeable>
      {dialog}
    </>
  );
}

function Snapshot({
  saved: { snapshot, priceFor, savedAt },
}: {
  saved: SavedProduct;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const person = personOf(priceFor);
  return (
    <>
      <ProductRowTitle product={snapshot} />
      {person && <PriceBlock price={snapshot} renewalType={snapshot.renewalType} />}
      <ProductTags product={snapshot} />
      <Text variant="caption" color="muted">
        {joinFacts([
          person && t('saved.pricedFor', { person: formatPerson(person, language) }),
          t('saved.savedOn', { date: formatDate(savedAt, language) }),
        ])}
      </Text>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingRight: space.gutter,
    backgroundColor: colors.dangerFill,
  },
  front: { paddingHorizontal: space.gutter, backgroundColor: colors.background },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  pick: { marginLeft: -space.md, paddingHorizontal: 10, paddingTop: space.lg },
  body: { flex: 1, gap: 6, paddingVertical: 14, paddingLeft: 2 },
  remove: { position: 'absolute', top: space.xs, right: -space.md },
}));
