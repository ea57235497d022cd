import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { createAlertRoute, listAlertsRoute, updateAccountRoute, type NewAlert } from '@phin/core';

import { enqueueJob } from '../../background/jobQueue';
import { addTestAssets, publishTestQuotes } from '../../testing/marketFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { userMessageEvent } from '../stream/userMessages';
import { alertEmailJob } from './alertEmail';
import { fireAlerts } from './fireAlerts';

const NEW_ALERT = { symbol: 'HPG', op: 'above', price: 26_500 } as const;

/** The market is at 26,000 and every alert is stored directly, so nothing evaluates it until the test does. */
async function createAlerts(alerts: NewAlert[], overrides?: Parameters<typeof createTestServer>[0]) {
  const server = await createTestServer(overrides);
  const user = await createTestUser(server, { locale: 'en' });
  await addTestAssets(server, [{ symbol: 'HPG' }, { symbol: 'FPT' }]);
  await publishTestQuotes(server, [{ symbol: 'HPG', last: 26_000 }]);
  const rows = alerts.map((alert) => ({ ...alert, userId: user.id, createdAt: new Date(0) }));
  await server.context.database.insertInto('priceAlerts').values(rows).execute();
  return { server, user, quote: { ...server.context.market.findQuote('HPG')!, last: 26_500 } };
}

async function listFiredThresholds({ context }: TestServer) {
  const query = context.database.selectFrom('priceAlerts').select('price').where('firedAt', 'is not', null);
  const rows = await query.orderBy('price').execute();
  return rows.map((row) => row.price);
}

async function listJobErrors({ context }: TestServer) {
  const query = sql<{ lastError: string | null }>`SELECT last_error FROM graphile_worker.jobs`;
  const { rows } = await query.execute(context.database);
  return rows.map((row) => row.lastError);
}

async function waitForEmptyJobQueue(server: TestServer) {
  await expect.poll(() => listJobErrors(server)).toEqual([]);
}

describe('fireAlerts', () => {
  it.each([
    { last: 26_500, expectedThresholds: [26_450, 26_500] },
    { last: 25_500, expectedThresholds: [25_500, 25_550] },
    { last: 0, expectedThresholds: [] },
  ])('at $last fires the thresholds $expectedThresholds', async ({ last, expectedThresholds }) => {
    const { server, quote } = await createAlerts([
      ...[26_450, 26_500, 26_550].map((price) => ({ symbol: 'HPG', op: 'above' as const, price })),
      ...[25_450, 25_500, 25_550].map((price) => ({ symbol: 'HPG', op: 'below' as const, price })),
      { symbol: 'FPT', op: 'above', price: 1_000 },
    ]);

    await fireAlerts(server.context, [{ ...quote, last }]);

    expect(await listFiredThresholds(server)).toEqual(expectedThresholds);
  });

  it('fires nothing on a stale quote', async () => {
    const { server, quote } = await createAlerts([NEW_ALERT]);
    server.clock.setTime('2026-03-02T10:05:01+07:00');

    await fireAlerts(server.context, [quote]);

    expect(await listFiredThresholds(server)).toEqual([]);
  });

  it('emails each of 450 alerts once when two instances evaluate them together', async () => {
    const alerts = Array.from({ length: 450 }, (_, index) => ({ ...NEW_ALERT, price: 26_001 + index }));
    const { server, quote } = await createAlerts(alerts);
    const servers = [server, await createTestServer({ databaseUrl: server.context.databaseUrl })];

    await Promise.all(servers.map(({ context }) => fireAlerts(context, [quote])));
    await waitForEmptyJobQueue(server);

    const subjects = servers.flatMap(({ sentMessages }) => sentMessages.map((message) => message.subject));
    expect([subjects.length, new Set(subjects).size]).toEqual([450, 450]);
  });

  it("publishes the alert to its user's stream", async () => {
    const { server, user, quote } = await createAlerts([NEW_ALERT]);
    const events: unknown[] = [];
    server.context.events.subscribe(userMessageEvent, (event) => void events.push(event));

    await fireAlerts(server.context, [quote]);

    await expect.poll(() => events).toMatchObject([{ userId: user.id, message: { alert: { firedPrice: 26_500 } } }]);
  });
});

describe('the alert module', () => {
  it('stores the time and price at which a quote batch fired the alert', async () => {
    const { server, user } = await createAlerts([NEW_ALERT]);

    await publishTestQuotes(server, [{ symbol: 'HPG', last: 26_600 }]);

    await expect
      .poll(() => user.callRoute(listAlertsRoute))
      .toMatchObject({ alerts: [{ active: false, firedAt: '2026-03-02T03:00:00.000Z', firedPrice: 26_600 }] });
  });

  it('fires a new alert that the current quote already reaches', async () => {
    const { server, user } = await createAlerts([NEW_ALERT]);

    await user.callRoute(createAlertRoute, { body: { ...NEW_ALERT, price: 25_000 } });

    await expect.poll(() => listFiredThresholds(server)).toEqual([25_000]);
  });
});

describe('the alert email', () => {
  it("is in the user's language", async () => {
    const { server, user, quote } = await createAlerts([NEW_ALERT]);

    await fireAlerts(server.context, [quote]);
    await waitForEmptyJobQueue(server);

    expect(server.sentMessages).toMatchObject([{ to: user.email, subject: 'HPG has risen to 26,500' }]);
  });

  it("has the alert's id, so that every attempt has one Message-ID", async () => {
    const { server, user, quote } = await createAlerts([NEW_ALERT]);
    const { alerts } = await user.callRoute(listAlertsRoute);

    await fireAlerts(server.context, [quote]);
    await waitForEmptyJobQueue(server);

    expect(server.sentMessages).toMatchObject([{ id: `alert-${alerts[0]!.id}` }]);
  });

  it('is not sent again when its job is repeated', async () => {
    const { server, user, quote } = await createAlerts([NEW_ALERT]);
    const { alerts } = await user.callRoute(listAlertsRoute);
    await fireAlerts(server.context, [quote]);
    await waitForEmptyJobQueue(server);

    await enqueueJob(server.context.database, alertEmailJob, { alertId: alerts[0]!.id });
    await waitForEmptyJobQueue(server);

    expect(server.sentMessages).toHaveLength(1);
  });

  it('is not sent when isAlertEmailEnabled is false', async () => {
    const { server, user, quote } = await createAlerts([NEW_ALERT]);
    await user.callRoute(updateAccountRoute, { body: { isAlertEmailEnabled: false } });

    await fireAlerts(server.context, [quote]);
    await waitForEmptyJobQueue(server);

    expect(server.sentMessages).toEqual([]);
  });

  it('stays queued for a retry while SMTP is down', async () => {
    const mailer = { sendMail: vi.fn().mockRejectedValue(new Error('SMTP is down')) };
    const { server, quote } = await createAlerts([NEW_ALERT], { mailer });

    await fireAlerts(server.context, [quote]);

    await expect.poll(() => listJobErrors(server)).toEqual(['SMTP is down']);
  });
});
