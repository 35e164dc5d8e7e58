import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { findOverwrittenLessons, getCellLessons, lessonFormSchema } from '../../domain/timetable';
import { useTimetable } from '../../hooks/use-app';
import { useSubjectCatalog } from '../../hooks/use-school';
import { useTimetableWrite } from '../../hooks/use-timetable-write';
import { useTranslation } from '../../hooks/use-translation';
import { describePeriods } from '../../i18n/entry-text';

function getFormValues(lesson, weekPattern) {
  return {
    subjectId: lesson?.subjectId ?? null,
    customSubject: lesson?.customSubject ?? null,
    teacherCode: lesson?.teacherCode ?? '',
    room: lesson?.room ?? '',
    weekPattern,
    fillsNextPeriod: false,
  };
}

/**
 * The state of the Lesson editor. `slot` is the week pattern under which the edited lesson is stored
 * in the cell. `question` holds the props of a pending Confirmation, which every action that would
 * lose a lesson or typed text raises first.
 */
export function useLessonEditor({ cell, parity, onClose }) {
  const { t } = useTranslation();
  const catalog = useSubjectCatalog();
  const { lessons, saveLessons, deleteLesson } = useTimetable();
  const { runWrite, isWriting, hasFailed } = useTimetableWrite(onClose);
  const [question, setQuestion] = useState(null);

  // The cell as it was opened, so that the sheet does not change while it slides out after a save.
  const [cellLessons] = useState(() => getCellLessons(lessons, cell));
  const findSlotLesson = (pattern) =>
    cellLessons.find(({ weekPattern }) => weekPattern === pattern);
  const [slot, setSlot] = useState(
    (findSlotLesson(parity) ?? cellLessons[0])?.weekPattern ?? 'all',
  );
  const lesson = findSlotLesson(slot);

  const form = useForm({
    resolver: standardSchemaResolver(lessonFormSchema),
    defaultValues: getFormValues(lesson, slot),
  });
  const { isDirty } = form.formState;

  function describeLesson(target) {
    const periods = describePeriods({ periodFrom: target.period, periodTo: target.period }, t);
    return `${catalog.getLessonSubject(target).name} (${periods}, ${t(`weekPatterns.${target.weekPattern}`)})`;
  }

  function askQuestion(name, affectedLessons, onConfirm) {
    setQuestion({
      message: t(`editor.${name}Question`, {
        lessons: affectedLessons.map(describeLesson).join(', '),
      }),
      confirmLabel: t(`editor.${name}Confirm`),
      onConfirm,
      onCancel: () => setQuestion(null),
    });
  }

  function leaveForm(onLeave) {
    if (isDirty) askQuestion('discard', [], onLeave);
    else onLeave();
  }

  const saveForm = form.handleSubmit(({ fillsNextPeriod, ...values }) => {
    const periods = fillsNextPeriod ? [cell.period, cell.period + 1] : [cell.period];
    const drafts = periods.map((period) => ({ ...values, weekday: cell.weekday, period }));
    const writeDrafts = () => runWrite(() => saveLessons(drafts, lesson?.id));
    const overwrittenLessons = findOverwrittenLessons(lessons, drafts, lesson?.id);
    if (overwrittenLessons.length > 0) askQuestion('replace', overwrittenLessons, writeDrafts);
    else writeDrafts();
  });

  function changeSlot(nextSlot) {
    if (nextSlot === slot) return;
    leaveForm(() => {
      setQuestion(null);
      setSlot(nextSlot);
      form.reset(getFormValues(findSlotLesson(nextSlot), nextSlot));
    });
  }

  return {
    form,
    lesson,
    slot,
    question,
    isWriting,
    hasFailed,
    findSlotLesson,
    changeSlot,
    saveForm,
    requestDeletion: () =>
      askQuestion('delete', [lesson], () => runWrite(() => deleteLesson(lesson.id))),
    requestClose: () => (question ? question.onCancel() : leaveForm(onClose)),
  };
}
