export function reminderOf(startsAt, more = {}) {
  return {
    id: 'r',
    productId: null,
    productName: null,
    startsAt: startsAt.toISOString(),
    repeat: 'none',
    note: '',
    cancelled: false,
    ...more,
  };
}

/** A local time, with the month counted from 1. */
export function at(year, month, day, hour = 9, minute = 0) {
  return new Date(year, month - 1, day, hour, minute);
}
