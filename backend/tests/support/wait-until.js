import { vi } from 'vitest';

/** Polls until `predicate` returns a truthy value without throwing. */
export const waitUntil = (predicate) =>
  vi.waitFor(
    async () => {
      if (!(await predicate())) throw new Error(`Timed out waiting for ${predicate}`);
    },
    { timeout: 30_000, interval: 20 },
  );
