import { describe, expect, it } from 'vitest';

import { createTestAsset } from '../../testing/marketFixtures';
import { getShortAssetName } from './assetNames';

const STOCK = createTestAsset({
  symbol: 'SAO',
  name: 'Công ty Cổ phần Thép Sao Mai',
  nameEn: 'Sao Mai Steel Joint Stock Company',
});

describe('getShortAssetName', () => {
  it.each([
    [{}, 'vi', 'Thép Sao Mai'],
    [{}, 'en', 'Sao Mai Steel'],
    [{ shortName: 'Samisteel' }, 'en', 'Samisteel'],
    [{ shortName: 'Thép Mai' }, 'vi', 'Thép Mai'],
    [{ shortName: 'Thép Mai' }, 'en', 'Sao Mai Steel'],
    [{ shortName: 'SAO', name: 'Công ty Cổ phần SAO' }, 'vi', 'Công ty Cổ phần SAO'],
  ] as const)('names %j in %s "%s"', (fields, locale, expectedName) => {
    expect(getShortAssetName({ ...STOCK, ...fields }, locale)).toBe(expectedName);
  });
});
