import { cleanLine, fold } from '../utils/text';
import { KNOWN_INSURERS, type KnownInsurer } from './insurerNames';

/** What is left of a name without its legal form: 삼성화재해상보험(주) and 삼성화재 are one company. */
function nameKey(name: string): string {
  return fold(name)
    .replace(/주식회사|\(주\)|㈜/g, '')
    .replace(/손보$/, '손해보험')
    .replace(/(생명|화재|해상)(해상|화재)?보험$/, '$1')
    .replace(/(라이프|플래닛)생명$/, '$1');
}

const BY_KEY = new Map(
  KNOWN_INSURERS.flatMap((insurer) =>
    [insurer.name, ...(insurer.spellings ?? [])].map((name) => [nameKey(name), insurer] as const),
  ),
);

const ALIAS_KEYS = KNOWN_INSURERS.map((insurer) => ({
  insurer,
  keys: new Set([insurer.nameEn, ...insurer.aliases].map(nameKey)),
}));

export function findKnownInsurer(name: string): KnownInsurer | undefined {
  return BY_KEY.get(nameKey(name));
}

/** One id and name for however a source spells an insurer. An unlisted one keeps the name given. */
export function resolveInsurer(given: string): { insurerId: string; insurerName: string } {
  const known = findKnownInsurer(given);
  return known
    ? { insurerId: known.id, insurerName: known.name }
    : // Lists of ids travel comma-separated.
      { insurerId: fold(given).replace(/,/g, ''), insurerName: cleanLine(given) };
}

/** The one insurer that has `name` as its English, short or former name. */
function findInsurerByAlias(name: string): KnownInsurer | undefined {
  const key = nameKey(name);
  const matches = ALIAS_KEYS.filter(({ keys }) => keys.has(key));
  return matches.length === 1 ? matches[0]?.insurer : undefined;
}

/** Every name that a person might type for an insurer, in lower case. */
export function typedNames(insurerName: string): string[] {
  const known = findKnownInsurer(insurerName) ?? findInsurerByAlias(insurerName);
  const names = known
    ? [insurerName, known.name, known.nameEn, ...(known.spellings ?? []), ...known.aliases]
    : [insurerName];
  const variants = names
    .map((name) => name.toLowerCase())
    .flatMap((name) => [
      name,
      name.replace(/손해보험$/, '손보'),
      name.replace(/(라이프|플래닛)$/, '$1생명'),
      name.replace(/(생명|라이프|손해보험|화재|해상)$/, ''),
    ]);
  return [...new Set(variants)].filter(Boolean);
}
