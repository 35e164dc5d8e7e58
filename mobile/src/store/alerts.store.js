import { z } from 'zod/v3';
import { collectChanges } from '../domain/alerts';
import { substitutionSchema } from '../services/api-schemas';
import { createPersistedStore } from './persisted-store';

const NO_CHANGES = { newHashes: [], withdrawnEntries: [] };

const schema = z.object({
  seenAtByHash: z.record(z.number()),
  // The user's entries at the last fetch, and the classes and teacher code that selected them.
  baseline: z.object({ filterKey: z.string(), entries: z.array(substitutionSchema) }).nullable(),
  pendingChanges: z.object({
    newHashes: z.array(z.string()),
    withdrawnEntries: z.array(substitutionSchema),
  }),
  // When the scheduled summary of `pendingChanges` is shown.
  summaryAt: z.number().nullable(),
});

/** Remembers which entries the user has seen and which changes still await an alert. */
export function createAlertsStore(storage) {
  return createPersistedStore({ storage, name: 'alerts', schema }, (set, get) => ({
    seenAtByHash: {},
    baseline: null,
    pendingChanges: NO_CHANGES,
    summaryAt: null,

    markSeen(hashes) {
      const seenAt = Date.now();
      const additions = Object.fromEntries(hashes.map((hash) => [hash, seenAt]));
      return set({ seenAtByHash: { ...additions, ...get().seenAtByHash } });
    },

    /**
     * `entries` are the user's share of `planEntries`. The first plan for a `filterKey` only becomes
     * the baseline, so it raises no alert.
     */
    recordPlan({ filterKey, entries, planEntries, periods }) {
      get().dropDeliveredSummary();
      const { baseline, pendingChanges, seenAtByHash } = get();
      const hashes = new Set(planEntries.map(({ hash }) => hash));
      const previousEntries = baseline?.filterKey === filterKey ? baseline.entries : null;
      return set({
        baseline: { filterKey, entries },
        seenAtByHash: Object.fromEntries(
          Object.entries(seenAtByHash).filter(([hash]) => hashes.has(hash)),
        ),
        pendingChanges: previousEntries
          ? collectChanges({ pendingChanges, previousEntries, entries, periods, now: Date.now() })
          : NO_CHANGES,
      });
    },

    dropDeliveredSummary() {
      const { summaryAt, pendingChanges, removePendingChanges } = get();
      if (summaryAt !== null && summaryAt <= Date.now()) removePendingChanges(pendingChanges);
    },

    /** Keeps what was recorded while `handledChanges` were being delivered. */
    removePendingChanges(handledChanges) {
      const { newHashes, withdrawnEntries } = get().pendingChanges;
      return set({
        pendingChanges: {
          newHashes: newHashes.filter((hash) => !handledChanges.newHashes.includes(hash)),
          withdrawnEntries: withdrawnEntries.filter(
            (entry) => !handledChanges.withdrawnEntries.includes(entry),
          ),
        },
        summaryAt: null,
      });
    },

    deferPendingChanges: (summaryAt) => set({ summaryAt }),
    resetBaseline: () => set({ baseline: null, pendingChanges: NO_CHANGES, summaryAt: null }),
  }));
}
