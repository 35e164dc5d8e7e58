const {
  addBusinessDays,
  addDays,
  addWeeks,
  differenceInBusinessDays,
  format,
  isWeekend,
  nextMonday,
  startOfDay,
  startOfISOWeek,
} = require('date-fns');

const MENU_DAY_COUNT = 10;
const WEEKS_UNTIL_HOLIDAY = 3;

function formatSchoolDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Offset 0 is the date of `now`, or the next Monday at a weekend. */
function getSchoolDay(now, offset) {
  const firstSchoolDay = isWeekend(now) ? nextMonday(now) : now;
  return addBusinessDays(startOfDay(firstSchoolDay), offset);
}

function getNextSchoolDay(now) {
  return getSchoolDay(now, isWeekend(now) ? 0 : 1);
}

/**
 * Repeats `dishLists` over the school days of this week and the next, with index 0 on school day 0.
 * The cafeteria is closed on the last day.
 */
function scheduleMenu(now, dishLists) {
  return Array.from({ length: MENU_DAY_COUNT }, (_, index) => {
    const date = addBusinessDays(startOfISOWeek(now), index);
    const offset = differenceInBusinessDays(date, getSchoolDay(now, 0));
    const closed = index === MENU_DAY_COUNT - 1;
    const dishes = closed ? [] : dishLists.at(offset % dishLists.length);
    return { date: formatSchoolDate(date), closed, dishes };
  });
}

/** Returns a week of holidays that begins after the last day of the plan and of the menu. */
function getHolidayDates(now) {
  const monday = addWeeks(startOfISOWeek(now), WEEKS_UNTIL_HOLIDAY);
  return { startDate: formatSchoolDate(monday), endDate: formatSchoolDate(addDays(monday, 4)) };
}

module.exports = {
  formatSchoolDate,
  getHolidayDates,
  getNextSchoolDay,
  getSchoolDay,
  scheduleMenu,
};
