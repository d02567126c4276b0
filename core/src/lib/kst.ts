// Korea has no daylight saving, so a fixed offset is exact.
const KST_OFFSET_MS = 9 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The calendar date in Korea at an instant, as YYYY-MM-DD. */
export function kstDate(instant: Date): string {
  return new Date(instant.getTime() + KST_OFFSET_MS).toISOString().slice(0, 10);
}

/** The first midnight in Korea after an instant. */
export function nextKstMidnight(instant: Date): Date {
  return new Date(Date.parse(kstDate(instant)) + DAY_MS - KST_OFFSET_MS);
}
