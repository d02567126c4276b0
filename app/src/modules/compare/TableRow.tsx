import type { Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ComparisonRow, Statement } from '../../lib/comparison';
import { rowText } from '../../lib/comparisonText';
import { makeStyles } from '../../lib/theme';
import { Columns, useStacked } from './Columns';

const SIZES = {
  wide: { figure: 'title', text: 'body' },
  narrow: { figure: 'subheading', text: 'caption' },
} as const;

interface StatementProps {
  statement: Statement;
  row: ComparisonRow;
}

function StatementView({ statement: { text, caption, muted }, row }: StatementProps): ReactElement {
  const sizes = SIZES[useStacked(row.cells.length) || row.cells.length < 3 ? 'wide' : 'narrow'];
  const isFigure = row.isPremium && !muted;
  // A benefit's prose is cut short here, and whole in the sheet that its row opens.
  const clamped = row.benefits !== undefined;
  return (
    <View>
      <Text
        variant={isFigure ? sizes.figure : sizes.text}
        weight={isFigure ? 'bold' : 'regular'}
        color={muted ? 'muted' : 'ink'}
        numberOfLines={clamped ? 5 : undefined}
      >
        {text}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted" numberOfLines={clamped ? 3 : undefined}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

interface TableRowProps {
  row: ComparisonRow;
  products: Product[];
  onOpen: () => void;
}

export function TableRow({ row, products, onOpen }: TableRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Heard, a column has no position, so each cell is announced with its product's name.
  const shared = {
    testID: 'comparison-row',
    'aria-label': rowText(row, products),
    style: styles.row,
  };
  const content = (
    <>
      <View style={styles.label}>
        <Text variant="caption" color="muted" style={styles.shrink}>
          {row.label}
        </Text>
        {row.benefits && <Icon name="chevron-right" size={14} color="muted" />}
      </View>
      <Columns>
        {row.cells.map((cell) =>
          cell.map((statement, index) => (
            <StatementView key={index} statement={statement} row={row} />
          )),
        )}
      </Columns>
    </>
  );

  return row.benefits ? (
    <Touchable
      {...shared}
      accessibilityHint={t('compare.details', { coverage: row.label })}
      onPress={onOpen}
    >
      {content}
    </Touchable>
  ) : (
    <View {...shared} accessible role="group">
      {content}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: 2, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.line },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrink: { flexShrink: 1 },
}));
