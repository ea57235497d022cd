import type { PriceAlert } from '@phin/core';

import type { Push, PushPermission } from '../services';
import { TEST_TIME } from './marketFixtures';
import { createTestServices } from './testServices';
import { TEST_USER } from './testUser';

export const ACTIVE_TEST_ALERT: PriceAlert = {
  id: 'alert-1',
  userId: TEST_USER.id,
  symbol: 'FPT',
  op: 'above',
  price: 105_000,
  active: true,
  createdAt: TEST_TIME,
  firedAt: null,
  firedPrice: null,
  isAcknowledged: false,
};

export const FIRED_TEST_ALERT: PriceAlert = {
  ...ACTIVE_TEST_ALERT,
  active: false,
  firedAt: TEST_TIME,
  firedPrice: 105_100,
};

export function createTestPush(permission: PushPermission, overrides: Partial<Push> = {}): Push {
  return { ...createTestServices().push, getPermission: () => Promise.resolve(permission), ...overrides };
}
