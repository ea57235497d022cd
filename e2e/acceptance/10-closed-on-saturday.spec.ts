import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/profile';

test('10. a HOSE stock reads "Closed" on Saturday at 10:00 Vietnam time', async ({ page, backend, t }) => {
  backend.clock.setTime(Date.parse('2027-01-09T10:00:00+07:00'));
  await page.reload();

  await openProfile({ page, t }, 'FPT');

  await expect(page.getByText('Closed', { exact: true }).filter({ visible: true })).toHaveCount(1);
});
