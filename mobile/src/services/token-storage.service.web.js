const STORAGE_KEY = 'freistunde.session';

/** School computers are shared, so a session ends with the browser's unless `isPersistent`. */
export const tokenStorage = {
  offersTemporarySession: true,

  async readSession() {
    return sessionStorage.getItem(STORAGE_KEY) ?? localStorage.getItem(STORAGE_KEY);
  },

  async writeSession(session, { isPersistent }) {
    await tokenStorage.deleteSession();
    (isPersistent ? localStorage : sessionStorage).setItem(STORAGE_KEY, session);
  },

  async deleteSession() {
    sessionStorage.removeItem(STORAGE_KEY);
    localStorage.removeItem(STORAGE_KEY);
  },
};
