import { API_PORT, EXPO_PORT } from './addresses.mjs';
import { checkPorts } from './check-ports.mjs';
import { DEV_DIRECTORY } from './directories.mjs';
import { runScript } from './run-script.mjs';
import { runWithExpo } from './run-with-expo.mjs';

const fakeServer = {
  name: 'fake-server',
  command: 'node fake-server/start.mjs',
  cwd: DEV_DIRECTORY,
  env: { PORT: API_PORT },
};

await runScript(async () => {
  await checkPorts([API_PORT, EXPO_PORT]);
  await runWithExpo({ servers: [fakeServer], expoDirectory: DEV_DIRECTORY });
});
