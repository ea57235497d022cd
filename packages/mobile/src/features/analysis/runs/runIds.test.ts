import { describe, expect, it } from 'vitest';

import { loadVersionedStorage } from '../../../storage/versionedStorage';
import { createMemoryStorage } from '../../../testing/memoryStorage';
import { releaseRunId, reserveRunId, type RunParameters } from './runIds';

const REQUEST: RunParameters = { symbol: 'HPG', kind: 'council', question: 'I hold 5,000 shares' };

async function reserveFirstId() {
  const device = createMemoryStorage();
  const storage = await loadVersionedStorage(device);
  const firstId = await reserveRunId(storage, 'user-a', REQUEST);
  return { device, storage, firstId: firstId! };
}

describe('reserveRunId', () => {
  it('returns the same id for an equal request after a restart', async () => {
    const { device, firstId } = await reserveFirstId();

    expect(await reserveRunId(await loadVersionedStorage(device), 'user-a', REQUEST)).toBe(firstId);
  });

  it.each([
    ['user', 'user-b', {}],
    ['symbol', 'user-a', { symbol: 'FPT' }],
    ['kind', 'user-a', { kind: 'quick_scan' }],
    ['question', 'user-a', { question: 'Why?' }],
  ] as const)('returns a new id for another %s', async (_field, userId, overrides) => {
    const { storage, firstId } = await reserveFirstId();

    expect(await reserveRunId(storage, userId, { ...REQUEST, ...overrides })).not.toBe(firstId);
  });

  it('returns a new id after the first is released', async () => {
    const { storage, firstId } = await reserveFirstId();

    releaseRunId(storage, firstId);

    expect(await reserveRunId(storage, 'user-a', REQUEST)).not.toBe(firstId);
  });

  it('does not write the question to the device', async () => {
    const { device } = await reserveFirstId();

    expect([...device.items.values()].join()).not.toContain('shares');
  });
});
