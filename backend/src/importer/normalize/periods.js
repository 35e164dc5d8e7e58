const MAX_PERIOD = 24;
const UNIT_WORDS = /stunden?|std|periods?|lessons?|block|ue|st/gi;

function createPeriods(periodFrom, periodTo, isBreakSupervision) {
  if (periodFrom > periodTo || periodTo > MAX_PERIOD) return null;
  return { periodFrom, periodTo, isBreakSupervision };
}

/**
 * Converts a period cell to `{ periodFrom, periodTo, isBreakSupervision }`, or null. "3/4" is the
 * break before period 4, unless `isSlashRange` says that the row is about a lesson.
 */
export function parsePeriods(text, isSlashRange = false) {
  const compactText = text
    .replace(/^(\d+)\.0$/, '$1')
    .replace(UNIT_WORDS, '')
    .replace(/\.(?!\d)/g, '')
    .replace(/[‐-―−]|bis|to/gi, '-')
    .replace(/und|and|[+&]/gi, ',')
    .replace(/ ?([-,/]) ?/g, '$1')
    .trim();

  const breakMatch = /^(\d+)?\/(\d+)?$/.exec(compactText);
  if (breakMatch && compactText !== '/' && !isSlashRange) {
    const period = breakMatch[2] ? Number(breakMatch[2]) : Number(breakMatch[1]) + 1;
    return createPeriods(period, period, true);
  }

  if (!/^\d+(-\d+|([,/]\d+)*)$/.test(compactText)) return null;
  const periods = compactText.split(/\D/).map(Number);
  const hasGap = periods.some((period, index) => period !== periods[0] + index);
  if (hasGap && !compactText.includes('-')) return null;
  return createPeriods(periods[0], periods.at(-1), false);
}
