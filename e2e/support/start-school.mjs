import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readSchoolFile } from '../../backend/src/config/school-file.js';
import { readAccounts } from '../../backend/src/importer/read-accounts.js';
import { importAccounts } from '../../backend/src/services/account-import.service.js';
import { runImport } from '../../backend/src/services/import.service.js';
import { createSchoolDatabase } from '../../backend/tests/support/database.js';
import { startServerProcess } from '../../backend/tests/support/processes.js';
import {
  MENU_PATH,
  PLAN_PATH,
  createSampleSchool,
} from '../../dev/sample-school/create-sample-school.mjs';
import { ACCOUNTS_PATH, writeSchoolSettings } from '../../dev/sample-school/school-settings.mjs';
import { MOBILE_DIRECTORY } from '../../dev/scripts/directories.mjs';
import { runInTemporaryDirectory } from './temporary-directory.mjs';

export const WEBSITE_DIRECTORY = path.resolve(
  process.env.WEBSITE_DIRECTORY || path.join(MOBILE_DIRECTORY, 'dist'),
);

/**
 * Starts the sample school and a backend process that serves the built website. The backend has a
 * database of its own, in which the school's accounts, plan and menu are already imported.
 *
 * @param options.hasImportSchedule Whether the backend imports the plan every second by itself.
 */
export async function startSchool({
  websiteDirectory = WEBSITE_DIRECTORY,
  hasImportSchedule = false,
} = {}) {
  if (!existsSync(path.join(websiteDirectory, 'sw.js'))) {
    throw new Error(`${websiteDirectory} holds no built website. Run \`npm run build\`.`);
  }
  const settings = await runInTemporaryDirectory(async (directory) =>
    readSchoolFile(await writeSchoolSettings(directory)),
  );
  const database = await createSchoolDatabase(settings);
  const { app, publishChange, withdrawChange } = createSampleSchool();
  const schoolServer = app.listen(0, '127.0.0.1');
  let backend;

  async function stopSchool() {
    await backend?.stop();
    schoolServer.close();
    await database.drop();
  }

  /** Imports the CSV `text` as the "plan" or the "menu". */
  function importCsv(name, text) {
    return runInTemporaryDirectory(async (directory) => {
      const filePath = path.join(directory, `${name}.csv`);
      await writeFile(filePath, text);
      await runImport(database, name, { sources: [filePath] });
    });
  }

  try {
    await once(schoolServer, 'listening');
    const schoolOrigin = `http://127.0.0.1:${schoolServer.address().port}`;
    const importPlan = () => runImport(database, 'plan', { sources: [schoolOrigin + PLAN_PATH] });
    await importAccounts(database, await readAccounts(ACCOUNTS_PATH));
    await importPlan();
    await runImport(database, 'menu', { sources: [schoolOrigin + MENU_PATH] });
    backend = await startServerProcess({
      DATABASE_URL: database.url,
      WEBSITE_DIRECTORY: websiteDirectory,
      PLAN_SOURCE: hasImportSchedule ? schoolOrigin + PLAN_PATH : '',
      IMPORT_INTERVAL_SECONDS: '1',
    });
    const { url } = backend;
    return { url, database, publishChange, withdrawChange, importPlan, importCsv, stopSchool };
  } catch (error) {
    await stopSchool();
    throw error;
  }
}
