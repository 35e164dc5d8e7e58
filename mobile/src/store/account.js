import { getFilterKey } from '../domain/profile';
import { toSchoolDate } from '../domain/school-date';
import { filterSubstitutions } from '../domain/substitutions';
import { classesSchema, menuSchema, planSchema, weekParitySchema } from '../services/api-schemas';
import { createApi } from '../services/api.service';
import { createAlertDelivery } from './alert-delivery';
import { createAlertsStore } from './alerts.store';
import { createCoursesStore } from './courses.store';
import { createScopedStorage } from './persisted-store';
import { createProfileStore } from './profile.store';
import { createResource } from './resource.store';
import { createTimetableStore } from './timetable.store';

const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

function createResources(storage, api) {
  return {
    plan: createResource({
      storage,
      name: 'plan',
      schema: planSchema,
      maxAgeMs: CACHE_MAX_AGE_MS,
      fetchData: (cachedPlan) => api.getPlan(toSchoolDate(Date.now()), cachedPlan),
    }),
    menu: createResource({
      storage,
      name: 'menu',
      schema: menuSchema,
      maxAgeMs: CACHE_MAX_AGE_MS,
      fetchData: api.getMenu,
    }),
    classes: createResource({
      storage,
      name: 'classes',
      schema: classesSchema,
      fetchData: api.getClasses,
    }),
    weekParity: createResource({
      storage,
      name: 'week-parity',
      schema: weekParitySchema,
      fetchData: api.getWeekParity,
    }),
  };
}

/**
 * Loads the stores of one signed-in user from the device, without a request.
 * `closeAccount` aborts the account's requests and drops its later writes.
 */
export async function openAccount({ session, services, preferences, school, onUnauthorized }) {
  const { serverUrl, pushService, createId } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const storage = createScopedStorage(services.storage, `user:${session.userId}`, signal);
  const api = createApi({ serverUrl, token: session.token, signal, onUnauthorized });

  const resources = createResources(storage, api);
  const { plan, menu, classes, weekParity } = resources;
  const profile = createProfileStore({ storage, api, pushService });
  const timetable = createTimetableStore({ storage, createId });
  const courses = createCoursesStore(storage);
  const alerts = createAlertsStore(storage);
  const deliverAlerts = createAlertDelivery({
    stores: { alerts, profile, courses, preferences, school },
    pushService,
    signal,
  });

  await Promise.all([
    ...Object.values(resources).map((resource) => resource.loadCache()),
    ...[profile, courses, alerts].map((store) => store.persist.rehydrate()),
    timetable.getState().loadLessons(),
  ]);

  function recordPlan() {
    const user = profile.getState();
    const { substitutions } = plan.cache.getState().data;
    alerts.getState().recordPlan({
      filterKey: getFilterKey(user),
      entries: user.isSetUp
        ? filterSubstitutions(substitutions, user, toSchoolDate(Date.now()))
        : [],
      planEntries: substitutions.filter(({ removed }) => !removed),
      periods: school.cache.getState().data?.periods ?? [],
    });
  }

  /** Fetches the plan and alerts once for what changed. Resolves to whether the fetch succeeded. */
  async function checkPlan() {
    const isFetched = await plan.refreshData();
    if (isFetched) recordPlan();
    await deliverAlerts();
    return isFetched;
  }

  async function refreshAll() {
    await Promise.all([
      checkPlan(),
      profile.getState().syncProfile(),
      ...[menu, classes, weekParity, school].map((resource) => resource.refreshData()),
    ]);
  }

  return {
    ...session,
    ...resources,
    profile,
    timetable,
    courses,
    alerts,
    checkPlan,
    refreshAll,
    deliverAlerts,
    closeAccount: () => abortController.abort(),
    wipeLocalData: storage.removeAllItems,
  };
}
