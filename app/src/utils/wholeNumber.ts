/** Reads typed digits, with or without thousands commas. Null when it is anything else or out of range. */
export function parseWholeNumber(text: string, min: number, max: number): number | null {
  const digits = text.trim().replaceAll(',', '');
  if (!/^\d+$/.test(digits)) return null;
  const value = Number(digits);
  return value >= min && value <= max ? value : null;
}
