import type { ProductSummary, Source } from '@naranhi/core/lib/catalog';
import type { Meta } from '@naranhi/core/lib/contract/meta';
import { findKnownInsurer } from '@naranhi/core/lib/insurers';
import { compareKorean } from '@naranhi/core/lib/search/order';
import { compareCodeUnits } from '@naranhi/core/utils/text';

export function describeCatalog(products: ProductSummary[], updatedAt: string | null): Meta {
  const insurers = new Map<string, Meta['insurers'][number]>();
  const sources = new Map<Source, Meta['sources'][number]>();
  const insurerIdByName = new Map<string, string>();
  for (const { insurerId, insurerName: name, source, disclosedAt } of products) {
    // An insurer with several ids is listed once. Search treats those ids as equivalent.
    const id = insurerIdByName.get(name) ?? insurerId;
    insurerIdByName.set(name, id);
    const insurer = insurers.get(id) ?? {
      id,
      name,
      nameEn: findKnownInsurer(name)?.nameEn ?? null,
      productCount: 0,
    };
    insurer.productCount++;
    insurers.set(id, insurer);

    const origin = sources.get(source) ?? { source, asOf: null, productCount: 0 };
    origin.productCount++;
    if (disclosedAt && disclosedAt > (origin.asOf ?? '')) origin.asOf = disclosedAt;
    sources.set(source, origin);
  }
  return {
    productCount: products.length,
    onSaleCount: products.filter((product) => product.saleStatus === 'onSale').length,
    updatedAt,
    insurers: [...insurers.values()].sort((a, b) => compareKorean(a.name, b.name)),
    sources: [...sources.values()].sort((a, b) => compareCodeUnits(a.source, b.source)),
  };
}
