import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'freistunde.session';

// The background task reads the token while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the serialized session, which contains the token. */
export const tokenStorage = {
  offersTemporarySession: false,
  readSession: () => SecureStore.getItemAsync(STORAGE_KEY, STORE_OPTIONS),
  writeSession: (session) => SecureStore.setItemAsync(STORAGE_KEY, session, STORE_OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS),
};
