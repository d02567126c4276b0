import type { Product } from '@naranhi/core/lib/catalog';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ComparisonRow } from '../../lib/comparison';
import { makeStyles, space } from '../../lib/theme';
import { distinctName } from '../../utils/distinctName';
import { BenefitsSheet } from './BenefitsSheet';
import { Columns, useStacked } from './Columns';
import { ProductName } from './ProductName';
import { TableRow } from './TableRow';

interface ComparisonTableProps {
  products: Product[];
  rows: ComparisonRow[];
  /** Above the names. */
  controls: ReactNode;
  /** Between the names and the rows. */
  children: ReactNode;
  onOpen: (productId: string) => void;
}

/** Real names run to six lines, so a shortened copy is what stays in view while scrolling. */
export function ComparisonTable({
  products,
  rows,
  controls,
  children,
  onOpen,
}: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stacked = useStacked(products.length);
  const names = products.map((product) => product.name);
  const namesEnd = useRef(Infinity);
  const [pinned, setPinned] = useState(false);
  const [opened, setOpened] = useState<ComparisonRow | null>(null);

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPinned(nativeEvent.contentOffset.y > namesEnd.current)}
      >
        <View
          style={styles.group}
          onLayout={({ nativeEvent }) => (namesEnd.current = nativeEvent.layout.height - space.xxl)}
        >
          {controls}
          <Columns>
            {products.map((product) => (
              <Touchable key={product.id} onPress={() => onOpen(product.id)}>
                <ProductName product={product} small={products.length > 2} />
              </Touchable>
            ))}
          </Columns>
        </View>
        <View style={[styles.group, styles.spaced]}>{children}</View>
        {rows.map((row) => (
          <TableRow key={row.label} row={row} products={products} onOpen={() => setOpened(row)} />
        ))}
        <Text variant="caption" color="muted" style={styles.footnote}>
          {t(rows.length === 0 ? 'compare.noDifferences' : 'compare.notCoveredNote')}
        </Text>
      </ScrollView>
      {pinned && (
        <View aria-hidden style={styles.pinned}>
          <Columns>
            {products.map((product) => (
              <ProductName
                key={product.id}
                product={product}
                small
                oneLine={stacked}
                shortName={distinctName(product.name, names)}
              />
            ))}
          </Columns>
        </View>
      )}
      {opened && <BenefitsSheet row={opened} products={products} onClose={() => setOpened(null)} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  group: { gap: space.sm },
  spaced: { marginTop: space.sm },
  footnote: { marginTop: space.lg },
  pinned: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
