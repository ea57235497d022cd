import { SIGN_IN_CODE_LENGTH } from '@phin/core';

/** Returns the digits typed so far, or the code inside pasted text, which may hold other numbers too. */
export function extractCode(text: string): string {
  const digitGroups: string[] = text.match(/\d+/g) ?? [];
  const completeCode = digitGroups.find((group) => group.length >= SIGN_IN_CODE_LENGTH);
  // A paste or an autofill is appended to the digits that were already typed.
  return (completeCode ?? digitGroups.join('')).slice(-SIGN_IN_CODE_LENGTH);
}
