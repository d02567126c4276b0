import { genderSchema } from '@naranhi/core/lib/catalog';
import { z } from 'zod';
import { daysInMonth } from '../utils/calendar';
import { parseWholeNumber } from '../utils/wholeNumber';
import { ageOf, todayInKorea } from './age';

export const profileSchema = z.object({
  birthYear: z.int().nullable(),
  birthMonth: z.int().min(1).max(12).nullable(),
  birthDay: z.int().min(1).max(31).nullable(),
  gender: genderSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = {
  birthYear: null,
  birthMonth: null,
  birthDay: null,
  gender: null,
};

/** The form reports one of these as an error's message, and the screen words it. */
export type ProfileProblem = 'year' | 'yearMissing' | 'month' | 'day' | 'future' | 'tooOld';

export const BIRTH_FIELDS = ['birthYear', 'birthMonth', 'birthDay'] as const;
export type BirthField = (typeof BIRTH_FIELDS)[number];

function findProblem(profile: Profile, now: Date): [BirthField, ProfileProblem] | null {
  const { birthYear: year, birthMonth: month, birthDay: day } = profile;
  const yearOnly = month === null && day === null;
  if (year === null) return yearOnly ? null : ['birthYear', 'yearMissing'];
  if (!ageOf({ ...EMPTY_PROFILE, birthYear: year }, now)) return ['birthYear', 'year'];
  if (yearOnly) return null;
  if (!month || month > 12) return ['birthMonth', 'month'];
  if (!day || day > daysInMonth(year, month)) return ['birthDay', 'day'];
  if (new Date(year, month - 1, day) > todayInKorea(now)) return ['birthDay', 'future'];
  return ageOf(profile, now) ? null : ['birthYear', 'tooOld'];
}

/** Null for an empty field. Anything but a number becomes NaN, which no check lets through. */
function readField(text: string): number | null {
  return text.trim() === '' ? null : (parseWholeNumber(text, 1, 9999) ?? NaN);
}

export const profileFormSchema = z
  .object({
    birthYear: z.string(),
    birthMonth: z.string(),
    birthDay: z.string(),
    gender: genderSchema.nullable(),
  })
  .transform((form, context): Profile => {
    const profile = {
      birthYear: readField(form.birthYear),
      birthMonth: readField(form.birthMonth),
      birthDay: readField(form.birthDay),
      gender: form.gender,
    };
    const problem = findProblem(profile, new Date());
    if (problem) context.addIssue({ code: 'custom', path: [problem[0]], message: problem[1] });
    return profile;
  });
export type ProfileFormValues = z.input<typeof profileFormSchema>;

export function toProfileForm(profile: Profile): ProfileFormValues {
  return {
    birthYear: String(profile.birthYear ?? ''),
    birthMonth: String(profile.birthMonth ?? ''),
    birthDay: String(profile.birthDay ?? ''),
    gender: profile.gender,
  };
}
