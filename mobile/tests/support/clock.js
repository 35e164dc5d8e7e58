// The week in which every test starts. It is an A week of the fake server.
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';
export const NEXT_MONDAY = '2027-01-18';

export const MINUTE_MS = 60_000;

export function createLocalTime(date, clockTime) {
  return new Date(`${date}T${clockTime}`);
}

/** Moves the clock of app and server without running a timer. */
export function setClock(date, clockTime = '07:00') {
  jest.setSystemTime(createLocalTime(date, clockTime));
}

/** Lasts until the test ends. Call `setClock` afterwards, since that takes a local time. */
export function setTimeZone(timeZone) {
  globalThis.setTimeZone(timeZone);
}
