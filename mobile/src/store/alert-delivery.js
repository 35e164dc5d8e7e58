import { isEntryHidden } from '../domain/courses';
import { getFilterKey } from '../domain/profile';
import { getQuietHoursEnd, isInQuietHours } from '../domain/quiet-hours';
import { toSchoolDate } from '../domain/school-date';
import { composeAlerts } from '../i18n/alert-text';
import { getTranslator } from '../i18n/translator';
import { coalesceCalls } from './coalesce-calls';

const SUMMARY_ID = 'quiet-hours-summary';

/**
 * Returns the function that turns pending changes into notifications: at once, or as the one 06:00
 * summary in quiet hours. Calling it again updates or cancels that summary.
 */
export function createAlertDelivery({ stores, pushService, signal }) {
  const { alerts, profile, courses, preferences, school } = stores;

  function composePendingAlerts(deliveryTime) {
    const { baseline, pendingChanges, seenAtByHash } = alerts.getState();
    const user = profile.getState();
    if (!user.notifyEnabled || baseline?.filterKey !== getFilterKey(user)) return [];

    const deliveryDate = toSchoolDate(deliveryTime);
    const isRelevant = (entry) =>
      entry.date >= deliveryDate && !isEntryHidden(entry, user, courses.getState().hiddenCourses);
    const isNew = ({ hash }) => pendingChanges.newHashes.includes(hash) && !seenAtByHash[hash];
    return composeAlerts({
      newEntries: baseline.entries.filter(isNew).filter(isRelevant),
      withdrawnEntries: pendingChanges.withdrawnEntries.filter(isRelevant),
      profile: user,
      schoolSubjects: school.cache.getState().data?.subjects ?? [],
      translator: getTranslator(preferences.getState().language),
    });
  }

  async function scheduleSummary(deliveryTime, pendingAlerts) {
    await pushService.scheduleLocal(
      deliveryTime,
      pendingAlerts.map(({ text }) => text).join(' · '),
      {
        id: SUMMARY_ID,
        body: pendingAlerts.map(({ body }) => body).join('\n'),
        route: pendingAlerts[0].route,
      },
    );
    await alerts.getState().deferPendingChanges(deliveryTime.getTime());
  }

  async function showAlerts(now, pendingAlerts) {
    const { pendingChanges, summaryAt, removePendingChanges } = alerts.getState();
    if (summaryAt !== null) await pushService.cancelLocal(SUMMARY_ID);
    for (const { text, ...options } of pendingAlerts) {
      await pushService.scheduleLocal(now, text, options);
    }
    await removePendingChanges(pendingChanges);
  }

  async function deliverAlerts() {
    if (signal.aborted) return;
    alerts.getState().dropDeliveredSummary();
    const now = new Date();
    const isQuiet = profile.getState().quietHours && isInQuietHours(now);
    const deliveryTime = isQuiet ? getQuietHoursEnd(now) : now;
    const pendingAlerts = composePendingAlerts(deliveryTime);
    if (isQuiet && pendingAlerts.length > 0) await scheduleSummary(deliveryTime, pendingAlerts);
    else await showAlerts(now, pendingAlerts);
    // A sign-out during the delivery has cleared the notifications before these existed.
    if (signal.aborted) await pushService.clearLocal();
  }

  // After a failure the changes are still pending, and the next call delivers them.
  return coalesceCalls(() => deliverAlerts().catch(() => {}));
}
