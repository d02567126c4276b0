import { z } from 'zod';
import { cleanLine, countCharacters } from '../../utils/text';

// A query string holds only text. These read it strictly, since coercion takes `age=` for 0.

export const MAX_LIST_LENGTH = 100;

export function integerParam(min: number, max: number): z.ZodType<number, string> {
  const message = `must be one whole number from ${min} to ${max}`;
  return z
    .string(message)
    .regex(/^\d{1,15}$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message))
    .describe(`A whole number from ${min} to ${max}.`);
}

export const booleanParam = z
  .stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] })
  .describe('true or false.');

/** Clients serialise an unset value as an empty string or null, so both count as absent. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z
    .preprocess((value) => (value === '' || value === null ? undefined : value), schema.optional())
    .optional();
}

export function listParam<T extends string>(item: z.ZodType<T, T>): z.ZodType<T[], string> {
  return z
    .string('must be one comma-separated list')
    .transform(
      (text) =>
        text
          .split(',')
          .map((value) => value.trim())
          .filter(Boolean) as T[],
    )
    .refine((list) => list.length <= MAX_LIST_LENGTH, `takes at most ${MAX_LIST_LENGTH} values`)
    .pipe(z.array(item))
    .describe(
      item instanceof z.ZodEnum
        ? `Comma-separated, from: ${item.options.join(', ')}.`
        : 'Comma-separated.',
    );
}

/** Typed text, cleaned and then measured as a person counts it. */
export function typedText(min: number, max: number): z.ZodType<string, string> {
  return z
    .string('must be text')
    .transform(cleanLine)
    .refine((text) => text.length >= min, 'must not be empty')
    .refine((text) => countCharacters(text) <= max, `must be at most ${max} characters`)
    .describe(`Text of at most ${max} characters.`);
}
