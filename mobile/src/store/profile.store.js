import { z } from 'zod/v3';
import { profileSchema } from '../services/api-schemas';
import { coalesceCalls } from './coalesce-calls';
import { createPersistedStore } from './persisted-store';

const schema = profileSchema.extend({
  isSetUp: z.boolean(),
  hasDismissedPermissionPrompt: z.boolean(),
  pendingChanges: profileSchema.partial(),
});

/** The user's settings. A change applies at once and stays in `pendingChanges` until the server has it. */
export function createProfileStore({ storage, api, pushService }) {
  return createPersistedStore({ storage, name: 'profile', schema }, (set, get) => {
    async function exchangeWithServer() {
      const { pendingChanges } = get();
      const hasChanges = Object.keys(pendingChanges).length > 0;
      const user = await (hasChanges ? api.updateUser(pendingChanges) : api.getUser());
      // A change made during the request is newer than the response.
      if (get().pendingChanges === pendingChanges) {
        set({ ...profileSchema.parse(user), pendingChanges: {} });
      }
      if (user.pushToken === null)
        await api.updateUser({ pushToken: await pushService.getToken() });
    }

    return {
      role: 'student',
      classIds: [],
      teacherCode: null,
      notifyEnabled: true,
      quietHours: false,
      isSetUp: false,
      hasDismissedPermissionPrompt: false,
      pendingChanges: {},

      // After a failure the changes are still pending, and the next synchronization sends them.
      syncProfile: coalesceCalls(() => exchangeWithServer().catch(() => {})),

      adoptServerProfile: (user) => set({ ...profileSchema.parse(user), ...get().pendingChanges }),

      changeProfile(changes) {
        set({ ...changes, pendingChanges: { ...get().pendingChanges, ...changes } });
        get().syncProfile();
      },

      completeClassSetup({ role, classIds, teacherCode }) {
        get().changeProfile({ role, classIds, teacherCode });
        set({ isSetUp: true });
      },

      dismissPermissionPrompt: () => set({ hasDismissedPermissionPrompt: true }),
    };
  });
}
