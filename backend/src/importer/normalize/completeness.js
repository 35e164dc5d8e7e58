import { ImportError } from '../import-error.js';

function groupPagesOfDays(pages) {
  const groups = new Map();
  for (const { days, name, sourceDirectory } of pages) {
    for (const day of days) {
      const key = `${sourceDirectory} ${day.date}`;
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push({ ...day, name });
    }
  }
  return [...groups.values()];
}

function assertOneTimestamp(dayPages) {
  const [first, ...others] = dayPages.filter((page) => page.timestamp);
  const other = others.find((page) => page.timestamp !== first.timestamp);
  if (!other) return;
  throw new ImportError(
    `${other.name}: the page of ${other.date} has the timestamp ${other.timestamp}, but ` +
      `${first.name} has ${first.timestamp}; the school may be uploading a new plan`,
  );
}

function describeMissingPage(dayPages) {
  const pageNumbers = new Set(dayPages.map((page) => page.pageNumber));
  let missingNumber = 1;
  while (pageNumbers.has(missingNumber)) missingNumber += 1;
  const page = dayPages.find(({ pageCount }) => pageCount >= missingNumber);
  return (
    page && `${page.name}: page ${missingNumber} of ${page.pageCount} of ${page.date} is missing`
  );
}

/** Throws when the pages of one day differ in their timestamps. Describes each missing page. */
export function checkCompleteness(pages) {
  const groups = groupPagesOfDays(pages);
  groups.forEach(assertOneTimestamp);
  return groups.map(describeMissingPage).filter(Boolean);
}
