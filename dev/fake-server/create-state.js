const { format } = require('date-fns');
const {
  formatSchoolDate,
  getHolidayDates,
  getSchoolDay,
  scheduleMenu,
} = require('../sample-school/school-calendar');
const settings = require('../sample-school/school.json');
const { createSubstitution } = require('./create-substitution');
const accounts = require('./fixtures/accounts.json');
const allergens = require('./fixtures/allergens.json');
const dishLists = require('./fixtures/menu.json');
const planDays = require('./fixtures/plan.json');

/** Replaces "{weekday 2}" with the weekday name of school day 2. */
function resolveWeekdays(note, now) {
  return note.replace(/\{weekday (\d)\}/g, (_, offset) =>
    format(getSchoolDay(now, Number(offset)), 'EEEE'),
  );
}

/** The index in `planDays` is the number of school days from today. */
function createPlan(now) {
  const plan = { substitutions: [], announcements: [], publishedDates: [] };
  for (const [offset, day] of planDays.entries()) {
    const date = formatSchoolDate(getSchoolDay(now, offset));
    plan.publishedDates.push(date);
    plan.announcements.push(...day.announcements.map((text) => ({ date, text })));
    for (const fields of day.substitutions) {
      const note = fields.note ? resolveWeekdays(fields.note, now) : null;
      plan.substitutions.push(createSubstitution({ ...fields, date, note }, now));
    }
  }
  return plan;
}

/** Returns the fixtures dated relative to `now`, as a deep copy that the caller may mutate. */
function createState(now) {
  const { name, periods, subjects, legalNoticeUrl, privacyPolicyUrl } = settings;
  const holidays = [{ name: 'School holidays', ...getHolidayDates(now) }];
  const fixtures = structuredClone({
    accounts,
    school: { name, periods, holidays, subjects, allergens, legalNoticeUrl, privacyPolicyUrl },
    classes: settings.classes.map((id, sortOrder) => ({ id, label: id, sortOrder })),
    weekParity: settings.weekParity,
    plan: createPlan(now),
    menu: scheduleMenu(now, dishLists).map((day) => ({ ...day, updatedAt: now.toISOString() })),
  });
  return { ...fixtures, sessions: new Map(), planImportedAt: null };
}

module.exports = { createState };
