import type { PremiumBasis } from '@naranhi/core/lib/catalog';
import { parseWon } from '../amount';
import type { Download, ProductDraft } from '../batch';
import { FileError } from '../fileError';
import { deriveProductId } from '../productId';
import { mainContractText, readBasisLine } from './basisLine';
import { readCoverages, type Benefit } from './coverages';
import { noteForAnyone, planName } from './damoaNote';
import type { DamoaQuery } from './damoaQuery';
import { readEntryAges } from './entryAges';
import { readPremiumCell, sortFigures, splitPayment } from './figures';
import { cellText, type Block } from './grid';
import { sole } from './prose';
import { readRefundType, readRenewalType, readSalesChannels, readUnderwritingType } from './traits';

type Plan = ProductDraft & Pick<Download, 'leftOut'> & { row: number };

function readBenefits({ columns }: DamoaQuery, block: Block): Benefit[] {
  const benefits: Benefit[] = [];
  for (const row of block.rows) {
    // In these two columns a merged cell means "the same as above".
    const read = (column: number, above = ''): string =>
      row.cells[column] === null ? above : cellText(row, column);
    const name = read(columns.benefit, benefits.at(-1)?.name);
    const amount = read(columns.amount, benefits.at(-1)?.amount);
    if (name) benefits.push({ name, amount, reason: '', rider: false });
  }
  return benefits;
}

/** What the plan pays for the event that it is compared on, else what the query asked for. */
function comparedSum(query: DamoaQuery, coverages: ProductDraft['coverages']): number | null {
  const compared = query.coverage === 'cancer' ? 'cancer.general' : query.coverage;
  const benefit = coverages.find(({ category }) => category === compared);
  return (
    benefit?.amountKrw ?? (parseWon(/기준([^()]{1,20})\)/.exec(query.cover)?.[1] ?? '') || null)
  );
}

function readPlan(query: DamoaQuery, block: Block): Plan {
  const { file, columns, age, gender } = query;
  const { insurerId, insurerName, rows } = block;
  const note = cellText(rows[0], columns.note);
  const name = planName(block.name, note);

  // A row may depart from the query's basis, and then the row is right.
  const noteText = mainContractText(note.replaceAll('\n', ','));
  const own = readBasisLine(noteText);
  const asked = readBasisLine(query.renewal);
  const term = own.term ?? asked.term;
  const { payment, paymentPeriodYears } = splitPayment(own.payment ?? asked.payment, term);

  const renewalType = readRenewalType(query.renewal, name);
  const refundType = readRefundType(name, noteText);
  // Plans of one name share one list of benefits, though only one of them pays at maturity.
  const benefits = readBenefits(query, block).filter(
    (benefit) => refundType !== 'pure' || !benefit.name.startsWith('만기'),
  );
  const { coverages, ...tags } = readCoverages(benefits, query.coverage);
  const basis: PremiumBasis = {
    sumInsuredKrw: own.sumInsuredKrw ?? comparedSum(query, coverages),
    sumInsuredText: null,
    term: term ?? (query.coverage === 'death.whole' ? { kind: 'life' } : null),
    payment,
    scope: 'wholePlan',
  };

  const money = readPremiumCell(file, rows[0], columns.premium);
  const cycle = own.cycles.length === 0 ? 'monthly' : sole(own.cycles);
  const figures = money ? [{ ...money, gender, age, cycle, paymentPeriodYears }] : [];
  const { premiums, referencePremiums, leftOut } = sortFigures({ ...block, name }, figures);

  const product: ProductDraft['product'] = {
    id: deriveProductId('damoa', query.coverage, renewalType ?? '', insurerId, name),
    insurerId,
    insurerName,
    name,
    productCode: null,
    saleStatus: 'onSale',
    ...tags,
    renewalType,
    renewalCycleYears: renewalType === 'renewable' && term?.kind === 'years' ? term.value : null,
    paymentPeriods: paymentPeriodYears === null ? [] : [paymentPeriodYears],
    ...readEntryAges(cellText(rows[0], columns.entryAges), name),
    genders: [gender],
    disclosedAt: null,
    refundType,
    underwritingType: readUnderwritingType(name),
    salesChannels: readSalesChannels(cellText(rows[0], columns.channel)),
    source: 'damoa',
    disclosureUrl: query.page,
    policyDocUrl: null,
    basis,
    referencePremiums,
    priceIndex: null,
    sourceNote: noteForAnyone(note),
  };
  return { product, premiums, coverages, leftOut, row: rows[0].number };
}

/** Rows are in order of price, which differs by age, so only the note can tell namesakes apart. */
function separateNamesakes(file: string, plans: Plan[]): void {
  const counts = new Map<string, number>();
  for (const { product } of plans) counts.set(product.id, (counts.get(product.id) ?? 0) + 1);

  const taken = new Set<string>();
  for (const { product, coverages, row } of plans) {
    if (counts.get(product.id) === 1) continue;
    const benefits = coverages.map(({ name, amountKrw }) => `${name}:${amountKrw}`);
    const traits = [product.sourceNote ?? '', ...product.salesChannels, ...benefits];
    product.id = deriveProductId('damoa', product.id, ...traits);
    if (taken.has(product.id)) {
      throw new FileError(file, `${product.name} is listed twice. Remove one of the two.`, row);
    }
    taken.add(product.id);
  }
}

/** Reads the plans of a 보험다모아 download. Its sales links and phone numbers are never read. */
export function readDamoaDownload(query: DamoaQuery, blocks: Block[]): Download {
  const plans = blocks.map((block) => readPlan(query, block));
  separateNamesakes(query.file, plans);
  return {
    scope: { source: 'damoa', listing: query.listing, age: query.age, gender: query.gender },
    drafts: plans.map(({ leftOut, row, ...draft }) => draft),
    leftOut: plans.flatMap(({ leftOut }) => leftOut),
  };
}
