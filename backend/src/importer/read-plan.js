import { crawlPlan } from './fetch/crawl-plan.js';
import { ImportError } from './import-error.js';
import { checkCompleteness } from './normalize/completeness.js';
import { normalizePlan } from './normalize/plan.js';

/**
 * Reads a substitution plan. Throws an ImportError when the sources are not a complete plan.
 *
 * @param {string[]} sources URLs or file paths.
 * @param {object} options
 * @param {string} options.today YYYY-MM-DD; resolves placeholders and dates without a year.
 * @param {string[]} [options.classIds] The school's classes.
 * @param {boolean} [options.followLinks] When false, only the named pages are read, and a missing
 *   page is a warning.
 * @param {Map} [options.responseCache] Kept between imports, for conditional requests.
 * @returns `{ substitutions, announcements, publishedDates, unpublishedDates, weekParity, warnings }`
 */
export async function readPlan(
  sources,
  { today, classIds = [], followLinks = true, responseCache },
) {
  const pages = await crawlPlan(sources, { today, followLinks, responseCache });
  const missingPages = checkCompleteness(pages);
  if (followLinks && missingPages.length > 0) throw new ImportError(missingPages[0]);
  const plan = normalizePlan(pages, { today, classIds });
  return { ...plan, warnings: [...missingPages, ...plan.warnings] };
}
