import { ImportError, prefixImportErrors } from '../import-error.js';
import { assertRowCount } from '../limits.js';
import { parsePlanFile } from '../parse/plan-file.js';
import { FileLoader } from './file-loader.js';
import { resolveLink } from './source-url.js';

const PLACEHOLDER_DAY_COUNT = 7;
const NOT_A_PLAN = 'the page holds no substitution plan; it may be an error or login page';

/**
 * Loads and parses the files that `sources` name and, with `followLinks`, the pages that they link
 * to, each once. Returns their PlanPages, extended by `name` and `sourceDirectory`.
 */
export async function crawlPlan(sources, { today, followLinks, responseCache }) {
  const loader = new FileLoader(responseCache);
  const sourceFiles = await loader.loadSources(sources, today, PLACEHOLDER_DAY_COUNT);
  const visitedUrls = new Set(sourceFiles.map((file) => file.url.href));
  const pages = [];
  let rowCount = 0;

  // `mustHoldPlan` is false where an index page or a frameset may stand in for the plan.
  async function visitFile(file, sourceUrl, mustHoldPlan) {
    const page = await prefixImportErrors(file.name, async () => {
      const parsedPage = await parsePlanFile(file.bytes, today);
      const isIndex = followLinks && !mustHoldPlan && parsedPage.links.length > 0;
      if (!parsedPage.isPlan && !isIndex) throw new ImportError(NOT_A_PLAN);
      rowCount += parsedPage.rows.length;
      assertRowCount(rowCount);
      return parsedPage;
    });
    pages.push({ ...page, name: file.name, sourceDirectory: new URL('.', sourceUrl).href });

    for (const hrefs of followLinks ? page.links : []) {
      const urls = hrefs.map((href) => resolveLink(href, file.url, sourceUrl)).filter(Boolean);
      if (urls.length === 0) {
        const message = "a link that leaves the source's origin or directory is not followed";
        if (!page.isPlan) throw new ImportError(`${file.name}: ${NOT_A_PLAN} (${message})`);
        page.warnings.push(message);
      } else if (!visitedUrls.has(urls[0].href)) {
        visitedUrls.add(urls[0].href);
        const [linkedFile] = await loader.loadExistingFiles(urls);
        await visitFile(linkedFile, sourceUrl, page.isPlan);
      } else if (!page.isPlan && urls[0].href === file.url.href) {
        throw new ImportError(`${file.name}: ${NOT_A_PLAN}`);
      }
    }
  }

  for (const file of sourceFiles) await visitFile(file, file.url, false);
  if (!pages.some((page) => page.isPlan)) throw new ImportError(`${pages[0].name}: ${NOT_A_PLAN}`);
  return pages;
}
