import { z } from 'zod';

export const MAX_REQUEST_BODY_BYTES = 256 * 1024;

/** ISO 8601 with a zone, from 1900 to 2999. PostgreSQL rejects year 0, which ISO 8601 allows. */
export const timestampSchema = z.iso.datetime({ offset: true }).regex(/^(19|2\d)/, 'year must be from 1900 to 2999');

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** Lower-cased, as PostgreSQL returns it, so that a client's id equals the stored one. */
export const idSchema = z.guid().toLowerCase();

/** Counts code points after NFC normalization, so that "ế" is one character however it was typed. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** User-written text: trimmed, NFC-normalized, and free of NUL and lone surrogates, which PostgreSQL cannot store. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'must not contain NUL or an unpaired surrogate')
    .refine((text) => {
      const characterCount = countCharacters(text);
      return characterCount >= minLength && characterCount <= maxLength;
    }, `must have ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}
