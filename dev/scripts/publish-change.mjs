import { parseArgs } from 'node:util';
import { format, parseISO } from 'date-fns';
import { CHANGES_PATH } from '../sample-school/change-log.js';
import { API_PORT, SAMPLE_SCHOOL_PORT, getLocalOrigin } from './addresses.mjs';
import { ScriptError, runScript } from './run-script.mjs';

/** Tries the sample school of `npm run dev`, then the fake server of `npm run dev:fake`. */
async function requestChange(method) {
  for (const port of [SAMPLE_SCHOOL_PORT, API_PORT]) {
    const response = await fetch(getLocalOrigin(port) + CHANGES_PATH, { method }).catch(() => null);
    if (response?.status === 409) throw new ScriptError('No published change is left to withdraw.');
    if (response?.ok) return response.json();
  }
  throw new ScriptError('Nothing to publish to: start `npm run dev` or `npm run dev:fake` first.');
}

function describeChange({ classIds, date, periodFrom, subject, kind, note }) {
  const day = format(parseISO(date), 'EEE d MMM');
  return `${classIds.join(', ')}, ${day}, period ${periodFrom}, ${subject}: ${kind} ("${note}")`;
}

await runScript(async () => {
  const { values } = parseArgs({ options: { withdraw: { type: 'boolean' } } });
  const change = await requestChange(values.withdraw ? 'DELETE' : 'POST');
  console.log(`${values.withdraw ? 'Withdrew' : 'Published'} ${describeChange(change)}`);
});
