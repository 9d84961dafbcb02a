import { findOrCreateUser } from '../../server/src/account/users';
import { calculateHash } from '../../server/src/auth/hashing';
import { applyPurchase } from '../../server/src/billing/purchases';
import type { ServerConfig } from '../../server/src/config';
import { connectDatabase } from '../../server/src/database/database';
import { createCannedReceipt } from '../billing.fake';
import { verifyCannedReceipt } from './cannedVerifier';

/** They sign in like any account, with the code that the inbox receives. */
export const TEST_LOGINS = {
  free: 'free@emberfly.test',
  trial: 'trial@emberfly.test',
  pro: 'pro@emberfly.test',
};

/** Creates the accounts, and returns each to the status that its name says. Their designs stay. */
export async function resetTestLogins(config: ServerConfig): Promise<void> {
  const database = connectDatabase(config.databaseUrl, console.error);
  try {
    for (const [name, email] of Object.entries(TEST_LOGINS)) {
      const userId = await findOrCreateUser({ config, database }, email);
      await database
        .deleteFrom('purchases')
        .where('user_id', '=', userId)
        .execute();
      await database
        .deleteFrom('trials')
        .where('email_hash', '=', calculateHash(config, email))
        .execute();
      if (name === 'trial' || name === 'pro') {
        const receipt = createCannedReceipt(name, userId);
        await applyPurchase(
          database,
          userId,
          await verifyCannedReceipt(receipt),
        );
      }
    }
  } finally {
    await database.destroy();
  }
}
