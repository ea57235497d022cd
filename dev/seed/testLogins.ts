import type { User } from '@phin/core';
import type { ServerContext } from '@phin/server/context';
import { findUserByEmail, setModerator, updateUser, upsertUser } from '@phin/server/modules/accounts/users';

export type SeedContext = Pick<ServerContext, 'clock' | 'database'>;

interface TestLogin {
  email: string;
  alias: string;
  description: string;
  isModerator?: boolean;
}

/** These accounts sign in like any other, with a code from the dev inbox. */
export const TEST_LOGINS = {
  investor: { email: 'investor@phin.test', alias: 'Minh Anh', description: 'watchlists and Coffee' },
  vip: { email: 'vip@phin.test', alias: 'Quốc Bảo', description: 'an active VIP plan' },
  author: { email: 'author@phin.test', alias: 'Cà Phê Chứng Khoán', description: 'published reports' },
  moderator: { email: 'moderator@phin.test', alias: 'Thu Hà', description: 'can hide reports', isModerator: true },
} satisfies Record<string, TestLogin>;

async function seedTestLogin({ clock, database }: SeedContext, login: TestLogin): Promise<User> {
  const existingUser = await findUserByEmail(database, login.email);
  if (existingUser) return existingUser;
  const { id } = await upsertUser(database, login.email, 'vi', clock.getTime());
  if (login.isModerator) await setModerator(database, login.email);
  return updateUser(database, id, { alias: login.alias });
}

/** Creates the accounts that are missing and returns all four. An existing account is left as it is. */
export async function seedTestLogins(context: SeedContext): Promise<Record<keyof typeof TEST_LOGINS, User>> {
  return {
    investor: await seedTestLogin(context, TEST_LOGINS.investor),
    vip: await seedTestLogin(context, TEST_LOGINS.vip),
    author: await seedTestLogin(context, TEST_LOGINS.author),
    moderator: await seedTestLogin(context, TEST_LOGINS.moderator),
  };
}
