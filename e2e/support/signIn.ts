import { expect, type Page } from '@playwright/test';

import { SIGN_IN_CODE_RESEND_SECONDS, type User } from '@phin/core';
import { findUserByEmail } from '@phin/server/modules/accounts/users';

import type { Backend } from './backend';
import type { Translate } from './translate';

export interface SignInFixtures {
  page: Page;
  backend: Backend;
  t: Translate;
}

/** Has no account, so it signs in with 0 Coffee and no watchlists. `TEST_LOGINS` has the seeded accounts. */
export const NEW_USER_EMAIL = 'lan.nguyen@example.com';

export function findLatestCode(backend: Backend, email = NEW_USER_EMAIL): string | null {
  return backend.mail.listMessages().find((message) => message.to === email && message.code !== null)?.code ?? null;
}

/** Goes from the email step of the sign-in screen to its code step. */
export async function requestCode({ page, backend, t }: SignInFixtures, email = NEW_USER_EMAIL): Promise<void> {
  const { clock } = backend;
  if (findLatestCode(backend, email) !== null) clock.setTime(clock.getTime() + SIGN_IN_CODE_RESEND_SECONDS * 1_000);
  await page.getByRole('textbox', { name: t('account:email.label') }).fill(email);
  await page.getByRole('button', { name: t('account:email.submit') }).tap();
  await expect(page.getByRole('textbox', { name: t('account:code.label') })).toBeVisible();
}

/** Completes the open sign-in screen with the code from the dev inbox. */
export async function completeSignIn(fixtures: SignInFixtures, email = NEW_USER_EMAIL): Promise<User> {
  const { page, backend, t } = fixtures;
  const codeField = page.getByRole('textbox', { name: t('account:code.label') });
  await requestCode(fixtures, email);
  await codeField.fill(findLatestCode(backend, email) ?? '');
  await expect(codeField).toBeHidden();
  const user = await findUserByEmail(backend.context.database, email);
  if (!user) throw new Error(`${email} has no account after the sign-in`);
  return user;
}

export async function openSignIn({ page, t }: SignInFixtures): Promise<void> {
  await page.getByRole('button', { name: t('settings'), exact: true }).tap();
  await page.getByRole('button', { name: t('settings:account.signInHint') }).tap();
}

/** Signs in through Settings. It starts on a tab and returns to it. */
export async function signIn(fixtures: SignInFixtures, email = NEW_USER_EMAIL): Promise<User> {
  await openSignIn(fixtures);
  const user = await completeSignIn(fixtures, email);
  await fixtures.page.getByRole('button', { name: fixtures.t('back'), exact: true }).tap();
  return user;
}
