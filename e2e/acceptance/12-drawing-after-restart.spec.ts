import { openChart, placeDrawing } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { isLineDrawn } from '../support/plotPixels';
import { signIn } from '../support/signIn';

const LINE = [
  { x: 80, y: 420 },
  { x: 260, y: 180 },
] as const;

test.use({ deviceScaleFactor: 2 });

test.describe('12. A trend line on VNM is still there after a restart', () => {
  // A new high or low would rescale the plot.
  test.beforeEach(({ backend }) => backend.feed?.setFrozen(true));

  test('for a signed-in user', async ({ page, backend, t }) => {
    await signIn({ page, backend, t });
    await openChart({ page, t }, 'VNM');
    await placeDrawing({ page, t }, 'trend', LINE);

    await page.reload();
    await openChart({ page, t }, 'VNM');

    await expect.poll(() => isLineDrawn(page, LINE)).toBe(true);
  });

  test('for a guest', async ({ page, t }) => {
    await openChart({ page, t }, 'VNM');
    await placeDrawing({ page, t }, 'trend', LINE);

    await page.reload();
    await openChart({ page, t }, 'VNM');

    await expect.poll(() => isLineDrawn(page, LINE)).toBe(true);
  });

  test('when it was drawn and reopened offline', async ({ page, backend, t }) => {
    await signIn({ page, backend, t });
    await openChart({ page, t }, 'VNM');
    await disconnectNetwork(page);
    await placeDrawing({ page, t }, 'trend', LINE);

    await page.reload();
    await openChart({ page, t }, 'VNM');

    await expect.poll(() => isLineDrawn(page, LINE)).toBe(true);
  });
});
