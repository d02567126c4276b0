import type { PriceRequest } from '@naranhi/core/lib/price';
import { useState } from 'react';
import { personOf } from '../lib/person';
import { useServices } from './context';
import { useCriteria } from './criteria';

/**
 * Whose premium a screen shows: the one it was opened with, else the one a product was saved
 * with, else the one last searched for. Changing it edits none of them.
 */
export function usePriceRequest(
  productIds: readonly string[],
  given: PriceRequest = {},
): [PriceRequest, (change: PriceRequest) => void] {
  const { saved } = useServices();
  const criteria = useCriteria();
  const [request, setRequest] = useState((): PriceRequest => {
    const savedWith = productIds.flatMap((id) => saved.store.getState().get(id)?.priceFor ?? []);
    const { age, gender, paymentPeriodYears } = [given, ...savedWith].find(personOf) ?? criteria;
    return { age, gender, paymentPeriodYears };
  });
  return [request, (change) => setRequest((current) => ({ ...current, ...change }))];
}
