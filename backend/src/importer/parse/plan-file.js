import { ImportError } from '../import-error.js';
import { isDavinciHtml, parseDavinciHtml } from './davinci-html.js';
import { readFileContent } from './file-content.js';
import { findPlanLinks } from './html-links.js';
import { parseIndiwareXml } from './indiware-xml.js';
import { createPage } from './plan-page.js';
import { parsePlanSheet } from './plan-sheet.js';
import { scanHtml } from './scan-html.js';
import { isUntisInfo, parseUntisInfo } from './untis-info.js';
import { isUntisMonitor, parseUntisMonitor } from './untis-monitor.js';
import { getRootName } from './xml.js';

function parseHtmlFormat(document, html, today) {
  if (isUntisMonitor(document)) return parseUntisMonitor(document, html, today);
  if (isUntisInfo(document)) return parseUntisInfo(document, today);
  if (isDavinciHtml(document)) return parseDavinciHtml(document, today);
  return { ...createPage(), isPlan: false };
}

/** Detects the format of an HTML or XML text and returns its PlanPage. */
export function parsePlanMarkup(markup, today) {
  const rootName = getRootName(markup);
  if (rootName === 'vp') return parseIndiwareXml(markup, today);
  if (rootName === 'vpmobil') {
    throw new ImportError("Indiware's VpMobil format is not supported; use VplanKl<date>.xml");
  }
  const document = scanHtml(markup);
  const page = parseHtmlFormat(document, markup, today);
  return { ...page, links: findPlanLinks(document.linkElements, page.isPlan) };
}

/** Detects the format of a file from its content and returns its PlanPage. */
export async function parsePlanFile(bytes, today) {
  const content = await readFileContent(bytes);
  return content.markup ? parsePlanMarkup(content.markup, today) : parsePlanSheet(content, today);
}
