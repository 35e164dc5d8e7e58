import { listImportStates } from '../db/imports.db.js';
import { RETENTION_DAYS } from '../importer/store/retention.js';
import { runWithDatabase } from './run-with-database.js';

const COUNT_LABELS = {
  dayCount: 'Days',
  entryCount: 'entries',
  changeCount: 'changes',
  messageCount: 'push messages',
};

const getSourceSettingName = (name) => `${name.toUpperCase()}_SOURCE`;

async function importNow(name, sourceArguments) {
  const { runImport } = await import('../services/import.service.js');
  const { counts, warnings } = await runWithDatabase((database, settings) => {
    const sources = sourceArguments.length > 0 ? sourceArguments : settings.sources[name];
    if (sources.length === 0) {
      throw new Error(`Name a source, or set ${getSourceSettingName(name)}.`);
    }
    return runImport(database, name, { sources });
  });

  const summary = Object.entries(COUNT_LABELS)
    .filter(([key]) => key in counts)
    .map(([key, label]) => `${label}: ${counts[key]}`);
  console.log(`Imported the ${name}. ${summary.join(', ')}.`);
  if (counts.expiredDayCount > 0) {
    console.log(`Days skipped as over ${RETENTION_DAYS} days old: ${counts.expiredDayCount}.`);
  }
  for (const warning of warnings) console.log(`Warning: ${warning}`);
}

function formatImportState({ name, isFailing, succeededAt, failedAt, errorMessage, warnings }) {
  const status = isFailing ? 'failing' : succeededAt ? 'ok' : 'never run';
  return [
    `${name}: ${status}`,
    `  Last success: ${succeededAt?.toISOString() ?? 'none'}`,
    `  Last error: ${failedAt ? `${failedAt.toISOString()} ${errorMessage}` : 'none'}`,
    ...warnings.map((warning) => `  Warning: ${warning}`),
  ].join('\n');
}

async function showStatus() {
  const states = await runWithDatabase(listImportStates);
  console.log(states.map(formatImportState).join('\n'));
}

export function registerImportCommands(program) {
  for (const name of ['plan', 'menu']) {
    program
      .command(`import-${name}`)
      .description(`Import the ${name} now, as the schedule does.`)
      .argument('[source...]', `URLs or file paths (default: ${getSourceSettingName(name)})`)
      .action((sources) => importNow(name, sources));
  }

  program
    .command('show-status')
    .description('Show the last success, the last error and the warnings of each import.')
    .action(showStatus);
}
