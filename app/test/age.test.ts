import fc from 'fast-check';
import { ageOf } from '../src/lib/age';
import { profileFormSchema } from '../src/lib/profile';

const DAY_MS = 86_400_000;

const born = (birthYear, birthMonth = null, birthDay = null) => ({
  birthYear,
  birthMonth,
  birthDay,
  gender: null,
});
const inKorea = (day) => new Date(`${day}T00:00+09:00`);
const calendarDay = (date) => [date.getFullYear(), date.getMonth() + 1, date.getDate()];
const dayBetween = (first, last) =>
  fc
    .integer({ min: Date.parse(first) / DAY_MS, max: Date.parse(last) / DAY_MS })
    .map((days) => new Date(days * DAY_MS).toISOString().slice(0, 10));
const parts = (day) => day.split('-').map(Number);

describe('age', () => {
  it('is the year in Korea minus the birth year, when that is all there is', () => {
    expect(ageOf(born(1992), inKorea('2027-01-01'))).toEqual({ kind: 'calendar', years: 35 });
    expect(ageOf(born(1992), new Date('2026-12-31T23:59+09:00')).years).toBe(34);
  });

  it('runs from 0 to 100', () => {
    const years = [2028, 2027, 1927, 1926, null].map(
      (year) => ageOf(born(year), inKorea('2027-06-01'))?.years,
    );
    expect(years).toEqual([undefined, 0, 100, undefined, undefined]);
  });

  it.each([
    ['1992-03-15', '2026-09-14', 34, [2026, 9, 15]],
    ['1992-03-15', '2026-09-15', 35, [2027, 9, 15]],
    ['1990-08-31', '2027-02-27', 36, [2027, 2, 28]],
    ['1990-08-31', '2027-02-28', 37, [2028, 2, 29]],
    ['2000-02-29', '2027-08-28', 27, [2027, 8, 29]],
    ['2027-01-07', '2027-01-07', 0, [2027, 7, 7]],
  ])('born %s, the insurance age on %s is %i', (birth, today, years, risesOn) => {
    const age = ageOf(born(...parts(birth)), inKorea(today));
    expect(age).toMatchObject({ kind: 'insurance', years });
    expect(calendarDay(age.risesOn)).toEqual(risesOn);
  });

  const births = dayBetween('1940-01-01', '2020-12-31');
  const todays = dayBetween('2021-01-01', '2035-12-31');

  it('is the age in full years that one will have in six months', () => {
    fc.assert(
      fc.property(births, todays, (birth, today) => {
        const [birthYear, birthMonth, birthDay] = parts(birth);
        const [year, month, day] = parts(today);
        fc.pre(birthDay <= 28);
        const later = month > 6 ? (year + 1) * 100 + month - 6 : year * 100 + month + 6;
        const expected = Math.floor((later * 100 + day - Number(birth.replaceAll('-', ''))) / 1e4);
        expect(ageOf(born(birthYear, birthMonth, birthDay), inKorea(today)).years).toBe(expected);
      }),
    );
  });

  it('rises by one on the day that it names, and not the day before', () => {
    fc.assert(
      fc.property(births, todays, (birth, today) => {
        const profile = born(...parts(birth));
        const { years, risesOn } = ageOf(profile, inKorea(today));
        const [year, month, day] = calendarDay(risesOn);
        const rise = Date.UTC(year, month - 1, day);
        expect(ageOf(profile, new Date(rise - DAY_MS)).years).toBe(years);
        expect(ageOf(profile, new Date(rise)).years).toBe(years + 1);
      }),
    );
  });
});

describe('the profile form', () => {
  beforeAll(() => jest.useFakeTimers({ now: inKorea('2027-10-07') }));
  afterAll(() => jest.useRealTimers());

  const read = (...fields) => profileFormSchema.safeParse(born(...fields));

  it.each([
    [['', '', ''], born(null)],
    [[' 1992 ', '', ''], born(1992)],
    [['2000', '02', '29'], born(2000, 2, 29)],
    [['2027', '10', '7'], born(2027, 10, 7)],
  ])('accepts %j', (fields, profile) => {
    expect(read(...fields).data).toEqual(profile);
  });

  it.each([
    [['92', '', ''], 'birthYear', 'year'],
    [['2028', '', ''], 'birthYear', 'year'],
    [['천구백', '', ''], 'birthYear', 'year'],
    [['', '3', '15'], 'birthYear', 'yearMissing'],
    [['1992', '13', '1'], 'birthMonth', 'month'],
    [['1992', '', '1'], 'birthMonth', 'month'],
    [['1992', '3', ''], 'birthDay', 'day'],
    [['1993', '2', '29'], 'birthDay', 'day'],
    [['2027', '10', '8'], 'birthDay', 'future'],
    [['1927', '1', '1'], 'birthYear', 'tooOld'],
  ])('refuses %j at %s', (fields, field, message) => {
    expect(read(...fields).error.issues).toMatchObject([{ path: [field], message }]);
  });
});
