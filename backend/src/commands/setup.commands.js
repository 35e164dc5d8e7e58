import { applyMigrations } from '../db/migrations.db.js';
import { saveSchool } from '../db/school.db.js';
import { runWithDatabase } from './run-with-database.js';

async function migrateDatabase() {
  const names = await runWithDatabase(applyMigrations, { requireMigrations: false });
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
}

async function configureSchool(filePath) {
  const { readSchoolFile } = await import('../config/school-file.js');
  const school = await readSchoolFile(filePath);
  await runWithDatabase((database) => saveSchool(database, school));
  console.log(
    `Configured ${school.name} (${school.timeZone}). Classes: ${school.classes.length}, ` +
      `periods: ${school.periods.length}, holidays: ${school.holidays.length}, ` +
      `subjects: ${school.subjects.length}, allergens: ${Object.keys(school.allergens).length}.`,
  );
}

export function registerSetupCommands(program) {
  program
    .command('migrate')
    .description('Create or update the tables in the database at DATABASE_URL.')
    .action(migrateDatabase);

  program
    .command('configure-school')
    .description("Store the school's settings, replacing the previous ones.")
    .argument('<school.json>', 'name, time zone, classes, week parity and optional settings')
    .action(configureSchool);
}
