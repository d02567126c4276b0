import { GENDERS, type Product } from '@naranhi/core/lib/catalog';
import { compareCodeUnits, fold } from '@naranhi/core/utils/text';
import type { Download, ProductDraft } from '../batch';
import { FileError } from '../fileError';
import { deriveProductId } from '../productId';
import { readCoverages } from './coverages';
import { readPremiumCell, sortFigures } from './figures';
import { cellText, type Block, type Row } from './grid';
import type { KliaColumns } from './kliaColumns';
import { readNote } from './kliaNote';
import { readMainPremiums, type PricedRow } from './kliaPremiums';
import { listingPage, type Listing } from './listings';
import { yearsOf } from './offeredPeriods';
import { presentNote } from './prose';
import { readRefundType, readRenewalType, readSalesChannels, readUnderwritingType } from './traits';

interface KliaTable {
  file: string;
  columns: KliaColumns;
  listing: Listing;
}

function isRider({ file, columns }: KliaTable, row: Row): boolean {
  const contract = fold(cellText(row, columns.contract));
  if (contract.includes('특약')) return true;
  if (contract === '주계약') return false;
  throw new FileError(file, '구분 must be 주계약 or 특약.', row.number);
}

function mainRows(table: KliaTable, block: Block): PricedRow[] {
  const { file, columns } = table;
  return block.rows
    .filter((row) => !isRider(table, row))
    .map((row) => ({
      benefit: cellText(row, columns.benefit),
      sumInsured: cellText(row, columns.sumInsured),
      premium: {
        F: readPremiumCell(file, row, columns.premium.F),
        M: readPremiumCell(file, row, columns.premium.M),
      },
    }));
}

function readPriceIndex(row: Row, columns: KliaColumns): Product['priceIndex'] {
  const read = (column: number): number | null =>
    Number(/^(\d{1,4}(?:\.\d{1,4})?)\s?%?$/.exec(cellText(row, column))?.[1]) || null;
  const index = { F: read(columns.priceIndex.F), M: read(columns.priceIndex.M) };
  return index.F === null && index.M === null ? null : index;
}

/** The column has room for one type, and often says 순수보장 of a product that is 무해지 too. */
function refundType(cell: string, name: string): Product['refundType'] {
  const named = readRefundType(name);
  // 기본형 and 표준형 may be the ordinary twin that is sold under the same name.
  if (named === 'lowSurrender' && !/기본형|표준형/.test(name)) return named;
  return readRefundType(cell) ?? named;
}

function readProduct(table: KliaTable, block: Block): ProductDraft & Pick<Download, 'leftOut'> {
  const { columns, listing } = table;
  const { insurerId, insurerName, name, rows } = block;
  const cell = (column: number): string => cellText(rows[0], column);

  const facts = readNote(cell(columns.note), name);
  const { basis, figures } = readMainPremiums(mainRows(table, block), facts, name);
  const { premiums, referencePremiums, leftOut } = sortFigures(block, figures);
  const offered = GENDERS.filter(
    (gender) => !figures.some((figure) => figure.gender === gender && figure.amount === 0),
  );
  const renewalType = readRenewalType(cell(columns.renewal), name);
  const paidFor = facts.payment?.kind === 'wholeTerm' ? facts.term : facts.payment;
  const { coverages, ...tags } = readCoverages(
    rows.map((row) => ({
      name: cellText(row, columns.benefit) || cellText(row, columns.contract),
      reason: cellText(row, columns.reason),
      amount: cellText(row, columns.payout),
      rider: isRider(table, row),
    })),
    listing.coverage,
  );

  const product: ProductDraft['product'] = {
    id: deriveProductId('klia', listing.id, insurerId, name),
    insurerId,
    insurerName,
    name,
    productCode: null,
    saleStatus: 'onSale',
    ...tags,
    renewalType,
    renewalCycleYears: renewalType === 'renewable' ? facts.renewalYears : null,
    paymentPeriods: yearsOf([...facts.offeredPayments, paidFor]),
    minAge: facts.minAge,
    maxAge: facts.maxAge,
    // Zero for both is a missing price, not a product for nobody.
    genders: offered.length > 0 ? offered : [...GENDERS],
    disclosedAt: null,
    refundType: refundType(cell(columns.refund), name),
    underwritingType: readUnderwritingType(name, facts.basisText),
    salesChannels: readSalesChannels(cell(columns.channels)),
    source: 'klia',
    disclosureUrl: listingPage(listing),
    policyDocUrl: null,
    basis,
    referencePremiums,
    priceIndex: readPriceIndex(rows[0], columns),
    sourceNote: presentNote(cell(columns.note)),
  };
  return { product, premiums, coverages, leftOut };
}

/**
 * An insurer may list one name once for each channel. The face-to-face one keeps the name's own id,
 * so that ids depend on neither row order nor prices, and survive the addition of a channel.
 */
function separateNamesakes(drafts: ProductDraft[]): void {
  const traitsOf = ({ product, coverages }: ProductDraft): string =>
    [product.salesChannels.toSorted(), product.refundType, coverages[0]?.name].join();
  const taken = new Set<string>();
  const repeats = new Map<string, number>();

  for (const { product } of drafts.toSorted((a, b) => compareCodeUnits(traitsOf(a), traitsOf(b)))) {
    if (taken.has(product.id)) {
      const identity = [product.id, ...product.salesChannels].join();
      const ordinal = (repeats.get(identity) ?? 0) + 1;
      repeats.set(identity, ordinal);
      product.id = deriveProductId('klia', identity, String(ordinal));
    }
    taken.add(product.id);
  }
}

/** Reads the products of a 생명보험협회 상품비교공시 download. */
export function readKliaDownload(table: KliaTable, blocks: Block[]): Download {
  const products = blocks.map((block) => readProduct(table, block));
  const drafts = products.map(({ leftOut, ...draft }) => draft);
  separateNamesakes(drafts);
  const insurerIds = [...new Set(blocks.map(({ insurerId }) => insurerId))];
  return {
    scope: { source: 'klia', listing: table.listing.id, insurerIds },
    drafts,
    leftOut: products.flatMap(({ leftOut }) => leftOut),
  };
}
