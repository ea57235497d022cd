import {
  blockAuthorRoute,
  createAlertRoute,
  flagReportRoute,
  INITIAL_CHART_DEFAULTS,
  putChartSettingsRoute,
  putDrawingsRoute,
  putWatchlistsRoute,
  unlockReportRoute,
  updateAccountRoute,
  type Report,
} from '@phin/core';

import { redeemReceipt } from '../modules/wallet/purchases';
import { addTestAssets } from './marketFixtures';
import { insertTestCouncil, publishTestReport } from './reportFixtures';
import { requestTestCode } from './signInFixtures';
import { createTestChartSettings, createTestDrawing, createTestWatchlist } from './syncFixtures';
import type { TestServer } from './testServer';
import { createTestUser, type TestUser } from './testUser';
import { createTestPurchase, grantTestVip, testReceiptVerifier } from './walletFixtures';

export interface PopulatedUser extends TestUser {
  alias: string;
  /** Each occurs in one kind of data that no other user may see. */
  privateTexts: string[];
  publishedReport: Report;
  runId: string;
}

/** Creates a user with data in every table that can hold some. Everything concerns the symbol FPT. */
export async function createPopulatedUser(server: TestServer): Promise<PopulatedUser> {
  const params = { symbol: 'FPT' };
  await addTestAssets(server, [params]);
  const user = await createTestUser(server);
  await requestTestCode(server, user.email);

  const alias = 'Nguyễn Văn An';
  const chartDefaults = { ...INITIAL_CHART_DEFAULTS, layers: ['private-default'] };
  await user.callRoute(updateAccountRoute, { body: { alias, chartDefaults } });
  await user.callRoute(putWatchlistsRoute, { body: { watchlists: [createTestWatchlist({ name: 'private-list' })] } });
  await user.callRoute(putChartSettingsRoute, { params, body: createTestChartSettings({ layers: ['private-layer'] }) });
  await user.callRoute(putDrawingsRoute, { params, body: { drawings: [createTestDrawing({ text: 'private-note' })] } });
  const alert = await user.callRoute(createAlertRoute, { body: { ...params, op: 'above', price: 150_000 } });

  await grantTestVip(server, user);
  await redeemReceipt(
    { ...server.context, receiptVerifier: testReceiptVerifier },
    user.id,
    createTestPurchase('coffee_50'),
  );
  const otherAuthor = await createTestUser(server);
  const otherReport = await publishTestReport(server, otherAuthor);
  await user.callRoute(unlockReportRoute, { params: { id: otherReport.id } });
  await user.callRoute(flagReportRoute, { params: { id: otherReport.id } });
  await user.callRoute(blockAuthorRoute, { params: { id: otherAuthor.id } });

  return {
    ...user,
    alias,
    privateTexts: [
      user.email,
      'private-default',
      'private-list',
      'private-layer',
      'private-note',
      alert.id,
      'private-question',
    ],
    publishedReport: await publishTestReport(server, user),
    runId: await insertTestCouncil(server, user, { question: 'private-question' }),
  };
}
