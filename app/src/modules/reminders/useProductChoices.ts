import type { Reminder } from '../../lib/reminders';
import { useProducts } from '../../services/products';
import { useSavedProducts } from '../../services/saved';
import type { ProductChoice } from './ProductPicker';

/** The product that the form was opened for, saved or not, and then the saved ones. */
export function useProductChoices(
  productId: string | undefined,
  edited: Reminder | undefined,
): ProductChoice[] {
  const [opened] = useProducts(productId ? [productId] : []);
  const saved = useSavedProducts();

  const choices = new Map<string, ProductChoice>();
  if (edited?.productId && edited.productName) {
    choices.set(edited.productId, { id: edited.productId, name: edited.productName });
  }
  if (opened?.detail) choices.set(opened.detail.product.id, opened.detail.product);
  for (const { snapshot } of saved) choices.set(snapshot.id, snapshot);
  return [...choices.values()];
}
