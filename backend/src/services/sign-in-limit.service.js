import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../api-error.js';
import { computeDigest } from '../digest.js';

export const MAX_FAILURE_COUNT = 8;
const WINDOW_SECONDS = 600;

/** One IPv6 client controls a whole /64 network, so that network counts as one address. */
function normalizeAddress(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.kind() === 'ipv6'
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

const getKey = (username, address) =>
  computeDigest(JSON.stringify([username, normalizeAddress(address)]));

/** Limits failed sign-ins per username and address, across all server processes. */
export function createSignInLimit(database) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'sign_in_attempts',
    tableCreated: true,
    points: MAX_FAILURE_COUNT,
    duration: WINDOW_SECONDS,
  });

  /** Counts an attempt before its password is verified, so parallel guesses count as well. */
  async function countAttempt(username, address) {
    try {
      await limiter.consume(getKey(username, address));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      const message = `Too many failed sign-ins. Retry in ${seconds} seconds.`;
      throw new ApiError(429, 'too_many_attempts', message, {
        headers: { 'Retry-After': seconds },
      });
    }
  }

  const resetAttempts = (username, address) => limiter.delete(getKey(username, address));

  return { countAttempt, resetAttempts };
}
