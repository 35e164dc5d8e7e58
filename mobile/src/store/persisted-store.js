import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The format version of everything that the app stores. Raising it requires `migrateState` to convert. */
export const STORAGE_VERSION = 1;

function migrateState(_state, version) {
  throw new Error(`Stored format version ${version} cannot be converted to ${STORAGE_VERSION}.`);
}

/**
 * Creates a store that persists the fields of `schema` under `name`. It keeps its initial state
 * until `persist.rehydrate()` succeeds; a value that is unreadable or violates `schema` fails that.
 * With `throwsOnWriteError`, `set` returns a promise that rejects when the write fails.
 */
export function createPersistedStore({ storage, name, schema, throwsOnWriteError }, createState) {
  const fieldNames = Object.keys(schema.shape);
  async function setItem(key, value) {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      if (throwsOnWriteError) throw error;
    }
  }

  const store = createStore(
    persist(createState, {
      name,
      version: STORAGE_VERSION,
      skipHydration: true,
      storage: createJSONStorage(() => ({ ...storage, setItem })),
      partialize: (state) => Object.fromEntries(fieldNames.map((field) => [field, state[field]])),
      migrate: migrateState,
      merge: (storedState, state) => ({
        ...state,
        ...(storedState === undefined ? store.getInitialState() : schema.parse(storedState)),
      }),
    }),
  );
  return store;
}

/** Prefixes every key with `scope`. Once `signal` is aborted, late writes are dropped. */
export function createScopedStorage(storage, scope, signal) {
  const prefix = `freistunde:${scope}:`;
  return {
    getItem: (name) => storage.getItem(prefix + name),
    removeItem: (name) => storage.removeItem(prefix + name),

    async setItem(name, value) {
      if (!signal?.aborted) await storage.setItem(prefix + name, value);
    },

    async removeAllItems() {
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
