import { INITIAL_CHART_DEFAULTS, type User } from '@phin/core';

export const TEST_TOKEN = 'test-token';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'lan@example.com',
  alias: 'Lan',
  locale: 'en',
  chartDefaults: INITIAL_CHART_DEFAULTS,
  isAlertEmailEnabled: true,
  isModerator: false,
  createdAt: '2026-01-05T03:00:00.000Z',
};
