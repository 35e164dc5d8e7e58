import { getAffectedTopicNames } from '../domain/alerts';
import { createSubjectCatalog } from '../domain/subjects';
import { describeEntry, describeKind, describePeriods } from './entry-text';

const MAX_BODY_LINE_COUNT = 4;

/**
 * Returns `{ id, text, body, route }` for the new entries and for the withdrawn ones, in the
 * user's language. An empty list gives no alert.
 */
export function composeAlerts({
  newEntries,
  withdrawnEntries,
  profile,
  schoolSubjects,
  translator,
}) {
  const { t, formatDate } = translator;
  const catalog = createSubjectCatalog(schoolSubjects, (id) => t(`subjects.${id}`));

  function describeLine(type, entry) {
    const suffix = entry.kind === 'cancelled' ? 'Cancellation' : 'Change';
    return t(`alerts.${type}${suffix}`, {
      day: formatDate(entry.date, 'weekdayShort'),
      periods: describePeriods(entry, t),
      subject: describeEntry(entry, { catalog, t }).title,
      kind: describeKind(entry, t),
    });
  }

  function composeAlert(type, entries, getRoute) {
    if (entries.length === 0) return null;
    const dates = [...new Set(entries.map(({ date }) => date))].sort();
    return {
      id: `${type}:${entries[0].hash}`,
      text: t(`alerts.${type}`, {
        count: entries.length,
        topics: getAffectedTopicNames(entries, profile).join(', '),
        days: dates.map((date) => formatDate(date, 'weekdayShort')).join(', '),
      }),
      body: entries
        .slice(0, MAX_BODY_LINE_COUNT)
        .map((entry) => describeLine(type, entry))
        .join('\n'),
      route: getRoute(entries[0]),
    };
  }

  return [
    composeAlert('new', newEntries, ({ id }) => `/substitutions?entry=${encodeURIComponent(id)}`),
    composeAlert('withdrawn', withdrawnEntries, ({ date }) => `/agenda?date=${date}`),
  ].filter(Boolean);
}
