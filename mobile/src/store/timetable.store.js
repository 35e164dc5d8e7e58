import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { lessonDraftSchema, mergeLessons } from '../domain/timetable';
import { createPersistedStore } from './persisted-store';

const schema = z.object({
  lessons: z.array(lessonDraftSchema.and(z.object({ id: z.string(), updatedAt: z.string() }))),
});

/**
 * The timetable exists only on this device. So the screens see a change only once it is written,
 * every action rejects when the write fails, and an edit never overwrites an unreadable timetable.
 */
export function createTimetableStore({ storage, createId }) {
  const storedTimetable = createPersistedStore(
    { storage, name: 'timetable', schema, throwsOnWriteError: true },
    () => ({ lessons: [] }),
  );

  function createLesson(draft, id = createId()) {
    return { ...draft, id, updatedAt: new Date().toISOString() };
  }

  // Reads and writes run one at a time, so that none acts on a state that another is replacing.
  let lastOperation = Promise.resolve();
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return createStore((set, get) => {
    async function readLessons() {
      await storedTimetable.persist.rehydrate();
      if (!storedTimetable.persist.hasHydrated()) return set({ isUnreadable: true });
      set({ lessons: storedTimetable.getState().lessons, isUnreadable: false });
    }

    async function writeLessons(lessons) {
      await storedTimetable.setState({ lessons });
      set({ lessons, isUnreadable: false });
    }

    // Reading first keeps what another tab of the website has saved meanwhile.
    function editLessons(applyEdit) {
      return enqueueOperation(async () => {
        await readLessons();
        if (get().isUnreadable) throw new Error('The stored timetable cannot be read.');
        await writeLessons(applyEdit(get().lessons));
      });
    }

    return {
      lessons: [],
      isUnreadable: false,

      loadLessons: () => enqueueOperation(readLessons),

      /** The first draft takes over the id of the edited lesson, if there is one. */
      saveLessons([draft, ...otherDrafts], editedLessonId) {
        const newLessons = [
          createLesson(draft, editedLessonId),
          ...otherDrafts.map((otherDraft) => createLesson(otherDraft)),
        ];
        return editLessons((lessons) => mergeLessons(lessons, newLessons, editedLessonId));
      },

      deleteLesson: (lessonId) =>
        editLessons((lessons) => lessons.filter(({ id }) => id !== lessonId)),

      replaceLessons: (drafts) =>
        enqueueOperation(() => writeLessons(drafts.map((draft) => createLesson(draft)))),
    };
  });
}
