import type { SearchItem } from '@naranhi/core/lib/contract/products';
import { typesSatisfying, type CoverageType } from '@naranhi/core/lib/taxonomy';

/**
 * The `requestedTypes` that only a rider provides, when the displayed price covers the main
 * contract alone. Otherwise an 11원 accident contract would read as 11원 of cancer cover.
 */
export function findUnpricedRiders(
  item: SearchItem,
  requestedTypes: readonly CoverageType[],
): CoverageType[] {
  const hasPrice = item.monthlyPremiumKrw !== null || Boolean(item.reference);
  if (!hasPrice || item.basis.scope !== 'mainContract') return [];
  return requestedTypes.filter((requestedType) => {
    const matches = typesSatisfying(requestedType).filter((type) =>
      item.coverageTypes.includes(type),
    );
    return matches.length > 0 && matches.every((type) => item.optionalCoverageTypes.includes(type));
  });
}
