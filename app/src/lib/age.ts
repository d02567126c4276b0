import { MAX_AGE } from '@naranhi/core/lib/catalog';
import { kstDate } from '@naranhi/core/lib/kst';
import { addMonths, completedMonths } from '../utils/calendar';
import type { Profile } from './profile';

/** 나이, from the birth year alone, or 보험나이, which rounds at six months from the birthday. */
export type Age =
  { kind: 'calendar'; years: number } | { kind: 'insurance'; years: number; risesOn: Date };

// Days are held as local noon, an hour that no daylight saving skips.
const NOON = 12;

/** Insurers count by the date in Korea, wherever the phone is. */
export function todayInKorea(now: Date): Date {
  const day = new Date(kstDate(now));
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), NOON);
}

function insuranceAge(birth: Date, today: Date): Age {
  const years = Math.floor((completedMonths(birth, today) + 6) / 12);
  return { kind: 'insurance', years, risesOn: addMonths(birth, years * 12 + 6) };
}

/** Null without a birth year, or outside the ages that can be searched. */
export function ageOf({ birthYear, birthMonth, birthDay }: Profile, now: Date): Age | null {
  if (birthYear === null) return null;
  const today = todayInKorea(now);
  const age: Age =
    birthMonth === null || birthDay === null
      ? { kind: 'calendar', years: today.getFullYear() - birthYear }
      : insuranceAge(new Date(birthYear, birthMonth - 1, birthDay, NOON), today);
  return age.years >= 0 && age.years <= MAX_AGE ? age : null;
}
