import { shiftDate } from '../../school-time.js';

export const RETENTION_DAYS = 14;

/** Returns the oldest date of plan and menu that is kept on `today`. */
export const getOldestRetainedDate = (today) => shiftDate(today, -RETENTION_DAYS);
