import type { Locator } from '@playwright/test';

import type { Locale, RunKind, User } from '@phin/core';
import { upsertUser } from '@phin/server/modules/accounts/users';
import { grantCoffee } from '@phin/server/modules/wallet/grantCoffee';

import { NEW_USER_EMAIL, signIn, type SignInFixtures } from './signIn';

/** Creates the account of `NEW_USER_EMAIL` with `balance` Coffee, in the language of `page`. */
export async function createUserWithBalance({ page, backend }: SignInFixtures, balance: number): Promise<User> {
  const { database } = backend.context;
  const time = backend.clock.getTime();
  const user = await upsertUser(database, NEW_USER_EMAIL, await page.evaluate<Locale>('navigator.language'), time);
  await grantCoffee(database, { email: user.email, amount: balance, time });
  return user;
}

/** It starts on a tab and returns to it. */
export async function signInWithBalance(fixtures: SignInFixtures, balance: number): Promise<User> {
  await createUserWithBalance(fixtures, balance);
  return signIn(fixtures);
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
