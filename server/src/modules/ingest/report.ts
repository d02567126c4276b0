import type { LeftOutReason } from '../../lib/import/batch';
import type { Change } from '../../lib/import/refresh/entry';
import { counted, type LeftOutPremium } from '../../lib/import/report';
import type { PolicyFailure } from '../../lib/policy/source';
import type { ImportOutcome } from '../../services/importCatalog';
import { groupBy } from '../../utils/maps';

const MAX_NAMED_PRODUCTS = 20;

const REASONS: Record<LeftOutReason, string> = {
  zero: 'zero or blank, which is no quote',
  notWon: 'in dollars, not won',
  yearly: 'paid yearly',
  single: 'a single payment',
  unknownCycle: 'payment cycle not stated',
  unknownAge: 'age not stated',
  conflicting: 'conflicting figures',
};

function section(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [[title, ...lines].join('\n  ')] : [];
}

function leftOutSections(leftOut: LeftOutPremium[]): string[] {
  return [...groupBy(leftOut, ({ reason }) => reason)].flatMap(([reason, premiums]) => {
    const lines = [...groupBy(premiums, ({ file }) => file)].flatMap(([file, inFile]) => [
      file,
      ...[...groupBy(inFile, ({ row }) => row)].map(([row, inRow]) => {
        const genders = inRow.map(({ gender }) => gender).join(', ');
        return `  row ${row} (${genders}): ${inRow[0].productName}`;
      }),
    ]);
    return section(`Premiums left out, ${REASONS[reason]} (${premiums.length}):`, lines);
  });
}

function productLines(changes: Change[]): string[] {
  const lines = changes
    .slice(0, MAX_NAMED_PRODUCTS)
    .map(({ product }) => `${product.insurerName} ${product.name} [${product.id}]`);
  const rest = changes.length - lines.length;
  return rest > 0 ? [...lines, `and ${rest} more`] : lines;
}

function policyLine({ productName, location, reason, keptPrevious }: PolicyFailure): string {
  const kept = keptPrevious ? ' It keeps its last good document.' : '';
  return `${productName}: ${location}: ${reason}${kept}`;
}

/** The long lists come first, so that the totals are what stays on the screen. */
export function formatReport(outcome: ImportOutcome, dryRun: boolean): string {
  const { changes, leftOut, policyFailures } = outcome;
  const ofKind = (kind: Change['kind']): Change[] => changes.filter((one) => one.kind === kind);
  const added = ofKind('added');
  const changed = ofKind('changed');
  const discontinued = ofKind('discontinued');
  const unchanged = outcome.productCount - added.length - changed.length - discontinued.length;
  const ending =
    unchanged === outcome.productCount ? 'Nothing changed.' : 'The catalog was written.';

  const totals = [
    `Read ${counted(outcome.fileCount, 'file')} covering ${counted(outcome.productCount, 'product')}.`,
    `${added.length} added, ${changed.length} changed, ${discontinued.length} discontinued, ${unchanged} unchanged.`,
    leftOut.length > 0 && `${counted(leftOut.length, 'premium')} left out, as listed above.`,
    policyFailures.length > 0 &&
      `The policy of ${counted(policyFailures.length, 'product')} could not be read, as listed above.`,
    dryRun ? 'Dry run: nothing was stored.' : ending,
  ];
  return [
    ...leftOutSections(leftOut),
    ...section('Policies that could not be read:', policyFailures.map(policyLine)),
    ...section('Added:', productLines(added)),
    ...section('Changed:', productLines(changed)),
    ...section('Discontinued:', productLines(discontinued)),
    ...section('Notes:', outcome.notes),
    totals.filter(Boolean).join('\n'),
  ].join('\n\n');
}

/** Why nothing was imported: the faults in the files, or whatever else went wrong. */
export function formatFailure(error: unknown): string {
  const errors: unknown[] = error instanceof AggregateError ? error.errors : [error];
  const messages = errors.map((one) => (one instanceof Error ? one.message : String(one)));
  return [...messages, 'Nothing was imported.'].join('\n');
}
