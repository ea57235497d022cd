import { signInWithBalance } from '../support/analysis';
import { getBalanceButton, listLedgerDeltas, openCommunity, openReport } from '../support/coffee';
import { expect, test } from '../support/fixtures';
import type { SignInFixtures } from '../support/signIn';

/** Gives a new account 12 Coffee and opens the confirmation for a report priced 10. */
async function prepareUnlock(fixtures: SignInFixtures) {
  const { page, t } = fixtures;
  const user = await signInWithBalance(fixtures, 12);
  await expect(getBalanceButton(fixtures)).toHaveText('12');
  await openCommunity(fixtures);
  await openReport(fixtures, 'FPT');
  await page.getByRole('button', { name: t('community:unlock.action', { price: 10 }) }).tap();
  return { user, confirmButton: page.getByRole('button', { name: t('community:unlock.confirm', { price: 10 }) }) };
}

test.describe('8. Unlocking a report priced 10 with a balance of 12', () => {
  test('shows the full report and leaves a balance of 2', async ({ page, backend, t }) => {
    const { confirmButton } = await prepareUnlock({ page, backend, t });

    await confirmButton.tap();

    await expect(page.getByRole('heading', { name: 'Chủ tọa' })).toBeVisible();
    await page.getByRole('button', { name: t('back') }).tap();
    await expect(getBalanceButton({ page, t })).toHaveText('2');
  });

  test('does not charge for a second tap', async ({ page, backend, t }) => {
    const { user, confirmButton } = await prepareUnlock({ page, backend, t });

    await confirmButton.dblclick();
    await expect(page.getByRole('heading', { name: 'Chủ tọa' })).toBeVisible();

    expect(await listLedgerDeltas(backend, user.id)).toEqual([12, -10]);
  });
});
