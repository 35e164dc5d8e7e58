import { addCalendarDays, getMonday } from './school-date';

export const MENU_WEEKS = ['current', 'next'];

export function getMenuWeek(date, today) {
  return getMonday(date) > getMonday(today) ? 'next' : 'current';
}

/** Returns the day at which `week` opens: today, or next Monday. */
export function getOpeningDate(week, today) {
  return week === 'next' ? getMonday(addCalendarDays(today, 7)) : today;
}

export function getWeekMenu(days, week, today) {
  const monday = getMonday(getOpeningDate(week, today));
  return days.filter((day) => getMonday(day.date) === monday);
}

/** Returns the school's name for an allergen code, or undefined when its legend has none. */
export function findAllergenName(code, legend) {
  return Object.hasOwn(legend, code) ? legend[code] : undefined;
}

/** Returns the dish that stands for the day's lunch in the agenda. */
export function findLunchDish(days, date) {
  const dishes = days.find((day) => day.date === date)?.dishes ?? [];
  return (
    dishes.find(({ category }) => category === 'main') ??
    dishes.find(({ category }) => category === 'vegetarian') ??
    dishes[0]
  );
}
