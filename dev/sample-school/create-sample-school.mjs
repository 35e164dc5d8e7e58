import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format } from 'date-fns';
import ejs from 'ejs';
import express from 'express';
import { encode } from 'iconv-lite';
import { createChangeLog } from './change-log.js';
import { COLUMN_HEADERS, createPlanPages } from './create-plan-pages.mjs';
import { scheduleMenu } from './school-calendar.js';
import { baseSettings } from './school-settings.mjs';

export const PLAN_PATH = '/vertretungsplan/subst_001.htm';
export const MENU_PATH = '/mensa/speiseplan.xml';

const dishLists = JSON.parse(readFileSync(new URL('dishes.json', import.meta.url)));

function renderView(name, data) {
  const viewPath = fileURLToPath(new URL(`views/${name}.ejs`, import.meta.url));
  return ejs.renderFile(viewPath, { schoolName: baseSettings.name, ...data });
}

/**
 * Creates a school's website with an Untis monitor plan at PLAN_PATH and an OpenMensa feed at
 * MENU_PATH. `publishChange(overrides)` adds an entry for 8b on the next school day and
 * `withdrawChange()` deletes the last one; both return it with the API's field names.
 */
export function createSampleSchool({ getNow = () => new Date() } = {}) {
  let updatedAt = getNow();
  const recordUpdate = () => {
    updatedAt = getNow();
  };
  const { changes, publishChange, withdrawChange, router } = createChangeLog({
    getNow,
    onPublish: recordUpdate,
    onWithdraw: recordUpdate,
  });

  const app = express();
  app.use(router);

  app.get('/', async (request, response) => {
    response.send(await renderView('index', { planPath: PLAN_PATH, menuPath: MENU_PATH }));
  });

  app.get('/vertretungsplan/:fileName', async (request, response) => {
    const pages = createPlanPages(getNow(), changes);
    const page = pages.find(({ fileName }) => fileName === request.params.fileName);
    if (!page) {
      response.sendStatus(404);
      return;
    }
    const html = await renderView('plan-page', {
      ...page,
      headers: COLUMN_HEADERS,
      updatedAt: format(updatedAt, 'dd.MM.yyyy HH:mm'),
    });
    response.type('text/html; charset=windows-1252').send(encode(html, 'windows-1252'));
  });

  app.get(MENU_PATH, async (request, response) => {
    const days = scheduleMenu(getNow(), dishLists);
    response.type('application/xml').send(await renderView('menu', { days }));
  });

  return { app, publishChange, withdrawChange };
}
