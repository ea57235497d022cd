import { DISCLAIMER } from '@phin/core';
import { getWallet } from '@phin/server/modules/wallet/wallet';

import { getRunButton, signInWithBalance, startCouncil } from '../support/analysis';
import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/profile';

test('a Council that is running when the app closes can be read after the next launch', async ({
  page,
  backend,
  t,
}) => {
  const fixtures = { page, backend, t };
  await signInWithBalance(fixtures, 5);
  await openProfile(fixtures, 'HPG');
  const resumeResponses = backend.model.pauseResponses();
  await startCouncil(fixtures, 'Is steel recovering?');
  await expect(page.getByText(/^In session/)).toBeVisible();

  await page.reload();
  resumeResponses();
  await page.getByRole('tab', { name: t('tabs.Council') }).tap();
  await page.getByRole('button', { name: /Is steel recovering\?/ }).tap();

  await expect(page.getByRole('heading', { name: t('analysis:council.riskFrame') })).toBeVisible();
  await expect(page.getByText(DISCLAIMER.en)).toBeVisible();
});

test('a scan whose response is lost is charged once when it is repeated after a restart', async ({
  page,
  backend,
  t,
}) => {
  const fixtures = { page, backend, t };
  const user = await signInWithBalance(fixtures, 5);
  await openProfile(fixtures, 'FPT');
  await page.route(
    '**/api/runs',
    async (route) => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
  const lostRequest = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await getRunButton(fixtures, 'quick_scan').tap();
  await lostRequest;

  await page.reload();
  await openProfile(fixtures, 'FPT');
  await getRunButton(fixtures, 'quick_scan').tap();

  await expect(page.getByText(DISCLAIMER.en)).toBeVisible();
  expect(await getWallet(backend.context.database, user.id, backend.clock.getTime())).toMatchObject({ balance: 4 });
});
