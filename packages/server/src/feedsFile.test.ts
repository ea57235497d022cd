import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { readFeedsFile } from './feedsFile';

async function writeFeedsFile(content: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'phin-feeds-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'feeds.json');
  await writeFile(filePath, content);
  return filePath;
}

describe('readFeedsFile', () => {
  it('reads a file with a byte order mark and only one of the lists', async () => {
    const filePath = await writeFeedsFile(
      '\uFEFF{"market": [{"url": "https://feed.example/udf", "kinds": ["stock"]}]}',
    );

    expect(await readFeedsFile(filePath)).toMatchObject({ market: [{ kinds: ['stock'] }], news: [] });
  });

  it('names the key that is invalid', async () => {
    const filePath = await writeFeedsFile('{"market": [{"url": "https://feed.example/udf", "kinds": ["bond"]}]}');

    await expect(readFeedsFile(filePath)).rejects.toThrow('market.0.kinds.0');
  });

  it('names FEEDS_FILE when the file is not JSON', async () => {
    const filePath = await writeFeedsFile('{market}');

    await expect(readFeedsFile(filePath)).rejects.toThrow('Invalid FEEDS_FILE');
  });
});
