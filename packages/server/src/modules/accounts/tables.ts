import type { Generated } from 'kysely';

import type { ChartDefaults, Locale } from '@phin/core';

export interface AccountTables {
  /** A deleted account keeps its row for the ledger, with `email`, `alias` and `chartDefaults` erased. */
  users: {
    id: Generated<string>;
    email: string | null;
    alias: string | null;
    locale: Locale;
    /** Until the user selects a language, `locale` follows the phone that signed in last. */
    isLocaleSelected: Generated<boolean>;
    /** Null until the user changes them. */
    chartDefaults: ChartDefaults | null;
    isModerator: Generated<boolean>;
    isAlertEmailEnabled: Generated<boolean>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Date };
  /** One row per code, retained for an hour because the rate limits count them. */
  signInCodes: {
    id: Generated<number>;
    emailHash: string;
    ipAddressHash: string;
    /** Null until the mail server has accepted the message. */
    codeHash: string | null;
    attemptCount: Generated<number>;
    isUsed: Generated<boolean>;
    requestedAt: Date;
  };
}
