import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 60;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

const MAX_EMAIL_LENGTH = 254;

/** Also removes the zero-width and direction marks that text copied from a message can carry. */
function removeWhitespace(text: string): string {
  return text.replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');
}

export const emailSchema = z.string().overwrite(removeWhitespace).toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite(removeWhitespace)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);
