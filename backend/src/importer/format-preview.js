import Table from 'cli-table3';

// cli-table3's layout time grows quadratically with the rows of one table.
const ROWS_PER_TABLE = 100;

function formatTables(head, rows) {
  const tables = [];
  for (let index = 0; index < rows.length; index += ROWS_PER_TABLE) {
    const table = new Table({ head, style: { head: [], border: [], compact: true } });
    table.push(...rows.slice(index, index + ROWS_PER_TABLE));
    tables.push(table.toString());
  }
  return tables;
}

function formatWarnings(warnings) {
  return warnings.map((warning) => `Warning: ${warning}`).join('\n');
}

function formatPeriods({ periodFrom, periodTo, isBreakSupervision }) {
  if (isBreakSupervision) return `before ${periodFrom}`;
  return periodFrom === periodTo ? `${periodFrom}` : `${periodFrom}-${periodTo}`;
}

function formatChange(original, current) {
  return original && original !== current ? `${original} → ${current ?? '–'}` : (current ?? '');
}

function formatPlanDay(date, { substitutions, announcements, publishedDates }) {
  const rows = substitutions
    .filter((entry) => entry.date === date)
    .map((entry) => [
      formatPeriods(entry),
      entry.classIds.join(', '),
      entry.kind,
      formatChange(entry.originalSubject, entry.subject),
      formatChange(entry.originalTeacher, entry.substituteTeacher),
      formatChange(entry.originalRoom, entry.room),
      entry.note ?? '',
    ]);
  const entryCount = `${rows.length} ${rows.length === 1 ? 'entry' : 'entries'}`;
  return [
    `${date}: ${publishedDates.includes(date) ? entryCount : 'not released'}`,
    ...announcements
      .filter((entry) => entry.date === date)
      .map(({ text }) => `Announcement: ${text}`),
    ...formatTables(['Period', 'Classes', 'Kind', 'Subject', 'Teacher', 'Room', 'Note'], rows),
  ].join('\n');
}

/** Formats the result of readPlan for a terminal. */
export function formatPlan(plan) {
  const { publishedDates, unpublishedDates, weekParity, warnings } = plan;
  const sections = [
    ...[...publishedDates, ...unpublishedDates].sort().map((date) => formatPlanDay(date, plan)),
    weekParity &&
      `The week of ${weekParity.referenceMonday} is week ${weekParity.referenceParity}.`,
    formatWarnings(warnings),
  ];
  return sections.filter(Boolean).join('\n\n');
}

function formatMenuDay({ date, closed, dishes }) {
  const rows = dishes.map(({ name, category, priceCents, allergens }) => [
    name,
    category,
    priceCents === null ? '' : `${(priceCents / 100).toFixed(2)} €`,
    allergens.join('\n'),
  ]);
  const tables = formatTables(['Dish', 'Category', 'Price', 'Allergens'], rows);
  return [closed ? `${date}: closed` : date, ...tables].join('\n');
}

/** Formats the result of readMenu for a terminal. */
export function formatMenu({ days, warnings }) {
  const sections = days.length > 0 ? days.map(formatMenuDay) : ['The menu has no days.'];
  return [...sections, formatWarnings(warnings)].filter(Boolean).join('\n\n');
}
