import { ImportError, prefixImportErrors } from '../import-error.js';
import { assertRowCount } from '../limits.js';
import { parsePlanFile } from '../parse/plan-file.js';
import { FileLoader } from './file-loader.js';
import { resolveLink } from './source-url.js';

const PLACEHOLDER_DAY_COUNT = 7;
const NOT_A_PLAN = 'the page holds no substitution plan; it may be an error or login page';
const LINK_OUT_OF_SCOPE = "a link that leaves the source's origin or directory is not followed";

/** Returns the page's links that stay in scope, each as a list of alternative URLs. */
function resolveLinks(page, pageUrl, sourceUrl) {
  return page.links
    .map((hrefs) => hrefs.map((href) => resolveLink(href, pageUrl, sourceUrl)).filter(Boolean))
    .filter((urls) => urls.length > 0);
}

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
    const page = await prefixImportErrors(file.name, () => parsePlanFile(file.bytes, today));
    const links = followLinks ? resolveLinks(page, file.url, sourceUrl) : [];
    const isIndex = !mustHoldPlan && links.some(([url]) => url.href !== file.url.href);
    if (!page.isPlan && !isIndex) throw new ImportError(`${file.name}: ${NOT_A_PLAN}`);
    if (followLinks && links.length < page.links.length) page.warnings.push(LINK_OUT_OF_SCOPE);
    rowCount += page.rows.length;
    await prefixImportErrors(file.name, () => assertRowCount(rowCount));
    pages.push({ ...page, name: file.name, sourceDirectory: new URL('.', sourceUrl).href });

    for (const urls of links) {
      if (visitedUrls.has(urls[0].href)) continue;
      visitedUrls.add(urls[0].href);
      const [linkedFile] = await loader.loadExistingFiles(urls);
      await visitFile(linkedFile, sourceUrl, page.isPlan);
    }
  }

  for (const file of sourceFiles) await visitFile(file, file.url, false);
  if (!pages.some((page) => page.isPlan)) throw new ImportError(`${pages[0].name}: ${NOT_A_PLAN}`);
  return pages;
}
