import { schoolSchema } from '../services/api-schemas';
import { createApi } from '../services/api.service';
import { createDeviceStore } from './device.store';
import { createScopedStorage } from './persisted-store';
import { createPreferencesStore } from './preferences.store';
import { createResource } from './resource.store';
import { createSessionStore } from './session.store';

/** Builds the app's state around `services`. It needs no component, so the background task can use it. */
export function createApp(services) {
  const storage = createScopedStorage(services.storage, 'device');
  const device = createDeviceStore(services.pushService);
  const preferences = createPreferencesStore(storage);
  const school = createResource({
    storage,
    name: 'school',
    schema: schoolSchema,
    fetchData: createApi({ serverUrl: services.serverUrl }).getSchool,
  });
  const session = createSessionStore({ services, preferences, school });

  async function checkPlanInBackground() {
    await session.getState().restoreSession();
    return (await session.getState().account?.checkPlan()) ?? false;
  }

  return { services, device, preferences, school, session, checkPlanInBackground };
}
