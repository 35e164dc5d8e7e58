import concurrently from 'concurrently';
import { EXPO_PORT, getApiUrl, getLocalOrigin } from './addresses.mjs';
import { ScriptError } from './run-script.mjs';

function printSummary(extraRows) {
  const rows = {
    App: `${getLocalOrigin(EXPO_PORT)}, or scan Expo's QR code`,
    API: `${getApiUrl()}/api`,
    'Test login': 'l.sommer / freistunde',
    ...extraRows,
    'New entry': 'npm run dev:publish (undo: npm run dev:publish -- --withdraw)',
  };
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(15)}${value}`);
  console.log(`\n${lines.join('\n')}\n`);
}

/** Runs the `servers` (commands for concurrently) and Expo until Ctrl-C or until one exits. */
export async function runWithExpo({ servers, expoDirectory, summaryRows }) {
  printSummary(summaryRows);
  const expo = {
    name: 'expo',
    command: `expo start --port ${EXPO_PORT}`,
    cwd: expoDirectory,
    env: { EXPO_PUBLIC_API_URL: getApiUrl() },
    // Expo's QR code and key commands need the terminal itself, not a pipe.
    raw: true,
  };
  const { result } = concurrently([...servers, expo], {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  await result.catch((closeEvents) => {
    const { command, exitCode } = closeEvents.find(({ killed }) => !killed) ?? closeEvents[0];
    throw new ScriptError(`Stopped because "${command.name}" exited with ${exitCode}.`);
  });
}
