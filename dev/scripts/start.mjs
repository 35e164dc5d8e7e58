import { existsSync } from 'node:fs';
import path from 'node:path';
import { MENU_PATH, PLAN_PATH } from '../sample-school/create-sample-school.mjs';
import {
  API_PORT,
  EXPO_PORT,
  SAMPLE_SCHOOL_PORT,
  getLanOrigin,
  getLocalOrigin,
} from './addresses.mjs';
import { checkPorts } from './check-ports.mjs';
import { BACKEND_DIRECTORY, DEV_DIRECTORY, MOBILE_DIRECTORY } from './directories.mjs';
import { ensureDatabase } from './ensure-database.mjs';
import { ScriptError, runScript } from './run-script.mjs';
import { runWithExpo } from './run-with-expo.mjs';
import { seedDatabase } from './seed-database.mjs';

const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/freistunde_dev';
const schoolOrigin = getLocalOrigin(SAMPLE_SCHOOL_PORT);

const sampleSchool = {
  name: 'school',
  command: 'node sample-school/start.mjs',
  cwd: DEV_DIRECTORY,
  env: { PORT: SAMPLE_SCHOOL_PORT },
};

const backend = {
  name: 'backend',
  command: 'node src/server.js',
  cwd: BACKEND_DIRECTORY,
  env: {
    DATABASE_URL: databaseUrl,
    PORT: API_PORT,
    PLAN_SOURCE: schoolOrigin + PLAN_PATH,
    MENU_SOURCE: schoolOrigin + MENU_PATH,
    IMPORT_INTERVAL_SECONDS: 5,
    // At "info" the log lines of each import scroll Expo's QR code off the screen.
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    CORS_ORIGINS: `${getLocalOrigin(EXPO_PORT)} ${getLanOrigin(EXPO_PORT)}`,
  },
};

await runScript(async () => {
  if (!existsSync(path.join(BACKEND_DIRECTORY, 'node_modules'))) {
    throw new ScriptError("The server's packages are missing: run `npm ci --prefix backend`.");
  }
  await checkPorts([API_PORT, SAMPLE_SCHOOL_PORT, EXPO_PORT]);
  await ensureDatabase(databaseUrl);
  await seedDatabase(databaseUrl);
  await runWithExpo({
    servers: [sampleSchool, backend],
    expoDirectory: MOBILE_DIRECTORY,
    summaryRows: {
      'More logins': 'j.winter (choose K1) and a.meyer (choose teacher MEY), same password',
      'Sample school': schoolOrigin,
    },
  });
});
