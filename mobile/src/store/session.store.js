import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/api.service';
import { openAccount } from './account';
import { coalesceCalls } from './coalesce-calls';
import { STORAGE_VERSION } from './persisted-store';

const storedSessionSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  token: z.string(),
  userId: z.string(),
  username: z.string(),
});

/** Holds the signed-in user's `account`, or null. Only `signOut` deletes a user's local data. */
export function createSessionStore({ services, preferences, school }) {
  const { serverUrl, tokenStorage, pushService } = services;

  async function readStoredSession() {
    try {
      return storedSessionSchema.parse(JSON.parse(await tokenStorage.readSession()));
    } catch {
      // A missing, locked or damaged session all lead to Sign-in.
      return null;
    }
  }

  return createStore((set, get) => {
    function loadAccount(session) {
      return openAccount({ session, services, preferences, school, onUnauthorized: expireSession });
    }

    /** Each step runs even when another fails, so that as little as possible is left behind. */
    function endSession(account) {
      account.closeAccount();
      return Promise.allSettled([
        tokenStorage.deleteSession(),
        pushService.setBackgroundTaskEnabled(false),
        pushService.clearLocal(),
      ]);
    }

    function expireSession() {
      const { account } = get();
      if (!account) return;
      set({ account: null, expiredUsername: account.username });
      endSession(account);
    }

    return {
      isRestored: false,
      account: null,
      expiredUsername: null,
      // The fragment of a shared timetable's link, kept while the user signs in.
      pendingShareFragment: null,

      restoreSession: coalesceCalls(async () => {
        if (get().account) return;
        const [session] = await Promise.all([
          readStoredSession(),
          preferences.persist.rehydrate(),
          school.loadCache(),
        ]);
        if (session) set({ account: await loadAccount(session) });
        set({ isRestored: true });
      }),

      async signIn({ username, password, isPersistent }) {
        const { token, user } = await createApi({ serverUrl }).signIn({ username, password });
        const session = {
          version: STORAGE_VERSION,
          token,
          userId: user.id,
          username: user.username,
        };
        await tokenStorage.writeSession(JSON.stringify(session), { isPersistent });
        const account = await loadAccount(session);
        account.profile.getState().adoptServerProfile(user);
        account.alerts.getState().resetBaseline();
        set({ account, expiredUsername: null });
      },

      async signOut() {
        const { account } = get();
        if (!account) return;
        // Offline, the server's session is left to expire; the device no longer has its token.
        createApi({ serverUrl, token: account.token })
          .signOut()
          .catch(() => {});
        await Promise.allSettled([endSession(account), account.wipeLocalData()]);
        set({ account: null, expiredUsername: null, pendingShareFragment: null });
      },

      setPendingShareFragment: (pendingShareFragment) => set({ pendingShareFragment }),
    };
  });
}
