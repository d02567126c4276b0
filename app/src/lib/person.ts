import {
  genderSchema,
  MAX_AGE,
  type Gender,
  type Product,
  type ProductDetail,
} from '@naranhi/core/lib/catalog';
import type { PriceRequest } from '@naranhi/core/lib/price';
import { z } from 'zod';
import { parseWholeNumber } from '../utils/wholeNumber';

/** Whose premium a screen shows. */
export interface Person {
  age: number;
  gender: Gender;
}

export const personFormSchema = z.object({
  age: z
    .string()
    .transform((text) => parseWholeNumber(text, 0, MAX_AGE))
    .pipe(z.number()),
  gender: genderSchema.nullable().pipe(genderSchema),
});

export function personOf({ age, gender }: PriceRequest): Person | null {
  return age != null && gender ? { age, gender } : null;
}

/** An unknown limit excludes nobody. */
export function isOutsideEntry(
  { minAge, maxAge, genders }: Product,
  { age, gender }: Person,
): boolean {
  return age < (minAge ?? 0) || age > (maxAge ?? MAX_AGE) || !genders.includes(gender);
}

/** The nearest age at which every product discloses a premium, when this person's is not one. */
export function nearestQuoted(details: readonly ProductDetail[], person: Person): Person | null {
  const [first = [], ...others] = details.map(({ premiums }) =>
    premiums.filter((row) => row.gender === person.gender).map((row) => row.age),
  );
  const [age] = first
    .filter((each) => others.every((ages) => ages.includes(each)))
    .sort((a, b) => Math.abs(a - person.age) - Math.abs(b - person.age) || a - b);
  return age === undefined || age === person.age ? null : { age, gender: person.gender };
}
