import type { Locator } from '@playwright/test';

import type { RunKind, User } from '@phin/core';
import { grantCoffee } from '@phin/server/modules/wallet/grantCoffee';

import { signIn, type SignInFixtures } from './signIn';

/** Signs in to a new account with `balance` Coffee. It starts on a tab and ends on the first one. */
export async function signInWithBalance(fixtures: SignInFixtures, balance: number): Promise<User> {
  const { page, backend } = fixtures;
  const user = await signIn(fixtures);
  await grantCoffee(backend.context.database, { email: user.email, amount: balance, time: backend.clock.getTime() });
  await page.reload();
  return user;
}

export function getRunButton({ page, t }: SignInFixtures, kind: RunKind): Locator {
  return page.getByRole('button', { name: new RegExp(`^${t(`analysis:kinds.${kind}`)}`) });
}

/** Goes from an asset's profile to a running Council session. */
export async function startCouncil(fixtures: SignInFixtures, question = ''): Promise<void> {
  const { page, t } = fixtures;
  await getRunButton(fixtures, 'council').tap();
  await page.getByRole('textbox', { name: t('analysis:form.question') }).fill(question);
  await page.getByRole('button', { name: t('analysis:form.start') }).tap();
}
