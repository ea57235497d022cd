import { z } from 'zod';

/** The length is a refinement, which JSON Schema omits: a server that enforced it would cut the text mid-sentence. */
export function createProseSchema(description: string, maxLength: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .overwrite((text) =>
      text
        .replaceAll('*', '')
        .replace(/[\s\p{C}]+/gu, ' ')
        .trim(),
    )
    .refine(
      (text) => /\p{L}/u.test(text) && text.length <= maxLength,
      `must be text of at most ${maxLength} characters`,
    )
    .describe(description);
}
