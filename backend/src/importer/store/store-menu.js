import { deleteMenuDaysBefore, upsertMenuDays } from '../../db/menu.db.js';
import { getOldestRetainedDate } from './retention.js';

/** Replaces the days of `menu`, a result of readMenu. */
export async function storeMenu(transaction, menu, { schoolTime }) {
  const oldestDate = getOldestRetainedDate(schoolTime.date);
  const days = menu.days.filter(({ date }) => date >= oldestDate);
  await deleteMenuDaysBefore(transaction, oldestDate);
  return {
    dayCount: days.length,
    expiredDayCount: menu.days.length - days.length,
    changeCount: await upsertMenuDays(transaction, days),
  };
}
