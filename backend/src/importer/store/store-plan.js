import { CHANNELS, publishEvents } from '../../db/events.db.js';
import {
  deletePlanDaysBefore,
  listSubstitutions,
  renewPlanRevision,
  replaceSubstitutions,
  upsertPlanDays,
} from '../../db/plan.db.js';
import { updateWeekParity } from '../../db/school.db.js';
import { buildMessages } from '../notify/build-messages.js';
import { diffPlan } from './diff-plan.js';
import { getOldestRetainedDate } from './retention.js';

function buildDays(dates, announcements) {
  const textsByDate = new Map(dates.map((date) => [date, []]));
  for (const { date, text } of announcements) textsByDate.get(date)?.push(text);
  return [...textsByDate].map(([date, texts]) => ({ date, announcements: texts }));
}

/**
 * Replaces the published dates of `plan`, a result of readPlan, and queues the push messages for
 * the commit. `schoolTime` is the school's current `{ date, time }`.
 */
export async function storePlan(transaction, plan, { school, schoolTime }) {
  const oldestDate = getOldestRetainedDate(schoolTime.date);
  const dates = plan.publishedDates.filter((date) => date >= oldestDate);
  const storedEntries = await listSubstitutions(transaction, dates);
  const { currentEntries, changedEntries } = diffPlan(
    storedEntries,
    plan.substitutions.filter(({ date }) => date >= oldestDate),
  );

  const deletedDayCount = await deletePlanDaysBefore(transaction, oldestDate);
  const changedDayCount = await upsertPlanDays(transaction, buildDays(dates, plan.announcements));
  if (plan.weekParity && dates.length > 0) await updateWeekParity(transaction, plan.weekParity);

  let messages = [];
  if (changedEntries.length > 0) {
    await replaceSubstitutions(transaction, changedEntries);
    const previousEntries = storedEntries.filter(({ removed }) => !removed);
    messages = buildMessages(previousEntries, currentEntries, { school, schoolTime });
    await publishEvents(transaction, CHANNELS.pushMessage, messages);
  }
  if (changedEntries.length + changedDayCount + deletedDayCount > 0) {
    await renewPlanRevision(transaction);
  }

  return {
    dayCount: dates.length,
    expiredDayCount: plan.publishedDates.length - dates.length,
    entryCount: currentEntries.length,
    changeCount: changedEntries.length,
    messageCount: messages.length,
  };
}
