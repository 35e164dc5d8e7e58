import { z } from 'zod/v3';
import { isSameCourse } from '../domain/courses';
import { createPersistedStore } from './persisted-store';

const schema = z.object({
  hiddenCourses: z.array(z.object({ subject: z.string(), teacher: z.string() })),
});

export function createCoursesStore(storage) {
  return createPersistedStore({ storage, name: 'courses', schema }, (set, get) => {
    const getOtherCourses = (course) =>
      get().hiddenCourses.filter((hiddenCourse) => !isSameCourse(hiddenCourse, course));
    return {
      hiddenCourses: [],
      hideCourse: (course) => set({ hiddenCourses: [...getOtherCourses(course), course] }),
      restoreCourse: (course) => set({ hiddenCourses: getOtherCourses(course) }),
    };
  });
}
