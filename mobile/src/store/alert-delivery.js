import { isEntryHidden } from '../domain/courses';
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
    if (!user.notifyEnabled || !baseline) return [];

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

  function scheduleSummary(deliveryTime, pendingAlerts) {
    alerts.getState().deferPendingChanges(deliveryTime.getTime());
    return pushService.scheduleLocal(
      deliveryTime,
      pendingAlerts.map(({ text }) => text).join(' · '),
      {
        id: SUMMARY_ID,
        body: pendingAlerts.map(({ body }) => body).join('\n'),
        route: pendingAlerts[0].route,
      },
    );
  }

  return coalesceCalls(async function deliverAlerts() {
    if (signal.aborted) return;
    alerts.getState().dropDeliveredSummary();
    const now = new Date();
    const isQuiet = profile.getState().quietHours && isInQuietHours(now);
    const deliveryTime = isQuiet ? getQuietHoursEnd(now) : now;
    const pendingAlerts = composePendingAlerts(deliveryTime);
    if (isQuiet && pendingAlerts.length > 0) return scheduleSummary(deliveryTime, pendingAlerts);

    const hasScheduledSummary = alerts.getState().summaryAt !== null;
    await Promise.all([
      alerts.getState().clearPendingChanges(),
      hasScheduledSummary && pushService.cancelLocal(SUMMARY_ID),
      ...pendingAlerts.map(({ text, ...options }) => pushService.scheduleLocal(now, text, options)),
    ]);
  });
}
