import { InvalidArgumentError } from 'commander';

const SOURCE_DESCRIPTION = 'URLs or file paths';

function parseToday(value) {
  if (new Date(value).toJSON()?.slice(0, 10) === value) return value;
  throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
}

function parseClassIds(value) {
  return value
    .split(',')
    .map((classId) => classId.trim())
    .filter(Boolean);
}

async function getLocalDate() {
  const { lightFormat } = await import('date-fns/lightFormat');
  return lightFormat(new Date(), 'yyyy-MM-dd');
}

async function previewPlan(sources, { json, today, classes, follow }) {
  const { readPlan } = await import('../importer/read-plan.js');
  const { formatPlan } = await import('../importer/format-preview.js');
  const plan = await readPlan(sources, {
    today: today ?? (await getLocalDate()),
    classIds: classes,
    followLinks: follow,
  });
  console.log(json ? JSON.stringify(plan, null, 2) : formatPlan(plan));
}

async function previewMenu(sources, { json, today }) {
  const { readMenu } = await import('../importer/read-menu.js');
  const { formatMenu } = await import('../importer/format-preview.js');
  const menu = await readMenu(sources, { today: today ?? (await getLocalDate()) });
  console.log(json ? JSON.stringify(menu, null, 2) : formatMenu(menu));
}

function addPreviewCommand(program, name, description) {
  return program
    .command(name)
    .description(description)
    .argument('<source...>', SOURCE_DESCRIPTION)
    .option('--json', 'print JSON instead of tables')
    .option('--today <date>', 'YYYY-MM-DD for placeholders and dates without a year', parseToday);
}

/** Adds the commands that read a source without a database. They load the importer on demand. */
export function registerPreviewCommands(program) {
  addPreviewCommand(program, 'preview-plan', 'Show what a plan import would read; stores nothing.')
    .option('--classes <a,b>', "the school's classes, separated by commas", parseClassIds)
    .option('--no-follow', 'read only the named pages, not the pages that they link to')
    .action(previewPlan);
  addPreviewCommand(
    program,
    'preview-menu',
    'Show what a menu import would read; stores nothing.',
  ).action(previewMenu);
}
