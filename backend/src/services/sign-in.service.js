import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { ApiError } from '../api-error.js';
import { findActiveAccount } from '../db/users.db.js';
import { normalizeUsername } from '../importer/normalize/username.js';
import { createRequestQueue } from '../request-queue.js';
import { hashPassword, verifyPassword } from './password.service.js';
import { createSession } from './session.service.js';
import { createSignInLimit } from './sign-in-limit.service.js';

/** Leaves one core, and one of libuv's four threads, to all other requests. */
const HASH_CONCURRENCY = Math.max(1, Math.min(availableParallelism(), 4) - 1);
/** Keeps the hashing threads busy without filling the connection pool. */
const SIGN_IN_CONCURRENCY = 2 * HASH_CONCURRENCY;

export async function createSignInService(database) {
  const { countAttempt, resetAttempts } = createSignInLimit(database);
  const enqueueSignIn = createRequestQueue(SIGN_IN_CONCURRENCY);
  const limitHashing = pLimit(HASH_CONCURRENCY);
  // Verified for unknown usernames, so that they take as long as a wrong password.
  const dummyHash = await hashPassword(randomUUID());

  async function verifyAndCreateSession(username, password, address) {
    await countAttempt(username, address);
    const account = await findActiveAccount(database, username);
    const isMatch = await limitHashing(
      verifyPassword,
      account?.passwordHash ?? dummyHash,
      password,
    );
    const session = account && isMatch && (await createSession(database, account));
    if (!session) throw new ApiError(401, 'invalid_credentials', 'Username or password wrong');
    await resetAttempts(username, address);
    return session;
  }

  /** Queues a sign-in. It is skipped if `isAborted()` returns true when its turn comes. */
  function signIn({ username, password, address, isAborted }) {
    return enqueueSignIn(() => {
      if (isAborted()) throw new ApiError(408, 'request_aborted', 'The client has disconnected.');
      return verifyAndCreateSession(normalizeUsername(username), password, address);
    });
  }

  return { signIn };
}
