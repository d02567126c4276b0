/** Reads typed digits. Null when it is anything else or out of range. */
export function parseWholeNumber(text: string, min: number, max: number): number | null {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits)) return null;
  const value = Number(digits);
  return value >= min && value <= max ? value : null;
}

const GROUPED = new Intl.NumberFormat('en-US');

/** 50000 as 50,000. */
export function groupDigits(value: number): string {
  return GROUPED.format(value);
}
