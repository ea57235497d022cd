import { describe, expect, it } from 'vitest';

import { emailSchema, signInCodeSchema } from './signIn';

describe('emailSchema', () => {
  it.each(['an@example.com', ' An@Example.COM\n', 'an @example. com', '\u202aan@example.com\u200b'])(
    'normalizes %j',
    (input) => {
      expect(emailSchema.parse(input)).toBe('an@example.com');
    },
  );

  it.each(['', 'an', 'an@example', 'an@example.com,binh@example.com', 'an@example.com\r\nBcc: binh@example.com'])(
    'rejects %j',
    (input) => {
      expect(emailSchema.safeParse(input).success).toBe(false);
    },
  );
});

describe('signInCodeSchema', () => {
  it('removes spaces and keeps a leading zero', () => {
    expect(signInCodeSchema.parse(' 012 345 ')).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('rejects %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  });
});
