/**
 * Moves this process and its children to the time zone in which it is now midday, and returns that
 * zone. School, backend and browser then share the real clock, and the date cannot change during a
 * run. E2E_TIME_ZONE passes the zone on to Playwright's workers, and can be set to choose another.
 */
export function setMiddayTimeZone() {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  process.env.E2E_TIME_ZONE ||= `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  process.env.TZ = process.env.E2E_TIME_ZONE;
  return process.env.TZ;
}
