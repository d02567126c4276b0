import type { Product } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import { cleanLine } from '@naranhi/core/utils/text';
import type { Comparison, ComparisonRow, Statement } from './comparison';
import { formatPerson, insurerLabel, joinFacts } from './format';
import { translator } from './i18n';
import type { Person } from './person';

export function cellText(cell: readonly Statement[] = []): string {
  return cleanLine(
    cell.map(({ text, caption }) => (caption ? `${text} (${caption})` : text)).join(' / '),
  );
}

/** A row as a screen reader should say it. */
export function rowText({ label, cells }: ComparisonRow, products: readonly Product[]): string {
  return [label, ...products.map(({ name }, column) => `${name}: ${cellText(cells[column])}`)].join(
    '. ',
  );
}

/** A block for each product, since a messenger cannot line up columns. */
export function comparisonText(
  products: readonly Product[],
  { rows, notices }: Comparison,
  person: Person | null,
  language: Language,
): string {
  const t = translator(language);
  const title = joinFacts([
    t('compare.title'),
    person && t('saved.pricedFor', { person: formatPerson(person, language) }),
  ]);
  const blocks = products.map((product, column) => [
    `[${insurerLabel(product.insurerName, language)}] ${product.name}`,
    ...rows.map(({ label, cells }) => `- ${label}: ${cellText(cells[column])}`),
    product.disclosureUrl,
  ]);
  return [[title, ...notices], ...blocks, [t('compare.notCoveredNote'), t('compare.shareFooter')]]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
