import { describe, expect, it } from 'vitest';

import { createTextSchema, timestampSchema } from './fieldSchemas';

describe('createTextSchema', () => {
  const schema = createTextSchema(1, 4);

  it('trims and composes decomposed accents before counting', () => {
    expect(schema.parse(' Thép '.normalize('NFD'))).toBe('Thép');
  });

  it('counts an astral code point as one character', () => {
    expect(schema.parse('📈📈📈📈')).toBe('📈📈📈📈');
  });

  it.each(['', '   ', 'abcde', 'a\0b', 'a\ud800'])('rejects %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('timestampSchema', () => {
  it('accepts a zone offset', () => {
    expect(timestampSchema.safeParse('2026-03-02T13:30:00+07:00').success).toBe(true);
  });

  it.each(['0000-01-01T00:00:00Z', '2026-03-02T13:30:00'])('rejects %s', (text) => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  });
});
