import fc from 'fast-check';
import { applyShortcut, previewRepeats, reminderFormSchema } from '../src/lib/reminderForm';
import { planOccurrences } from '../src/lib/reminderPlan';
import { nextOccurrence, reminderAt, REPEATS, startOf } from '../src/lib/reminders';
import { at, reminderOf } from './support/reminder';

const time = fc
  .tuple(
    fc.integer({ min: 2026, max: 2030 }),
    fc.integer({ min: 1, max: 12 }),
    fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(29, 30, 31)),
    fc.integer({ min: 0, max: 23 }),
    fc.integer({ min: 0, max: 59 }),
  )
  .map((fields) => at(...fields));
const reminder = fc
  .record({ id: fc.uuid(), start: time, repeat: fc.constantFrom(...REPEATS), off: fc.nat(4) })
  .map(({ id, start, repeat, off }) => reminderOf(start, { id, repeat, cancelled: off === 0 }));
const reminders = (minLength, maxLength) =>
  fc.uniqueArray(reminder, { selector: ({ id }) => id, minLength, maxLength, size: 'max' });

/** Walks the calendar a day at a time, with none of the month arithmetic under test. */
function nextByWalking({ startsAt, repeat }, after) {
  const start = new Date(startsAt);
  for (let days = 0; days < 2500; days += 1) {
    const [year, month] = [start.getFullYear(), start.getMonth() + 1];
    const day = at(year, month, start.getDate() + days, start.getHours(), start.getMinutes());
    const endsMonth = at(year, month, start.getDate() + days + 1).getDate() === 1;
    const rightDay =
      day.getDate() === start.getDate() || (endsMonth && day.getDate() < start.getDate());
    const due = { none: days === 0, monthly: true, yearly: day.getMonth() === start.getMonth() };
    if (rightDay && due[repeat] && day > after) return day;
  }
  return null;
}

describe('repeats', () => {
  it('go from 31 January to 28 February, then 31 March', () => {
    const start = at(2027, 1, 31);
    const repeats = previewRepeats(reminderOf(start, { repeat: 'monthly' }), start);
    expect(repeats).toEqual([at(2027, 2, 28), at(2027, 3, 31)]);
  });

  it('return to 29 February in leap years', () => {
    const leap = reminderOf(at(2028, 2, 29), { repeat: 'yearly' });
    const days = planOccurrences([leap], at(2028, 1, 1)).map(({ fireAt }) => fireAt.getDate());
    expect(days.slice(0, 6)).toEqual([29, 28, 28, 28, 29, 28]);
  });

  it('agree with a walk through the calendar', () => {
    fc.assert(
      fc.property(reminder, time, (stored, now) => {
        expect(nextOccurrence(stored, now)).toEqual(nextByWalking(stored, now));
      }),
    );
  });

  it('keep the 31st when only the note is edited in February', () => {
    const edited = reminderAt(reminderOf(at(2027, 1, 31), { repeat: 'monthly' }), at(2027, 2, 10));
    expect(startOf({ fireAt: at(2027, 2, 28), repeat: 'monthly' }, edited)).toBe(edited.startsAt);
    const moved = at(2027, 2, 27);
    expect(startOf({ fireAt: moved, repeat: 'monthly' }, edited)).toBe(moved.toISOString());
  });
});

it.each([
  [{}, at(2027, 3, 1, 8, 59), 'scheduled'],
  [{}, at(2027, 3, 1), 'fired'],
  [{ repeat: 'monthly' }, at(2027, 3, 1), 'scheduled'],
  [{ cancelled: true }, at(2027, 3, 2), 'cancelled'],
])('a 9 o’clock reminder %j is, at %s, %s', (more, now, state) => {
  expect(reminderAt(reminderOf(at(2027, 3, 1), more), now).state).toBe(state);
});

describe('the plan of notifications', () => {
  it('stays under 64, with distinct ids, all in the future', () => {
    fc.assert(
      fc.property(reminders(0, 120), time, (all, now) => {
        const plan = planOccurrences(all, now);
        expect(plan.length).toBeLessThan(64);
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(plan.filter((entry) => entry.fireAt <= now || entry.reminder.cancelled)).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });

  it('gives each reminder its next occurrences with no gap, and no repeat jumps the queue', () => {
    fc.assert(
      fc.property(reminders(1, 40), time, (all, now) => {
        const plan = planOccurrences(all, now);
        const active = all.filter(({ cancelled }) => !cancelled);
        const timesOf = (stored) =>
          plan.filter((entry) => entry.reminder === stored).map(({ fireAt }) => fireAt);
        const lastRepeat = Math.max(...active.flatMap((stored) => timesOf(stored).slice(1)));

        for (const stored of active) {
          let next = nextOccurrence(stored, now);
          expect(timesOf(stored).length > 0).toBe(next !== null);
          for (const fireAt of timesOf(stored)) {
            expect(fireAt).toEqual(next);
            next = nextOccurrence(stored, fireAt);
          }
          expect(next?.getTime() ?? Infinity).toBeGreaterThanOrEqual(lastRepeat);
        }
      }),
      { numRuns: 30 },
    );
  });
});

describe('the reminder form', () => {
  const now = at(2027, 1, 31, 10, 30);
  beforeAll(() => jest.useFakeTimers({ now }));
  afterAll(() => jest.useRealTimers());

  const blank = { productId: null, fireAt: at(2027, 2, 1), repeat: 'none', note: '' };
  const read = (values) => reminderFormSchema.safeParse({ ...blank, ...values });

  it('takes only a whole minute in the future', () => {
    expect(read({ fireAt: new Date(now.getTime() + 59_000) }).success).toBe(false);
    const { data } = read({ fireAt: new Date(now.getTime() + 61_000) });
    expect(data.fireAt).toEqual(at(2027, 1, 31, 10, 31));
  });

  it('counts 200 characters as a person does', () => {
    expect(read({ note: '갱'.repeat(200).normalize('NFD') }).data.note).toBe('갱'.repeat(200));
    expect(read({ note: '🙂'.repeat(200) }).success).toBe(true);
    expect(read({ note: '갱'.repeat(201) }).success).toBe(false);
  });

  it('keeps a note’s lines', () => {
    expect(read({ note: ' 갱신\r\n보험료  확인\n' }).data.note).toBe('갱신\n보험료 확인');
  });

  it('counts shortcuts from today and keeps the chosen time', () => {
    const chosen = at(2027, 6, 1, 20, 15);
    expect(applyShortcut('week', chosen, now)).toEqual(at(2027, 2, 7, 20, 15));
    expect(applyShortcut('month', chosen, now)).toEqual(at(2027, 2, 28, 20, 15));
    expect(applyShortcut('year', chosen, now)).toEqual(at(2028, 1, 31, 20, 15));
  });
});
