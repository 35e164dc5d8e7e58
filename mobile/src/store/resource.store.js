import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from './coalesce-calls';
import { createPersistedStore } from './persisted-store';

/**
 * Server data with a cache on the device. A failed request keeps the cached data.
 * `status` is a store of its own so that a change of it does not rewrite the cache.
 * @param {(cachedData: unknown) => Promise<unknown>} options.fetchData
 */
export function createResource({ storage, name, schema, fetchData, maxAgeMs = Infinity }) {
  const cacheSchema = z.object({ data: schema.nullable(), fetchedAt: z.number().nullable() });
  const cache = createPersistedStore({ storage, name, schema: cacheSchema }, () => ({
    data: null,
    fetchedAt: null,
  }));
  const status = createStore(() => ({ isFetching: false, failedAt: null }));

  function dropExpiredData() {
    const { fetchedAt } = cache.getState();
    if (fetchedAt !== null && Date.now() - fetchedAt > maxAgeMs) {
      cache.setState({ data: null, fetchedAt: null });
    }
  }

  async function loadCache() {
    await cache.persist.rehydrate();
    dropExpiredData();
  }

  /** Resolves to whether the request succeeded. */
  async function refreshData() {
    dropExpiredData();
    status.setState({ isFetching: true });
    try {
      const data = await fetchData(cache.getState().data);
      await cache.setState({ data, fetchedAt: Date.now() });
      status.setState({ isFetching: false, failedAt: null });
      return true;
    } catch {
      status.setState({ isFetching: false, failedAt: Date.now() });
      return false;
    }
  }

  return { cache, status, loadCache, refreshData: coalesceCalls(refreshData) };
}
