import type { Period } from '@naranhi/core/lib/catalog';
import { parsePeriod } from '../period';
import { findStatements, forNewContract } from './variants';

type Role = 'term' | 'payment';

const NOT_A_PERIOD = String.raw`(?![\d종형%대개회]|[년세]?(?:고지|연장|이상|이하|이내|미만|초과|까지|경과|계약|부터|의경우))`;
const ITEM = String.raw`(?:(?<!\d|최대|제)\d{1,3}${NOT_A_PERIOD}[년세]?(?:만기|월?납|갱신)?|종신(?!보험|전환)(?:만기)?|전기(?:월?납|간)|일시납)`;
const SEPARATOR = /[,/·~ ]|또는/;
const LIST = new RegExp(`${ITEM}(?:(?:${SEPARATOR.source})${ITEM}){0,40}`, 'g');

/** In `10, 15, 20년납` each number takes its unit and its role from the right. */
function readList(list: string, wanted: Role): Period[] {
  const periods: Period[] = [];
  let unit: string | undefined;
  let role = wanted;
  for (const item of list.split(SEPARATOR).reverse()) {
    if (/납|전기/.test(item)) role = 'payment';
    if (/만기|갱신|종신/.test(item)) role = 'term';
    unit = /[년세]/.exec(item)?.[0] ?? unit ?? (item.endsWith('납') ? '년' : undefined);

    const count = /^\d+/.exec(item)?.[0];
    if (role !== wanted || (count && !unit)) continue;
    const period = parsePeriod(count ? `${count}${unit}` : item.replace(/^전기.*/, '전기납'));
    if (period) periods.unshift(period);
  }
  return periods;
}

/** The terms or payment periods that a section offers for a new contract of the named product. */
export function readOfferedPeriods(section: string, role: Role, productName: string): Period[] {
  const statements = findStatements(section, LIST).filter(
    ({ match }) => readList(match[0], role).length > 0,
  );
  return forNewContract(statements, productName).flatMap(({ match }) => readList(match[0], role));
}

/** The terms that a section gives for renewed contracts alone. */
export function readRenewalTerms(section: string): Period[] {
  return findStatements(section, LIST)
    .filter(({ laterContract }) => laterContract)
    .flatMap(({ match }) => readList(match[0], 'term'));
}

export function yearsOf(periods: (Period | null)[]): number[] {
  const years = periods.flatMap((period) => (period?.kind === 'years' ? [period.value] : []));
  return [...new Set(years)].sort((a, b) => a - b);
}
