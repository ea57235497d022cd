import { listRuns } from '@phin/server/modules/analysis/runQueries';

import { getRunButton } from '../support/analysis';
import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/profile';
import { signIn } from '../support/signIn';

test('6. Quick Scan at balance 0 opens the Coffee packs and creates no run', async ({ page, backend, t, warnings }) => {
  const fixtures = { page, backend, t };
  warnings.allow(/status of 402/);
  const user = await signIn(fixtures);
  await openProfile(fixtures, 'FPT');

  await getRunButton(fixtures, 'quick_scan').tap();

  await expect(page.getByText('This costs 1 Coffee, and you have 0.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Buy \d+ Coffee/ })).toHaveCount(3);
  expect(await listRuns(backend.context.database, user.id)).toMatchObject({ items: [] });
});
