import { getRunButton, signInWithBalance } from '../support/analysis';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { openProfile } from '../support/profile';

test('9. Airplane mode disables the AI buttons', async ({ page, backend, t }) => {
  const fixtures = { page, backend, t };
  await signInWithBalance(fixtures, 5);
  await openProfile(fixtures, 'FPT');
  await expect(getRunButton(fixtures, 'quick_scan')).toBeEnabled();

  await disconnectNetwork(page);

  await expect(getRunButton(fixtures, 'quick_scan')).toBeDisabled();
  await expect(getRunButton(fixtures, 'council')).toBeDisabled();
});
