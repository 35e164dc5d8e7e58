import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ACCOUNTS_PATH, writeSchoolSettings } from '../sample-school/school-settings.mjs';
import { BACKEND_DIRECTORY } from './directories.mjs';
import { ScriptError } from './run-script.mjs';

function runBackendCommand(command, databaseUrl) {
  const { status } = spawnSync(command, {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    shell: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status !== 0)
    throw new ScriptError(`\`${command}\` failed in backend/ with the error above.`);
}

/** Migrates the database and stores the sample school's settings and accounts. */
export async function seedDatabase(databaseUrl) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'freistunde-'));
  try {
    const settingsPath = await writeSchoolSettings(temporaryDirectory);
    runBackendCommand('npm run --silent migrate', databaseUrl);
    runBackendCommand(`node src/cli.js configure-school "${settingsPath}"`, databaseUrl);
    runBackendCommand(`node src/cli.js import-users "${ACCOUNTS_PATH}"`, databaseUrl);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
