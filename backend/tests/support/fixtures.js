import { mkdtemp, mkdir, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test as baseTest } from 'vitest';
import { parseSettings } from '../../src/config/settings.js';
import { renewPlanRevision } from '../../src/db/plan.db.js';
import { saveSchool } from '../../src/db/school.db.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/start-server.js';
import { createSchoolDatabase, SCHOOL } from './database.js';
import { startServerProcess } from './processes.js';

async function resetDatabase(database) {
  await database.query(`
    DELETE FROM users; DELETE FROM sign_in_attempts; DELETE FROM plan_days; DELETE FROM menu_days;
    DELETE FROM imports; INSERT INTO imports (name) VALUES ('plan'), ('menu');`);
  await renewPlanRevision(database);
  await saveSchool(database, SCHOOL);
}

async function startLocalServer(environment) {
  const settings = parseSettings({ HOST: '127.0.0.1', PORT: '0', ...environment });
  const { port, stop } = await startServer(settings, createLogger('silent'));
  return { url: `http://127.0.0.1:${port}`, stop };
}

/** A fixture whose value starts servers on `database`. They are stopped after the test. */
function createServerFixture(start) {
  return async ({ database }, use) => {
    const servers = [];
    await use(async (environment) => {
      const server = await start({ DATABASE_URL: database.url, ...environment });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  };
}

export const test = baseTest.extend({
  fileDatabase: [
    async ({}, use) => {
      const database = await createSchoolDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],

  /** A configured school without accounts, plan or menu. */
  database: async ({ fileDatabase }, use) => {
    await resetDatabase(fileDatabase);
    await use(fileDatabase);
  },

  /** Starts a server inside the test process, with additional environment variables. */
  startServer: createServerFixture(startLocalServer),

  /** Starts src/server.js as a child process, with additional environment variables. */
  startProcess: createServerFixture(startServerProcess),

  server: async ({ startServer }, use) => use(await startServer()),

  /** Writes a file into a temporary directory and returns its path. */
  writeTemporaryFile: async ({}, use) => {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'freistunde-'));
    await use(async (relativePath, content) => {
      const filePath = path.join(directory, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return filePath;
    });
    await rm(directory, { recursive: true });
  },
});
