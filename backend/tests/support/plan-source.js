import { once } from 'node:events';
import http from 'node:http';
import { onTestFinished } from 'vitest';
import { getSchoolTime, shiftDate } from '../../src/school-time.js';
import { SCHOOL } from './database.js';

/** Stays in the future even if midnight passes during a test. */
export const FUTURE_DATE = shiftDate(getSchoolTime(SCHOOL.timeZone).date, 2);

/** Returns a CSV plan with one 8b entry on FUTURE_DATE per item of `rows`. */
export function formatPlanCsv(rows) {
  const lines = rows.map(
    ({ period = 3, room = '101', note = '' }) =>
      `${FUTURE_DATE};${period};8b;M;${room};Vertretung;${note}\n`,
  );
  return `Datum;Stunde;Klasse;Fach;Raum;Art;Text\n${lines.join('')}`;
}

/** Serves the result's `status` and `body` until the test ends, and records the requests. */
export async function startPlanSource(rows) {
  const source = { status: 200, body: formatPlanCsv(rows), requests: [] };
  const server = http.createServer(async (request, response) => {
    source.requests.push(request);
    const { status, body } = source;
    response.writeHead(status, { 'Content-Type': 'text/csv' }).end(await body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  source.url = `http://127.0.0.1:${server.address().port}/plan.csv`;
  return source;
}
