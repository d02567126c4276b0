import { groupBy } from '../../../utils/maps';
import type { ProductDraft, ProductFields } from '../batch';
import { withCorrections } from './corrections';
import type { Entry, Revision } from './entry';
import { mergeSightings } from './merge';
import { otherGendersKey, type Slice } from './slices';

/** A 보험다모아 plan is known by its quotes, so it ends when the last one goes. */
function hasLostItsQuotes(now: ProductDraft, before: ProductDraft): boolean {
  if (now.product.source !== 'damoa' || now.premiums.length > 0) return false;
  return before.premiums.length > 0 || before.product.saleStatus === 'discontinued';
}

/** It keeps its last description for those who own it. A replaced query's quotes are gone. */
function discontinue({ product, premiums, coverages }: ProductDraft): ProductDraft {
  return {
    product: { ...product, saleStatus: 'discontinued' },
    premiums: product.source === 'damoa' ? [] : premiums,
    coverages,
  };
}

/** A row that was imported ahead of its download keeps what no download states. */
function correctionsOf({ origin, product }: Entry): Partial<ProductFields> {
  if (origin.download) return origin.corrections;
  const { productCode, policyDocUrl } = product;
  return { ...(productCode && { productCode }), ...(policyDocUrl && { policyDocUrl }) };
}

/** Restates every product that the accepted slices list, or tell of by leaving it out. */
export function applySlices(
  revision: Revision,
  accepted: Slice[],
  stored: Map<string, Slice>,
): void {
  const current = new Map([...stored, ...accepted.map((slice) => [slice.key, slice] as const)]);
  const sightings = groupBy(
    [...current.values()].flatMap(({ drafts, ...slice }) =>
      drafts.map((draft) => ({ ...slice, draft })),
    ),
    ({ draft }) => draft.product.id,
  );
  const affected = accepted
    .flatMap((slice) => [
      slice,
      stored.get(slice.key),
      stored.get(otherGendersKey(slice.key) ?? ''),
    ])
    .flatMap((slice) => slice?.drafts ?? [])
    .map(({ product }) => product.id);

  for (const id of new Set(affected)) {
    const entry = revision.get(id);
    const before = entry?.origin.download;
    const seen = sightings.get(id);
    const now = seen && mergeSightings(seen, current);
    const download = before && (!now || hasLostItsQuotes(now, before)) ? discontinue(before) : now;
    if (!download) continue;
    const corrections = entry ? correctionsOf(entry) : {};
    revision.put(
      withCorrections(download.product, corrections),
      { download, corrections, catalogId: null },
      { premiums: () => download.premiums, coverages: download.coverages },
    );
  }
}
