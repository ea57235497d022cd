import { millisecondsInMinute } from 'date-fns/constants';
import type { NotNull } from 'kysely';
import { z } from 'zod';

import { describeFiredAlert, idSchema, type Locale } from '@phin/core';

import type { JobDefinition } from '../../background/jobQueue';
import type { ServerContext } from '../../context';

export const alertEmailJob: JobDefinition<{ alertId: string }> = {
  name: 'send_alert_email',
  payloadSchema: z.object({ alertId: idSchema }),
  // The queue's exponential backoff spreads these attempts over about three and a half hours.
  maxAttempts: 10,
};

/** RFC 5321's timeout for the final response. A slow server still delivers, so an earlier retry sends a duplicate. */
const RESPONSE_TIMEOUT_MS = 10 * millisecondsInMinute;

const FOOTER_BY_LOCALE: Record<Locale, string> = {
  vi: 'Cảnh báo này đã tự tắt. Để ngừng nhận email, hãy mở Phin > Cài đặt > Cảnh báo giá.',
  en: 'This alert is now off. To stop these emails, open Phin > Settings > Price alerts.',
};

/** Sends nothing when an earlier attempt succeeded, or the user has turned alert emails off or deleted the alert. */
export async function sendAlertEmail(
  { database, mailer }: Pick<ServerContext, 'database' | 'mailer'>,
  alertId: string,
): Promise<void> {
  const row = await database
    .selectFrom('priceAlerts')
    .innerJoin('users', 'users.id', 'priceAlerts.userId')
    .innerJoin('assets', 'assets.symbol', 'priceAlerts.symbol')
    .select(['priceAlerts.symbol', 'op', 'price', 'firedAt', 'firedPrice'])
    .select(['users.email', 'users.locale', 'assets.kind', 'assets.currency'])
    .where('priceAlerts.id', '=', alertId)
    .where('isEmailSent', '=', false)
    .where('users.isAlertEmailEnabled', '=', true)
    .$narrowType<{ email: NotNull; firedAt: NotNull; firedPrice: NotNull }>()
    .executeTakeFirst();
  if (row === undefined) return;

  const { email, locale, kind, currency, firedAt, ...alert } = row;
  const { title, body } = describeFiredAlert({ ...alert, firedAt: firedAt.toISOString() }, { kind, currency }, locale);
  const text = `${title}.\n${body}\n\n${FOOTER_BY_LOCALE[locale]}\n`;
  const message = { id: `alert-${alertId}`, to: email, subject: title, text };
  await mailer.sendMail(message, { responseTimeoutMs: RESPONSE_TIMEOUT_MS });
  await database.updateTable('priceAlerts').set({ isEmailSent: true }).where('id', '=', alertId).execute();
}
