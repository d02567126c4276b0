/** `month` is counted from 1. */
export function daysInMonth(year: number, month: number): number {
  return new Date(year, month, 0).getDate();
}

/** The same local day and time some months later, or that month's last day if it is shorter. */
export function addMonths(date: Date, months: number): Date {
  const year = date.getFullYear();
  const monthIndex = date.getMonth() + months;
  const later = new Date(date);
  later.setFullYear(year, monthIndex, Math.min(date.getDate(), daysInMonth(year, monthIndex + 1)));
  return later;
}

/** How many times `addMonths` has come round by `to`. Negative if `to` is before `from`. */
export function completedMonths(from: Date, to: Date): number {
  const months = (to.getFullYear() - from.getFullYear()) * 12 + to.getMonth() - from.getMonth();
  return addMonths(from, months) > to ? months - 1 : months;
}
