import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import {
  getFingerprintHash,
  listAccounts,
  markMissingAccounts,
  saveFingerprintHash,
  unmarkMissingAccounts,
  upsertAccounts,
} from '../db/accounts.db.js';
import { deleteUserSessions } from '../db/sessions.db.js';
import { computeDigest } from '../digest.js';
import { hashPassword, verifyPassword } from './password.service.js';

/**
 * Covers every password together with its stored hash. Verifying this one value shows that a file
 * is already imported, without verifying each password. Only its Argon2id hash is stored.
 */
function computeFingerprint(accounts) {
  const lines = accounts.map(({ username, password, passwordHash }) =>
    JSON.stringify([username, password, passwordHash]),
  );
  return computeDigest(lines.sort().join('\n'));
}

async function isAlreadyImported(database, accounts) {
  const fingerprintHash = await getFingerprintHash(database);
  return fingerprintHash !== null && verifyPassword(fingerprintHash, computeFingerprint(accounts));
}

/** Keeps a stored hash that still matches, so that the user's sessions stay valid. */
async function updatePasswordHash(account) {
  const { password, passwordHash } = account;
  if (passwordHash && (await verifyPassword(passwordHash, password))) return account;
  const change = passwordHash ? 'updated' : 'created';
  return { ...account, passwordHash: await hashPassword(password), change };
}

/** Creates or updates the `{ username, password }` accounts of a file in one transaction. */
export async function importAccounts(database, credentials, { disableMissing = false } = {}) {
  const storedAccounts = new Map((await listAccounts(database)).map((row) => [row.username, row]));
  let accounts = credentials.map((row) => ({ ...storedAccounts.get(row.username), ...row }));
  if (!(await isAlreadyImported(database, accounts))) {
    const limit = pLimit(2 * availableParallelism());
    accounts = await Promise.all(accounts.map((account) => limit(updatePasswordHash, account)));
  }
  const fingerprintHash = await hashPassword(computeFingerprint(accounts));
  const usernames = accounts.map(({ username }) => username);
  const changedAccounts = accounts.filter(({ change }) => change);

  return database.runTransaction(async (transaction) => {
    const changedIds = await upsertAccounts(transaction, changedAccounts);
    const restoredIds = await unmarkMissingAccounts(transaction, usernames);
    const missingIds = disableMissing ? await markMissingAccounts(transaction, usernames) : [];
    await deleteUserSessions(transaction, [...changedIds, ...missingIds]);
    await saveFingerprintHash(transaction, fingerprintHash);
    return {
      createdCount: changedAccounts.filter(({ change }) => change === 'created').length,
      updatedCount: changedAccounts.filter(({ change }) => change === 'updated').length,
      unchangedCount: accounts.length - changedAccounts.length,
      restoredCount: restoredIds.length,
      missingCount: missingIds.length,
      disabledUsernames: accounts.filter((row) => row.isDisabled).map((row) => row.username),
    };
  });
}
