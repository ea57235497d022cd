import { describe, expect, it } from 'vitest';

import { isSuperseded, mergeRecords } from './record';

describe('isSuperseded', () => {
  it.each([
    ['an older write', '2026-03-02T03:00:00.000Z', true],
    ['a write with the same time', '2026-03-02T03:00:00.001Z', false],
    ['a newer write', '2026-03-02T03:00:00.002Z', false],
    ['an older write in another zone', '2026-03-02T09:59:00+07:00', true],
  ])('compares %s with the stored one', (_title, updatedAt, expected) => {
    expect(isSuperseded({ updatedAt }, { updatedAt: '2026-03-02T03:00:00.001Z' })).toBe(expected);
  });
});

describe('mergeRecords', () => {
  const original = { id: 'a', updatedAt: '2026-03-02T03:00:00Z' };
  const tombstone = { id: 'a', updatedAt: '2026-03-02T04:00:00Z', deletedAt: '2026-03-02T04:00:00Z' };
  const newerEdit = { id: 'a', updatedAt: '2026-03-02T05:00:00Z' };
  const otherRecord = { id: 'b', updatedAt: '2026-03-02T01:00:00Z' };

  it('keeps a stored record that is missing from incoming', () => {
    expect(mergeRecords([original], [otherRecord])).toEqual([original, otherRecord]);
  });

  it('keeps a tombstone against an older edit', () => {
    expect(mergeRecords([tombstone], [original])).toEqual([tombstone]);
  });

  it('replaces a tombstone with a newer edit', () => {
    expect(mergeRecords([tombstone], [newerEdit])).toEqual([newerEdit]);
  });

  it('takes the newest of duplicate ids in incoming', () => {
    expect(mergeRecords([], [newerEdit, original])).toEqual([newerEdit]);
  });

  it('keeps the index of a replaced record', () => {
    expect(mergeRecords([original, otherRecord], [newerEdit])).toEqual([newerEdit, otherRecord]);
  });
});
