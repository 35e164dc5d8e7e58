import { useStore } from 'zustand';
import { useDevice } from './use-app';

/** Returns a resource's cached data, and in `problem` why it may be outdated: "offline" or "error". */
export function useResource(resource) {
  const { data, fetchedAt } = useStore(resource.cache);
  const { isFetching, failedAt } = useStore(resource.status);
  const isOnline = useDevice((state) => state.isOnline);
  const reconnectedAt = useDevice((state) => state.reconnectedAt);
  // A request that failed without a connection says nothing about the server.
  const requestProblem = failedAt !== null && failedAt >= reconnectedAt ? 'error' : null;
  return { data, fetchedAt, isFetching, problem: isOnline ? requestProblem : 'offline' };
}

export function useResourceData(resource) {
  return useStore(resource.cache, (state) => state.data);
}
