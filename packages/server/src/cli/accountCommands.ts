import { InvalidArgumentError, type Command } from 'commander';

import { emailSchema } from '@phin/core';

import { systemClock } from '../clock';
import { ApiError } from '../http/ApiError';
import { setModerator } from '../modules/accounts/users';
import { grantCoffee } from '../modules/wallet/grantCoffee';
import { verifyLedger } from '../modules/wallet/verifyLedger';
import { runWithDatabase } from './runWithDatabase';

function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected an email address.');
  return result.data;
}

/** Refuses "1.000", which `Number` would read as 1. */
function parseAmount(text: string): number {
  if (!/^[+-]?\d+$/.test(text.trim())) throw new InvalidArgumentError('Expected an integer without separators.');
  return Number(text);
}

async function runGrantCoffee(email: string, amount: number): Promise<void> {
  const grant = { email, amount, time: systemClock.getTime() };
  const balance = await runWithDatabase(({ database }) => grantCoffee(database, grant));
  console.log(`${email} now has ${balance} Coffee.`);
}

async function runSetModerator(email: string, { revoke }: { revoke?: boolean }): Promise<void> {
  const isFound = await runWithDatabase(({ database }) => setModerator(database, email, !revoke));
  if (!isFound) throw new ApiError('not_found', `No account has the email ${email}`);
  console.log(`${email} is ${revoke ? 'no longer' : 'now'} a moderator.`);
}

async function runVerifyLedger(): Promise<void> {
  const mismatches = await runWithDatabase(({ database }) => verifyLedger(database));
  if (mismatches.length === 0) console.log('Every balance equals the sum of its ledger entries.');
  for (const { userId, balance, ledgerSum } of mismatches) {
    console.error(`User ${userId} has a balance of ${balance}, but ledger entries that sum to ${ledgerSum}.`);
    process.exitCode = 1;
  }
}

export function addAccountCommands(program: Command): void {
  program
    .command('grant-coffee')
    .description('add Coffee to an account, or take it back with a negative amount')
    .argument('<email>', 'the email of an account', parseEmail)
    .argument('<amount>', 'an integer', parseAmount)
    .action(runGrantCoffee);
  program
    .command('set-moderator')
    .description('let an account hide community reports')
    .argument('<email>', 'the email of an account', parseEmail)
    .option('--revoke', 'remove the role instead')
    .action(runSetModerator);
  program
    .command('verify-ledger')
    .description('check that every balance equals the sum of its ledger entries')
    .action(runVerifyLedger);
}
