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

const FOOTER_BY_LOCALE: Record<Locale, string> = {
  vi: 'Cảnh báo này đã tự tắt. Để ngừng nhận email, hãy mở Phin > Cài đặt > Cảnh báo giá.',
  en: 'This alert is now off. To stop these emails, open Phin > Settings > Price alerts.',
};

/** Sends nothing when the user has turned alert emails off, or has deleted the alert since it fired. */
export async function sendAlertEmail(
  { database, mailer }: Pick<ServerContext, 'database' | 'mailer'>,
  alertId: string,
): Promise<void> {
  const row = await database
    .selectFrom('priceAlerts')
    .innerJoin('users', 'users.id', 'priceAlerts.userId')
    .innerJoin('assets', 'assets.symbol', 'priceAlerts.symbol')
    .select(['priceAlerts.id', 'priceAlerts.symbol', 'op', 'price', 'firedAt', 'firedPrice'])
    .select(['users.email', 'users.locale', 'assets.kind', 'assets.currency'])
    .where('priceAlerts.id', '=', alertId)
    .where('users.isAlertEmailEnabled', '=', true)
    .$narrowType<{ email: NotNull; firedAt: NotNull; firedPrice: NotNull }>()
    .executeTakeFirst();
  if (row === undefined) return;

  const { email, locale, kind, currency, firedAt, ...alert } = row;
  const { title, body } = describeFiredAlert({ ...alert, firedAt: firedAt.toISOString() }, { kind, currency }, locale);
  await mailer.sendMail({ to: email, subject: title, text: `${title}.\n${body}\n\n${FOOTER_BY_LOCALE[locale]}\n` });
}
