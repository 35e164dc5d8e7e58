import { DatabaseUnavailableError } from '../db/database.js';
import { lockImport, recordImportFailure, recordImportSuccess } from '../db/imports.db.js';
import { readMenu } from '../importer/read-menu.js';
import { readPlan } from '../importer/read-plan.js';
import { storeMenu } from '../importer/store/store-menu.js';
import { storePlan } from '../importer/store/store-plan.js';
import { getSchoolTime } from '../school-time.js';
import { getSchool } from './school.service.js';

const STEPS_BY_IMPORT_NAME = {
  plan: { read: readPlan, store: storePlan },
  menu: { read: readMenu, store: storeMenu },
};

/**
 * Imports the "plan" or "menu" in one transaction, and records the outcome.
 *
 * @param options.responseCache A Map that is kept between imports, for conditional requests.
 * @returns The counts of the store step, and the warnings of the read step.
 */
export async function runImport(database, name, { sources, responseCache }) {
  const { read, store } = STEPS_BY_IMPORT_NAME[name];
  try {
    return await database.runTransaction(async (transaction) => {
      // Locking before the read keeps a slow import from overwriting a more recent one.
      await lockImport(transaction, name);
      const school = await getSchool(transaction);
      const schoolTime = getSchoolTime(school.timeZone);
      const content = await read(sources, {
        today: schoolTime.date,
        classIds: school.classes,
        responseCache,
      });
      const counts = await store(transaction, content, { school, schoolTime });
      await recordImportSuccess(transaction, name, content.warnings);
      return { counts, warnings: content.warnings };
    });
  } catch (error) {
    if (!(error instanceof DatabaseUnavailableError)) {
      await recordImportFailure(database, name, error.message);
    }
    throw error;
  }
}
