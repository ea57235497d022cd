import type { Generated } from 'kysely';

import type { AlertOperator } from '@phin/core';

export interface AlertTables {
  /** An alert is active while `firedAt` is null. */
  priceAlerts: {
    id: Generated<string>;
    userId: string;
    symbol: string;
    op: AlertOperator;
    price: number;
    createdAt: Date;
    firedAt: Date | null;
    firedPrice: number | null;
    isEmailSent: Generated<boolean>;
    isAcknowledged: Generated<boolean>;
  };
}
