import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { marketFeedConfigSchema } from './marketFeedConfig';

describe('marketFeedConfigSchema', () => {
  it.each([
    [{ url: 'ftp://feed.example' }, 'url'],
    [{ url: 'https://user:secret@feed.example/udf' }, 'use `headers`'],
    [{ kinds: [] }, 'kinds'],
    [{ pollIntervalSeconds: 0 }, 'pollIntervalSeconds'],
    [{ priceMultipler: 1000 }, 'priceMultipler'],
  ])('rejects %j with a message that contains "%s"', (overrides, expectedText) => {
    const result = marketFeedConfigSchema.safeParse({ url: 'https://feed.example', kinds: ['stock'], ...overrides });

    expect(z.prettifyError(result.error!)).toContain(expectedText);
  });
});
