import { compareCodeUnits } from '@naranhi/core/utils/text';
import { digest } from '../../../utils/digest';
import { groupBy } from '../../../utils/maps';
import type { Download, ProductDraft } from '../batch';
import { FileError } from '../fileError';
import { firstFew, type Findings } from '../report';

/** The least that a download replaces: one insurer's part of a category, or one query's quotes. */
export interface Slice {
  key: string;
  asOf: string | null;
  drafts: ProductDraft[];
}

export interface DatedDownload extends Download {
  file: string;
  asOf: string | null;
}

interface IncomingSlice extends Slice {
  file: string;
}

/** An unknown date comes last. */
export function newestFirst(a: Pick<Slice, 'asOf'>, b: Pick<Slice, 'asOf'>): number {
  return compareCodeUnits(b.asOf ?? '', a.asOf ?? '');
}

function slicesOf({ scope, drafts, asOf, file }: DatedDownload): IncomingSlice[] {
  const listing = `${scope.source}/${scope.listing}`;
  if (scope.source === 'damoa') {
    return [{ key: `${listing}/${scope.gender}${scope.age}`, asOf, drafts, file }];
  }
  return scope.insurerIds.map((insurerId) => ({
    key: `${listing}/${insurerId}`,
    asOf,
    drafts: drafts.filter(({ product }) => product.insurerId === insurerId),
    file,
  }));
}

/** The key of the same query for the other gender, or null if the slice is not one query's. */
export function otherGendersKey(key: string): string | null {
  const [, listing, gender, age] = /^(damoa\/.*)\/([FM])(\d+)$/s.exec(key) ?? [];
  return listing ? `${listing}/${gender === 'F' ? 'M' : 'F'}${age}` : null;
}

function sameContent(a: Slice, b: Slice): boolean {
  return digest(a.drafts) === digest(b.drafts);
}

/** Where files in one import cover the same thing, the newest speaks. */
function keepNewest(slices: IncomingSlice[], findings: Findings): IncomingSlice[] {
  const superseded = new Set<string>();
  const kept = [...groupBy(slices, (slice) => slice.key).values()].map((rivals) => {
    const [newest, ...others] = rivals.sort(newestFirst);
    for (const other of others.filter((slice) => !sameContent(slice, newest))) {
      if (other.asOf === null || other.asOf === newest.asOf) {
        throw new FileError(
          other.file,
          `covers the same products as ${newest.file} but differs from it, and neither is dated later. Import only one, or put each file's date in its name`,
        );
      }
      superseded.add(other.file);
    }
    return newest;
  });
  if (superseded.size > 0) {
    findings.notes.push(`A newer download took precedence over ${firstFew([...superseded])}.`);
  }
  return kept;
}

/** Refuses a file that is older than what it replaces, or that drops most of it. */
function checkReplacement(file: string, slices: Slice[], stored: Map<string, Slice>): void {
  let covered = 0;
  let dropped = 0;
  for (const { key, asOf, drafts } of slices) {
    const before = stored.get(key);
    if (!before) continue;
    if (asOf && before.asOf && asOf < before.asOf) {
      throw new FileError(
        file,
        `is dated ${asOf}, older than the download of ${before.asOf} that it would replace. Add --force to import it anyway`,
      );
    }
    const listed = new Set(drafts.map(({ product }) => product.id));
    covered += before.drafts.length;
    dropped += before.drafts.filter(({ product }) => !listed.has(product.id)).length;
  }
  if (dropped * 2 > covered) {
    throw new FileError(
      file,
      `would discontinue over half of what it covers: it lacks ${dropped} of ${covered} products. If the download is complete and its category is right, add --force`,
    );
  }
}

/** The slices that these downloads put in place of the stored ones. */
export function acceptDownloads(
  downloads: DatedDownload[],
  stored: Map<string, Slice>,
  force: boolean,
  findings: Findings,
): Slice[] {
  const slices = keepNewest(downloads.flatMap(slicesOf), findings);
  if (!force) {
    for (const [file, own] of groupBy(slices, (slice) => slice.file)) {
      checkReplacement(file, own, stored);
    }
  }
  return slices.map(({ file: _file, ...slice }) => {
    const before = stored.get(slice.key);
    // The same download again keeps the date that it was once given.
    const sameDate = slice.asOf === null || slice.asOf === before?.asOf;
    return before && sameDate && sameContent(slice, before) ? before : slice;
  });
}
