import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://database.test/phin',
  SMTP_URL: 'smtp://mail.test:587',
  MAIL_FROM: 'Phin <no-reply@phin.test>',
  AUTH_SECRET: 'test-secret-of-at-least-32-characters',
};

describe('parseConfig', () => {
  it('applies the defaults', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
      PORT: 4000,
      TRUST_PROXY: false,
      AI_MAX_CONCURRENCY: 16,
      RUN_TIMEOUT_SECONDS: 180,
    });
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, AI_BASE_URL: '' }).AI_BASE_URL).toBeUndefined();
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(`${name}: is required`);
  });

  it.each([
    ['PORT', 'eighty'],
    ['AUTH_SECRET', 'short'],
    ['SMTP_URL', 'https://mail.test'],
    ['TRUST_PROXY', 'proxy'],
    ['RUN_TIMEOUT_SECONDS', '0'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
  });

  it('requires AI_MODEL with AI_BASE_URL', () => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, AI_BASE_URL: 'http://model.test/v1' })).toThrow(
      'AI_MODEL: is required',
    );
  });

  it.each([
    ['true', true],
    ['192.0.2.1, 198.51.100.0/24', '192.0.2.1,198.51.100.0/24'],
  ])('reads TRUST_PROXY=%s', (value, expected) => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
  });
});
