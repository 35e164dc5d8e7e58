import { z } from 'zod';
import { cleanText } from '../importer/normalize/text.js';
import { getMonday, getSchoolTime } from '../school-time.js';

function isTimeZone(timeZone) {
  try {
    getSchoolTime(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns a refinement that reports every array item whose key has occurred before. */
const rejectDuplicates = (getKey) => (items, context) => {
  const keys = items.map(getKey);
  keys.forEach((key, index) => {
    if (keys.indexOf(key) < index) {
      const input = items[index];
      context.addIssue({ code: 'custom', path: [index], input, message: 'is listed twice' });
    }
  });
};

const textSchema = z.string().overwrite(cleanText).min(1, 'must not be empty');
const dateSchema = z.iso.date({ error: 'must be a date such as "2027-01-11"', abort: true });
const timeSchema = z.iso.time({
  precision: -1,
  error: 'must be a time such as "07:45"',
  abort: true,
});
const linkSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .nullable()
  .default(null);

const periodSchema = z
  .strictObject({ period: z.int().min(0).max(99), startTime: timeSchema, endTime: timeSchema })
  .refine(({ startTime, endTime }) => startTime < endTime, 'must end after it starts');

const holidaySchema = z
  .strictObject({ name: textSchema, startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, 'must not end before it starts');

const subjectSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  short: textSchema,
  aliases: z.array(textSchema).default([]),
});

/** The content of school.json. */
export const schoolSchema = z.strictObject({
  name: textSchema,
  timeZone: textSchema.refine(isTimeZone, 'must be an IANA time zone such as "Europe/Berlin"'),
  classes: z
    .array(textSchema.max(40, 'must have at most 40 characters'))
    .min(1, 'must list at least one class')
    .superRefine(rejectDuplicates((classId) => classId.toLowerCase())),
  weekParity: z.strictObject({
    referenceMonday: dateSchema.refine((date) => getMonday(date) === date, 'must be a Monday'),
    referenceParity: z.enum(['A', 'B'], 'must be "A" or "B"'),
  }),
  periods: z
    .array(periodSchema)
    .superRefine(rejectDuplicates(({ period }) => period))
    .transform((periods) => periods.toSorted((left, right) => left.period - right.period))
    .default([]),
  holidays: z.array(holidaySchema).default([]),
  subjects: z
    .array(subjectSchema)
    .superRefine(rejectDuplicates(({ id }) => id))
    .default([]),
  allergens: z.record(textSchema, textSchema).default({}),
  legalNoticeUrl: linkSchema,
  privacyPolicyUrl: linkSchema,
});
