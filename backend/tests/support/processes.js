import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../src');

/** Empty values keep a developer's own settings, and backend/.env, out of the process. */
const BASE_ENVIRONMENT = {
  ...process.env,
  DATABASE_URL: '',
  HOST: '127.0.0.1',
  PORT: '0',
  PLAN_SOURCE: '',
  MENU_SOURCE: '',
  IMPORT_INTERVAL_SECONDS: '1',
  TRUST_PROXY: '',
  CORS_ORIGINS: '',
  WEBSITE_DIRECTORY: '',
  SENTRY_DSN: '',
  LOG_LEVEL: '',
};

/** Runs a script in src/ to its end. Returns `{ exitCode, stdout, stderr }`. */
export function runScript(fileName, commandArguments, { environment, input = '' } = {}) {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [path.join(SOURCE_DIRECTORY, fileName), ...commandArguments],
      { env: { ...BASE_ENVIRONMENT, ...environment }, maxBuffer: Infinity },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}

export function runCli(database, commandArguments, { environment, input } = {}) {
  return runScript('cli.js', commandArguments, {
    environment: { DATABASE_URL: database.url, ...environment },
    input,
  });
}

/** Starts a server script, and resolves when it has logged its port. */
export async function startServerProcess(
  environment,
  scriptPath = path.join(SOURCE_DIRECTORY, 'server.js'),
) {
  const child = spawn(process.execPath, [scriptPath], {
    env: { ...BASE_ENVIRONMENT, ...environment },
  });
  const closePromise = once(child, 'close');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));

  const port = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      output += `${line}\n`;
      const record = JSON.parse(line);
      if (record.port) resolve(record.port);
    });
    closePromise.then(() => reject(new Error(`${scriptPath} exited:\n${output}`)));
  });

  /** Resolves with the exit code, which is null after an unhandled signal. */
  async function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await closePromise;
    return exitCode;
  }
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    getOutput: () => output,
    stop: stopProcess,
  };
}
