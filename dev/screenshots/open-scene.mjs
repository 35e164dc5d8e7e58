import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createFakeServer } from '../fake-server/create-fake-server.js';
import { SAMPLE_LESSONS } from './sample-lessons.mjs';

const WEBSITE_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const TUESDAY_MORNING = '2027-01-12T09:02';
const TOKEN = 'screenshot-token';

function createTranslate(language) {
  const localeUrl = new URL(`../../mobile/src/i18n/locales/${language}.json`, import.meta.url);
  const translations = JSON.parse(readFileSync(localeUrl, 'utf8'));
  return (key) => key.split('.').reduce((node, name) => node[name], translations);
}

function createStorageItems(
  user,
  { lessons = SAMPLE_LESSONS, hiddenCourses = [], isSetUp = true },
) {
  const serializeStore = (state) => JSON.stringify({ version: 1, state });
  const prefix = `freistunde:user:${user.id}:`;
  const session = { version: 1, token: TOKEN, userId: user.id, username: user.username };
  const profile = { ...user, isSetUp, hasDismissedPermissionPrompt: false, pendingChanges: {} };
  return {
    'freistunde.session': JSON.stringify(session),
    [`${prefix}profile`]: serializeStore(profile),
    [`${prefix}timetable`]: serializeStore({ lessons }),
    [`${prefix}courses`]: serializeStore({ hiddenCourses }),
  };
}

async function startServer(fakeServer) {
  const app = express();
  app.use(express.static(WEBSITE_DIRECTORY));
  app.get(/^\/(?!api\/)/, (_request, response) =>
    response.sendFile('index.html', { root: WEBSITE_DIRECTORY }),
  );
  app.use(fakeServer.app);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Opens the built website in the state that `scene` describes. See scenes.mjs for its fields. */
export async function openScene(
  browser,
  scene,
  { viewport, colorScheme, language, deviceScaleFactor },
) {
  const now = new Date(scene.now ?? TUESDAY_MORNING);
  const fakeServer = createFakeServer({ getNow: () => now });
  const { user } = fakeServer.state.accounts[0];
  Object.assign(user, { classIds: ['8b'], quietHours: true }, scene.user);
  fakeServer.state.sessions.set(TOKEN, user.id);
  scene.changeState?.(fakeServer.state);
  const server = await startServer(fakeServer);

  const context = await browser.newContext({
    ...{ viewport, colorScheme, deviceScaleFactor },
    locale: language,
    serviceWorkers: 'block',
  });
  await context.clock.setSystemTime(now);
  await context.addInitScript(
    ({ storageItems, permission }) => {
      Object.assign(localStorage, storageItems);
      Object.defineProperty(Notification, 'permission', { value: permission });
    },
    {
      storageItems: scene.isSignedOut ? {} : createStorageItems(user, scene),
      permission: scene.permission ?? 'granted',
    },
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  for (const [apiPath, handleRoute] of Object.entries(scene.apiRoutes ?? {})) {
    await page.route(`**/api${apiPath}*`, handleRoute);
  }
  await page.goto(`http://127.0.0.1:${server.address().port}${scene.route}`);
  await page.getByRole('heading').first().waitFor();

  const t = createTranslate(language);
  const pressControl = (role, key) =>
    page
      .getByRole(role, { name: t(key) })
      .last()
      .click();
  await scene.act?.({ page, t, pressControl });

  async function closeScene() {
    await context.close();
    server.closeAllConnections();
    server.close();
  }
  return { page, closeScene };
}
