// The parts of the API's responses that the app relies on. They reject what a captive portal
// answers with status 200, and a damaged cache.
import { z } from 'zod/v3';

const schoolDate = z.string().regex(/^\d{4}-\d\d-\d\d$/);
const nullableText = z.string().nullable();
const textList = z.array(z.string());

export const profileSchema = z.object({
  role: z.enum(['student', 'teacher']),
  classIds: textList,
  teacherCode: nullableText,
  notifyEnabled: z.boolean(),
  quietHours: z.boolean(),
});

export const userSchema = profileSchema.extend({
  id: z.string(),
  username: z.string(),
  pushToken: nullableText,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const classesSchema = z.array(z.object({ id: z.string(), label: z.string() }));

export const weekParitySchema = z.object({
  referenceMonday: schoolDate,
  referenceParity: z.enum(['A', 'B']),
});

export const schoolSchema = z.object({
  name: z.string(),
  periods: z.array(z.object({ period: z.number(), startTime: z.string(), endTime: z.string() })),
  holidays: z.array(z.object({ name: z.string(), startDate: schoolDate, endDate: schoolDate })),
  subjects: z.array(
    z.object({ id: z.string(), name: z.string(), short: z.string(), aliases: textList }),
  ),
  allergens: z.record(z.string()),
  legalNoticeUrl: nullableText,
  privacyPolicyUrl: nullableText,
});

export const substitutionSchema = z.object({
  id: z.string(),
  date: schoolDate,
  periodFrom: z.number(),
  periodTo: z.number(),
  isBreakSupervision: z.boolean(),
  classIds: textList,
  subject: z.string(),
  originalSubject: nullableText,
  originalTeacher: nullableText,
  substituteTeacher: nullableText,
  room: nullableText,
  originalRoom: nullableText,
  // An installed app outlives server releases, so an unknown kind must not fail the plan.
  kind: z
    .enum(['substitute', 'cancelled', 'roomChange', 'shifted', 'exam', 'other'])
    .catch('other'),
  note: nullableText,
  hash: z.string(),
  removed: z.boolean(),
});

export const planSchema = z.object({
  substitutions: z.array(substitutionSchema),
  announcements: z.array(z.object({ date: schoolDate, text: z.string() })),
  publishedDates: z.array(schoolDate),
  etag: nullableText,
  importedAt: nullableText,
});

export const menuSchema = z.array(
  z.object({
    date: schoolDate,
    closed: z.boolean(),
    dishes: z.array(
      z.object({
        name: z.string(),
        category: z.enum(['main', 'vegetarian', 'dessert', 'other']).catch('other'),
        priceCents: z.number().nullable(),
        allergens: textList,
      }),
    ),
  }),
);
