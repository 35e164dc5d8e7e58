import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { readPlanSnapshot } from '../db/plan.db.js';
import { computeDigest } from '../digest.js';

const compressGzip = promisify(zlib.gzip);
const compressBrotli = promisify(zlib.brotliCompress);
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };

function selectPlan(snapshot, since) {
  const days = snapshot.days.filter(({ date }) => date >= since);
  return {
    substitutions: snapshot.substitutions.filter(({ date }) => date >= since),
    announcements: days.flatMap(({ date, announcements }) =>
      announcements.map((text) => ({ date, text })),
    ),
    publishedDates: days.map(({ date }) => date),
  };
}

async function encodePlan(plan) {
  const identity = Buffer.from(JSON.stringify(plan));
  const [br, gzip] = await Promise.all([
    compressBrotli(identity, BROTLI_OPTIONS),
    compressGzip(identity),
  ]);
  return { digest: computeDigest(identity), bodyByEncoding: { br, gzip, identity } };
}

/** Serves the plan from memory, serialized and compressed once per revision and first date. */
export function createPlanService(database) {
  let cache;

  async function getCache(revision) {
    if (cache?.revision !== revision) {
      cache = { revision, snapshotPromise: readPlanSnapshot(database), encodedPlans: new Map() };
    }
    const requestedCache = cache;
    try {
      return {
        snapshot: await requestedCache.snapshotPromise,
        encodedPlans: requestedCache.encodedPlans,
      };
    } catch (error) {
      if (cache === requestedCache) cache = undefined;
      throw error;
    }
  }

  /** Returns `{ digest, bodyByEncoding }` of a Plan that is at least as recent as `revision`. */
  async function getEncodedPlan(revision, since) {
    const { snapshot, encodedPlans } = await getCache(revision);
    // Keyed by a stored date, so that arbitrary values of `since` cannot grow the cache.
    const firstDate = snapshot.days.find(({ date }) => date >= since)?.date;
    if (!encodedPlans.has(firstDate)) {
      encodedPlans.set(firstDate, encodePlan(selectPlan(snapshot, since)));
    }
    return encodedPlans.get(firstDate);
  }

  return { getEncodedPlan };
}
