import { digest } from '../../../utils/digest';
import type { InputFiles } from '../../ports/inputFiles';
import type { ProductDraft } from '../batch';
import { refuse } from '../catalog/cells';
import type { ListedProduct } from '../catalog/tableSet';
import { RowProblems } from '../catalog/rowProblems';
import { checkEntryAges, toProduct } from '../catalog/rows';
import { counted, firstFew, type Findings } from '../report';
import { reviseCorrections, withCorrections } from './corrections';
import { hashPremiums, hasPremiums, type Origin, type Revision } from './entry';

function policyFileOf(
  { cells, file }: ListedProduct,
  origin: Origin | undefined,
  locate: InputFiles['locate'],
): Origin['policyFile'] {
  const name = cells.policyFile;
  if (name === undefined && origin?.download) return origin.policyFile;
  if (!name) return null;
  const { path, exists } = locate(file.folder, name);
  // An exported workbook need not sit beside the PDFs that it names.
  const stayedBehind = !exists && cells.exportStamp && origin?.policyFile?.name === name;
  return stayedBehind ? origin.policyFile : { name, path };
}

/** Returns what the row tried to change and cannot. */
function correct(
  revision: Revision,
  { cells, premiums, coverages }: ListedProduct,
  download: ProductDraft,
  origin: Origin,
): string[] {
  const { corrections, fixed } = reviseCorrections(download.product, origin.corrections, cells);
  const product = withCorrections(download.product, corrections);
  checkEntryAges(product);
  revision.put(product, { ...origin, corrections });

  const quotes = premiums?.quotes(product.basis) ?? [];
  if (quotes.length > 0 && hashPremiums(quotes) !== origin.premiumsHash) fixed.push('premiums');
  if (coverages?.length && digest(coverages) !== origin.coveragesHash) fixed.push('coverages');
  return fixed;
}

/** A premiums table that ends early looks whole, so the report tells what it took away. */
function noteLostPremiums(revision: Revision, listed: ListedProduct[], findings: Findings): void {
  const lost = listed
    .filter(({ id }) => hasPremiums(revision.stored.get(id)) && !hasPremiums(revision.get(id)))
    .map(({ id, cells }) => cells.name ?? id);
  if (lost.length > 0) {
    findings.notes.push(
      `No premium is left for ${counted(lost.length, 'product')} that had some: ${firstFew(lost)}.`,
    );
  }
}

/** A row with a downloaded product's id corrects it. Any other states a whole product. */
export function applyListed(
  revision: Revision,
  listed: ListedProduct[],
  locate: InputFiles['locate'],
  findings: Findings,
): void {
  const problems = new RowProblems();
  const unused: string[] = [];
  for (const row of listed) {
    problems.check(row, () => {
      const origin = revision.get(row.id)?.origin;
      const policyFile = policyFileOf(row, origin, locate);
      if (origin?.download) {
        const fixed = correct(revision, row, origin.download, { ...origin, policyFile });
        if (fixed.length > 0) unused.push(`${row.label} row ${row.row} (${fixed.join(', ')})`);
        return;
      }
      if (row.cells.insurerName === undefined && row.cells.name === undefined) {
        refuse(
          `no downloaded product has the id "${row.id}", and any other needs insurerName, name, coverageTypes and disclosureUrl`,
        );
      }
      const product = toProduct(row.cells);
      const { premiums, coverages } = row;
      revision.put(
        product,
        { policyFile },
        { premiums: premiums && (() => premiums.quotes(product.basis)), coverages },
      );
    });
  }
  problems.throwIfAny();
  noteLostPremiums(revision, listed, findings);
  if (unused.length > 0) {
    findings.notes.push(
      `A downloaded product's insurer, date, figures and benefits cannot be corrected, so the download's were kept over ${firstFew(unused)}.`,
    );
  }
}
