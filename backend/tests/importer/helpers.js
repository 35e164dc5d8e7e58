import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readMenu } from '../../src/importer/read-menu.js';
import { readPlan } from '../../src/importer/read-plan.js';

export const TODAY = '2027-01-11';
export const CLASS_IDS = ['5a', '5b', '5c', '6a', '8b', '9c', 'K1', 'K2'];
export const PLAN_OPTIONS = { today: TODAY, classIds: CLASS_IDS };
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

export function getFixturePath(name) {
  return fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
}

export function getTemplatePath(name) {
  return fileURLToPath(new URL(`../../../docs/templates/${name}`, import.meta.url));
}

export function readFixture(name) {
  return readFile(getFixturePath(name), 'utf8');
}

/** Writes `{ relativePath: content }` to a directory that is removed after the test. */
export async function writeFiles(contentsByPath) {
  const directory = await mkdtemp(path.join(tmpdir(), 'freistunde-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePaths = [];
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
    filePaths.push(filePath);
  }
  return filePaths;
}

/** Reads a plan from the first of the given files. */
export async function readPlanFiles(contentsByPath, options) {
  const [firstPath] = await writeFiles(contentsByPath);
  return readPlan([firstPath], { ...PLAN_OPTIONS, ...options });
}

export function readPlanContent(content, options) {
  return readPlanFiles({ plan: content }, options);
}

export async function readMenuContent(content) {
  return readMenu(await writeFiles({ menu: content }), { today: TODAY });
}

/** Starts an HTTP server for the duration of the test and returns its origin. */
export async function startServer(handleRequest) {
  const server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}

/** Serves `{ path: content }`, and 404 for any other path. */
export function serveFiles(contentsByPath) {
  return startServer((request, response) => {
    const content = contentsByPath[request.url];
    response.writeHead(content ? 200 : 404).end(content);
  });
}

/** Builds an xlsx file from `{ sheetName: rows }`. */
export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd.mm.yyyy',
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** Builds a table row from cells separated by "|". A row that starts with "#" is a group heading. */
export function buildRow(row, tag = 'td') {
  if (row.startsWith('#')) return `<tr><td class="list inline_header">${row.slice(1)}</td></tr>`;
  return `<tr>${row
    .split('|')
    .map((cell) => `<${tag}>${cell}</${tag}>`)
    .join('')}</tr>\n`;
}

export function buildMonitorPage({
  title = '12.1.2027 Dienstag',
  timestamp = '11.01.2027 07:10',
  headers = ['Klasse(n)|Stunde|Vertreter|Fach|Raum|Text'],
  rows = ['8b|1|MEY|Ma|104|'],
  messages = [],
  nextPage,
} = {}) {
  const refresh = nextPage ? `<meta http-equiv="refresh" content="8; URL=${nextPage}">` : '';
  return `<html><head>${refresh}</head><body>
    <table class="mon_head"><tr><td>Stand: ${timestamp}</td></tr></table>
    <div class="mon_title">${title}</div>
    <table class="info">${messages.map((message) => buildRow(message)).join('')}</table>
    <table class="mon_list">
    ${headers.map((header) => buildRow(header, 'th')).join('')}
    ${rows.map((row) => buildRow(row)).join('')}
    </table></body></html>`;
}

/** Reads the entries of a monitor page with one header row. */
export async function readMonitorRows(header, ...rows) {
  return (await readPlanContent(buildMonitorPage({ headers: [header], rows }))).substitutions;
}
