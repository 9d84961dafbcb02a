import { calculateHash } from '../auth/hashing';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';

/** Returns the user's id. */
export async function findOrCreateUser(
  { config, database }: Pick<ServerContext, 'config' | 'database'>,
  email: string,
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, email_hash: calculateHash(config, email) })
    // `doNothing` would return no row for an existing user.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Cascades to all of the user's data. The trial's hash and the purchases stay, without an owner. */
export async function deleteUser(
  database: Database,
  email: string,
): Promise<void> {
  await database.deleteFrom('users').where('email', '=', email).execute();
}

/**
 * Runs `write` in a transaction that holds the user's row. One user's writes are therefore
 * serial: quota checks hold, and design changes commit in the order of their `change_index`.
 */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) {
      throw new ApiError('signInRequired', 'The account was deleted');
    }
    return write(transaction);
  });
}
