import type { Locator } from '@playwright/test';

import { getRunButton, signInWithBalance, startCouncil } from '../support/analysis';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { openProfile } from '../support/profile';

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView());
}

test('AI Council tab and form', async ({ page, backend, t, saveScreenshot }) => {
  await page.getByRole('tab', { name: t('tabs.Council') }).tap();
  await saveScreenshot('council-guest');

  await signInWithBalance({ page, backend, t }, 20);
  await page.getByRole('tab', { name: t('tabs.Council') }).tap();
  await page.getByRole('button', { name: t('analysis:sessions.create') }).tap();
  await saveScreenshot('council-form-empty');

  await page.getByRole('button', { name: t('analysis:form.chooseAsset') }).tap();
  await page.getByRole('searchbox').fill('BTC');
  await page.getByRole('button', { name: /^BTC/ }).first().tap();
  await page.getByRole('textbox').fill(`${t('analysis:form.suggestions.risk')} `.repeat(14));
  await saveScreenshot('council-form-invalid');

  await page.getByRole('textbox').fill('');
  await page.getByRole('button', { name: t('analysis:form.start') }).tap();
  await expect(page.getByRole('button', { name: t('analysis:council.publish') })).toBeVisible();
  await disconnectNetwork(page);
  await saveScreenshot('council-crypto-offline');
});

test('AI Council session', async ({ page, backend, t, saveScreenshot }) => {
  const fixtures = { page, backend, t };
  await signInWithBalance(fixtures, 20);
  await openProfile(fixtures, 'HPG');
  backend.model.setDelay(4_000);
  await startCouncil(fixtures, t('analysis:form.suggestions.trend'));
  await expect(page.getByText(t('analysis:council.backgroundNote'))).toBeVisible();
  await saveScreenshot('council-pending');

  await expect(page.getByText(t('analysis:council.progress', { cardCount: 8, roleCount: 12 }))).toBeVisible();
  backend.model.setDelay(0);
  await saveScreenshot('council-second-stage');

  await expect(page.getByRole('button', { name: t('analysis:council.publish') })).toBeVisible();
  await saveScreenshot('council-done');
  await scrollToTop(page.getByRole('heading', { name: /^(Flow|Dòng tiền)$/ }));
  await saveScreenshot('council-sources');
  await scrollToTop(page.getByRole('heading', { name: t('analysis:council.stages.debate') }));
  await saveScreenshot('council-debate');
  await page.getByRole('button', { name: t('analysis:council.showConclusion') }).tap();
  await expect(page.getByRole('heading', { name: t('analysis:council.riskFrame') })).toBeInViewport();
  await saveScreenshot('council-risk-frame');
});

test('Quick Scan', async ({ page, backend, t, saveScreenshot, warnings }) => {
  const fixtures = { page, backend, t };
  const summaryHeading = page.getByRole('heading', { name: t('analysis:scan.summary') });
  warnings.allow(/Run failed/);
  await signInWithBalance(fixtures, 20);
  await openProfile(fixtures, 'FPT');
  backend.model.setDelay(3_000);
  backend.model.setBehavior('invalid');
  await getRunButton(fixtures, 'quick_scan').tap();
  await expect(page.getByText(t('analysis:scan.pending'))).toBeVisible();
  await saveScreenshot('scan-pending');

  await expect(page.getByText(t('analysis:failure.title'))).toBeVisible();
  await saveScreenshot('scan-failed');

  backend.model.setDelay(0);
  backend.model.setBehavior('normal');
  await page.getByRole('button', { name: t('retry') }).tap();
  await expect(summaryHeading).toBeVisible();
  await saveScreenshot('scan-result');
  await scrollToTop(summaryHeading);
  await saveScreenshot('scan-summary');

  await startCouncil(fixtures, t('analysis:form.suggestions.valuation'));
  await expect(page.getByRole('button', { name: t('analysis:council.publish') })).toBeVisible();
  await page.reload();
  await openProfile(fixtures, 'PEPE-USD');
  await getRunButton(fixtures, 'quick_scan').tap();
  await expect(summaryHeading).toBeVisible();
  await saveScreenshot('scan-small-price');

  await page.reload();
  await page.getByRole('tab', { name: t('tabs.Council') }).tap();
  await expect(page.getByRole('heading', { name: t('analysis:sessions.history') })).toBeVisible();
  await saveScreenshot('council-history');
});
