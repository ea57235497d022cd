import { describe, expect, it } from 'vitest';

import { buildRoutePath, defineRoute } from './route';

describe('buildRoutePath', () => {
  const route = defineRoute({ method: 'GET', path: '/drawings/:symbol', summary: 'List drawings', access: 'user' });

  it('URL-encodes a parameter', () => {
    expect(buildRoutePath(route, { symbol: 'A/B' })).toBe('/drawings/A%2FB');
  });

  it('throws when a parameter is missing', () => {
    expect(() => buildRoutePath(route)).toThrow('params.symbol is required for /drawings/:symbol');
  });
});
