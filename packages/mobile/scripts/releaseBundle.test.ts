import { describe, expect, it } from 'vitest';

import { findForbiddenSources } from './releaseBundle';

describe('findForbiddenSources', () => {
  it.each(['dev/FakeBilling.ts', 'e2e/support/app.ts', 'packages/mobile/src/testing/services.ts'])(
    'reports %s',
    (sourcePath) => {
      expect(findForbiddenSources([`/phin/${sourcePath}`], '/phin')).toEqual([sourcePath]);
    },
  );

  it.each(['/phin/packages/core/src/index.ts', '/phin/node_modules/library/dev/index.js', '__prelude__'])(
    'accepts %s',
    (sourcePath) => {
      expect(findForbiddenSources([sourcePath], '/phin')).toEqual([]);
    },
  );

  it('accepts a workspace that lies inside a directory named dev', () => {
    expect(findForbiddenSources(['/home/dev/phin/packages/mobile/index.js'], '/home/dev/phin')).toEqual([]);
  });
});
