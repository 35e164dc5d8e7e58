import * as fc from 'fast-check';
import { getQuietHoursEnd, isInQuietHours } from '../../src/domain/quiet-hours';
import {
  addCalendarDays,
  addSchoolDays,
  countSchoolDays,
  findHoliday,
  getUpcomingSchoolDay,
  getWeekDates,
  getWeekParity,
  isSchoolDate,
  isWeekend,
  toSchoolDate,
} from '../../src/domain/school-date';
import { createLocalTime, MONDAY, setTimeZone, TUESDAY } from '../support/clock';

const createReference = (referenceMonday, referenceParity = 'A') => ({
  referenceMonday,
  referenceParity,
});

test.each([
  ['2026-12-14', 'B', 'A'],
  ['2026-12-28', 'B', 'A'],
  ['2027-01-04', 'A', 'B'],
])('scenario 17: from 2026-12-21, %s is %s, or %s when inverted', (date, parity, inverse) => {
  expect(getWeekParity(date, createReference('2026-12-21', 'A'))).toBe(parity);
  expect(getWeekParity(date, createReference('2026-12-21', 'B'))).toBe(inverse);
});

test('scenario 18: two weeks after the reference, across the clock change, is A', () => {
  setTimeZone('Europe/Berlin');
  const getOffset = (date) => createLocalTime(date, '00:00').getTimezoneOffset();
  expect([getOffset('2027-03-22'), getOffset('2027-04-05')]).toEqual([-60, -120]);

  expect(getWeekParity('2027-04-05', createReference('2027-03-22'))).toBe('A');
});

// Santiago changes its clocks at midnight, so one of its days has no 00:00.
describe.each(['Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  const anyDate = fc
    .integer({ min: -800, max: 800 })
    .map((count) => addCalendarDays(MONDAY, count));
  beforeEach(() => setTimeZone(timeZone));

  test('the first and last minute of a day have its date', () => {
    expect(toSchoolDate(createLocalTime(TUESDAY, '00:00'))).toBe(TUESDAY);
    expect(toSchoolDate(createLocalTime(TUESDAY, '23:59'))).toBe(TUESDAY);
  });

  test('the parity is the same all week and differs a week later', () => {
    const getParity = (date) => getWeekParity(date, createReference(MONDAY));
    fc.assert(
      fc.property(anyDate, (date) => {
        expect(new Set([date, ...getWeekDates(date)].map(getParity)).size).toBe(1);
        expect(getParity(addCalendarDays(date, 7))).not.toBe(getParity(date));
      }),
    );
  });

  test('adding school days never gives a weekend, and counting them is its inverse', () => {
    const anySchoolDay = anyDate.map(getUpcomingSchoolDay);
    fc.assert(
      fc.property(anySchoolDay, fc.integer({ min: -30, max: 30 }), (date, dayCount) => {
        const laterDate = addSchoolDays(date, dayCount);
        expect(isWeekend(laterDate)).toBe(false);
        expect(countSchoolDays(date, laterDate)).toBe(dayCount);
      }),
    );
  });
});

test.each(['2027-02-30', '2027-1-12', '2027-01-12T00:00', '', undefined])(
  '%p is not a school date',
  (value) => expect(isSchoolDate(value)).toBe(false),
);

test('a holiday includes its first and last day', () => {
  const holidays = [{ name: 'Winter break', startDate: '2027-02-08', endDate: '2027-02-12' }];
  const dates = ['2027-02-07', '2027-02-08', '2027-02-12', '2027-02-13'];

  expect(dates.filter((date) => findHoliday(date, holidays))).toEqual(['2027-02-08', '2027-02-12']);
});

test('quiet hours last from 22:00 to 05:59', () => {
  const clockTimes = ['21:59', '22:00', '00:00', '05:59', '06:00'];
  const isQuiet = (clockTime) => isInQuietHours(createLocalTime(MONDAY, clockTime));

  expect(clockTimes.filter(isQuiet)).toEqual(['22:00', '00:00', '05:59']);
});

test('quiet hours end at 06:00 local time in the night of a clock change', () => {
  setTimeZone('Europe/Berlin');

  const end = getQuietHoursEnd(createLocalTime('2027-03-27', '23:00'));

  expect(end.toISOString()).toBe('2027-03-28T04:00:00.000Z');
});
