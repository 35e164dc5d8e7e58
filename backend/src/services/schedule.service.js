import { deleteMissingAccounts } from '../db/accounts.db.js';
import { claimImportTick } from '../db/imports.db.js';
import { deleteExpiredSessions } from '../db/sessions.db.js';
import { runImport } from './import.service.js';

const CLEANUP_INTERVAL_SECONDS = 3600;
const MISSING_ACCOUNT_RETENTION_DAYS = 180;

/** Runs `job.run` now, and again `job.intervalSeconds` after each run, until `signal` aborts. */
async function repeatJob(job, logger, signal) {
  if (signal.aborted) return;
  await job.run().catch((error) => logger.error({ err: error }, `${job.name} failed`));
  setTimeout(() => repeatJob(job, logger, signal), job.intervalSeconds * 1000).unref();
}

function createImportJob(database, logger, { name, sources, intervalSeconds }) {
  const responseCache = new Map();
  async function runClaimedImport() {
    if (!(await claimImportTick(database, name, intervalSeconds))) return;
    const { counts, warnings } = await runImport(database, name, { sources, responseCache });
    if (counts.changeCount > 0) {
      logger.info({ ...counts, warningCount: warnings.length }, `Imported the ${name}`);
    }
  }
  return { name: `The ${name} import`, intervalSeconds, run: runClaimedImport };
}

function createCleanupJob(database) {
  async function deleteExpiredData() {
    await deleteExpiredSessions(database);
    await deleteMissingAccounts(database, MISSING_ACCOUNT_RETENTION_DAYS);
  }
  return { name: 'The cleanup', intervalSeconds: CLEANUP_INTERVAL_SECONDS, run: deleteExpiredData };
}

/** Starts the cleanup and each import that has a source. */
export function startSchedule(database, logger, settings) {
  const intervalSeconds = settings.importIntervalSeconds;
  const importJobs = Object.entries(settings.sources)
    .filter(([, sources]) => sources.length > 0)
    .map(([name, sources]) =>
      createImportJob(database, logger, { name, sources, intervalSeconds }),
    );

  const controller = new AbortController();
  for (const job of [...importJobs, createCleanupJob(database)]) {
    repeatJob(job, logger, controller.signal);
  }
  return { stop: () => controller.abort() };
}
