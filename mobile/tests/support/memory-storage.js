/** The part of AsyncStorage that the app uses. */
export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),

    /** Returns the full key of a store, such as "timetable". */
    findKey: (storeName) => [...items.keys()].find((key) => key.endsWith(`:${storeName}`)),
  };
}

export function createMemoryTokenStorage() {
  let storedSession = null;
  return {
    offersTemporarySession: false,
    readSession: async () => storedSession,
    writeSession: async (session) => void (storedSession = session),
    deleteSession: async () => void (storedSession = null),
  };
}
