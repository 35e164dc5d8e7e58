import { disableAccount, enableAccount, findUserId } from '../db/accounts.db.js';
import { deleteUserSessions } from '../db/sessions.db.js';
import { normalizeUsername } from '../importer/normalize/username.js';
import { hashPassword } from './password.service.js';

/** The limit of Credentials.password in openapi.yaml. */
const MAX_PASSWORD_LENGTH = 200;

export async function getUserId(database, username) {
  const userId = await findUserId(database, normalizeUsername(username));
  if (!userId) throw new Error(`No account has the username "${username}".`);
  return userId;
}

/** Sets the password, enables the account and ends its sessions. */
export async function setPassword(database, userId, password) {
  if (password.length === 0 || password.length > MAX_PASSWORD_LENGTH) {
    throw new Error(`The password must have 1 to ${MAX_PASSWORD_LENGTH} characters.`);
  }
  const passwordHash = await hashPassword(password);
  await database.runTransaction(async (transaction) => {
    await enableAccount(transaction, userId, passwordHash);
    await deleteUserSessions(transaction, [userId]);
  });
}

/** Disables the account and ends its sessions. */
export async function disableUser(database, userId) {
  await database.runTransaction(async (transaction) => {
    await disableAccount(transaction, userId);
    await deleteUserSessions(transaction, [userId]);
  });
}
