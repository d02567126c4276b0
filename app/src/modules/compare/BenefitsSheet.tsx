import type { Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BenefitRow } from '../../components/BenefitRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ComparisonRow } from '../../lib/comparison';
import { cellText } from '../../lib/comparisonText';
import { makeStyles, radius, space } from '../../lib/theme';
import { ProductName } from './ProductName';

interface BenefitsSheetProps {
  row: ComparisonRow;
  products: Product[];
  onClose: () => void;
}

/** One coverage in full: each product's benefits with their amounts and conditions. */
export function BenefitsSheet({ row, products, onClose }: BenefitsSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet visible title={row.label} onClose={onClose}>
      {products.map((product, column) => {
        const items = row.benefits?.[column] ?? [];
        return (
          <View key={product.id} style={styles.product}>
            <View style={styles.name}>
              <ProductName product={product} />
            </View>
            <View style={styles.benefits}>
              {items.map((item, index) => (
                <BenefitRow key={index} item={item} markRider />
              ))}
              {items.length === 0 && (
                <Text color="muted" style={styles.none}>
                  {cellText(row.cells[column])}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  product: { marginTop: space.xs },
  name: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  benefits: { paddingHorizontal: space.md },
  none: { paddingVertical: space.md },
}));
