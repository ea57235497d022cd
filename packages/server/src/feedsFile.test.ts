import { describe, expect, it } from 'vitest';

import { readFeedsFile } from './feedsFile';
import { writeTestFile } from './testing/importFixtures';

describe('readFeedsFile', () => {
  it('reads a file with a byte order mark and only one of the lists', async () => {
    const filePath = await writeTestFile('\uFEFF{"market": [{"url": "https://feed.example/udf", "kinds": ["stock"]}]}');

    expect(await readFeedsFile(filePath)).toMatchObject({ market: [{ kinds: ['stock'] }], news: [] });
  });

  it('names the key that is invalid', async () => {
    const filePath = await writeTestFile('{"market": [{"url": "https://feed.example/udf", "kinds": ["bond"]}]}');

    await expect(readFeedsFile(filePath)).rejects.toThrow('market.0.kinds.0');
  });

  it('names FEEDS_FILE when the file is not JSON', async () => {
    const filePath = await writeTestFile('{market}');

    await expect(readFeedsFile(filePath)).rejects.toThrow('Invalid FEEDS_FILE');
  });
});
