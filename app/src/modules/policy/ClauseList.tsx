import { MAIN_CONTRACT, type Citation } from '@naranhi/core/lib/contract/policy';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HighlightedText } from '../../components/HighlightedText';
import { Icon } from '../../components/Icon';
import { KEYBOARD_SCROLL_PROPS } from '../../components/keyboardProps';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { partLabel } from '../../lib/citation';
import { clauseRows, type ClauseRow } from '../../lib/clauseRows';
import { useLanguage } from '../../lib/i18n';
import { makeStyles, space } from '../../lib/theme';
import { toggle } from '../../utils/toggle';

interface ClauseListProps {
  clauses: Citation[];
  query: string;
  onOpen: (page: number) => void;
}

/** A search shows every hit. The full list can hold a hundred riders, so those start closed. */
export function ClauseList({ clauses, query, onOpen }: ClauseListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [toggled, setToggled] = useState<number[]>([]);
  const rows = useMemo(
    () =>
      clauseRows(clauses, ({ start, name }) => {
        const startsOpen = query !== '' || name === MAIN_CONTRACT;
        return startsOpen !== toggled.includes(start);
      }),
    [clauses, query, toggled],
  );
  const countLabel = t('policy.clauses.count', { count: clauses.length });
  useAnnouncement(countLabel);

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      {...KEYBOARD_SCROLL_PROPS}
      ListHeaderComponent={
        <Text role="status" variant="caption" color="muted" style={styles.count}>
          {countLabel}
        </Text>
      }
      renderItem={({ item }) =>
        item.kind === 'part' ? (
          <PartRow part={item} onPress={() => setToggled((starts) => toggle(starts, item.start))} />
        ) : (
          <Clause clause={item.clause} query={query} onPress={() => onOpen(item.clause.page)} />
        )
      }
    />
  );
}

interface PartRowProps {
  part: Extract<ClauseRow, { kind: 'part' }>;
  onPress: () => void;
}

function PartRow({ part, onPress }: PartRowProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Touchable aria-expanded={part.open} onPress={onPress} style={[styles.row, styles.line]}>
      <Text weight="bold" style={styles.fill}>
        {partLabel(part.name, language)}
      </Text>
      <Text variant="caption" color="muted">
        {part.count}
      </Text>
      <Icon name={part.open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Touchable>
  );
}

interface ClauseProps {
  clause: Citation;
  query: string;
  onPress: () => void;
}

function Clause({ clause, query, onPress }: ClauseProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = query.split(' ');
  return (
    <Touchable testID="clause" onPress={onPress} style={[styles.row, styles.clause]}>
      <View style={styles.line}>
        <HighlightedText text={clause.heading} phrases={words} style={styles.fill} />
        <Text variant="caption" color="muted">
          {t('policy.page', { page: clause.page })}
        </Text>
      </View>
      {clause.quote ? (
        <HighlightedText text={clause.quote} phrases={words} variant="caption" color="muted" />
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  count: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  row: {
    marginHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  clause: { gap: 2, paddingLeft: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
}));
