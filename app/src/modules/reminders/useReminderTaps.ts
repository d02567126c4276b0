import { useEffect } from 'react';
import { useRootNavigation } from '../../lib/routes';
import { useServices } from '../../services/context';

/** Opens a tapped notification's product, or the list if it has none. */
export function useReminderTaps(): void {
  const { reminders } = useServices();
  const navigation = useRootNavigation();

  useEffect(
    () =>
      reminders.onTap((productId) => {
        if (productId) navigation.push('Product', { productId });
        else navigation.popTo('Tabs', { screen: 'Reminders' });
      }),
    [navigation, reminders],
  );
}
