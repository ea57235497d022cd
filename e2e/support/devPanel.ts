import type { Page } from '@playwright/test';

/** Presses a button of the dev panel, which mounts only in a wide window and stays invisible on a touch screen. */
export async function pressPanelButton(page: Page, sectionTitle: string, name: string): Promise<void> {
  const phoneViewport = page.viewportSize();
  await page.setViewportSize({ width: 900, height: 900 });
  await page
    .getByRole('region', { name: sectionTitle, exact: true, includeHidden: true })
    .getByRole('button', { name, includeHidden: true })
    .dispatchEvent('click');
  if (phoneViewport) await page.setViewportSize(phoneViewport);
}
