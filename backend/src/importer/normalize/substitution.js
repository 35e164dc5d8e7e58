import { combineChange, getCellText } from './changes.js';
import { splitIndiwareNote } from './indiware-note.js';
import { classifyLabel, normalizeKind } from './kind.js';
import { normalizeTeachers } from './teachers.js';
import { joinDistinct } from './text.js';

// Some plans write the kind into the substitute's cell. "Frei" alone may be a surname.
const LABEL_IN_TEACHER_CELL = /^(\*.+|entfall|ausfall|entfällt|fällt aus)$/i;

function readClassIds({ cells, heading }, classNormalizer) {
  if (!cells.classes && !cells.originalClasses) return classNormalizer.normalizeHeading(heading);
  const { text = '', struckText = '' } = cells.classes ?? {};
  const candidates = [text.replace(/^[?→]/, ''), struckText, getCellText(cells.originalClasses)];
  return (
    candidates.map((cell) => classNormalizer.normalizeCell(cell)).find((ids) => ids.length) ?? []
  );
}

// A teacher view grouped by substitute may name the substitute only in the group's heading.
function readTeacherCell({ cells, heading }, classIds, classNormalizer) {
  if (cells.teacher || !cells.classes) return cells.teacher;
  const code = /^\p{L}{2,4}(?= |$)/u.exec(heading)?.[0];
  const isClass = !code || classNormalizer.isListed(code) || classIds.includes(code);
  return isClass ? undefined : { text: code, struckText: '' };
}

function readLesson({ cells, format }, teacherCell) {
  const hasLabelAsTeacher = LABEL_IN_TEACHER_CELL.test(teacherCell?.text ?? '');
  const lesson = {
    label: getCellText(cells.kind) || (hasLabelAsTeacher ? teacherCell.text.replace('*', '') : ''),
    subject: combineChange(cells.subject, cells.originalSubject),
    teacher: combineChange(hasLabelAsTeacher ? undefined : teacherCell, cells.originalTeacher),
    room: combineChange(cells.room, cells.originalRoom),
    note: getCellText(cells.note),
    movedFrom: getCellText(cells.movedFrom),
    movedTo: getCellText(cells.movedTo),
    hasCancelledFlag: /^(x|ja|yes|true|wahr|1|entfall)$/i.test(getCellText(cells.cancelled)),
  };

  const mayBeIndiware = ['indiware', 'sheet'].includes(format) && !cells.originalTeacher;
  const originals = mayBeIndiware && splitIndiwareNote(lesson.note, lesson.subject.isRemoved);
  if (!originals) return lesson;
  return {
    ...lesson,
    subject: { ...lesson.subject, previous: originals.originalSubject },
    teacher: { ...lesson.teacher, previous: originals.originalTeacher },
    note: originals.note,
  };
}

// The note takes up what the other fields cannot express: a move's other end, or a label's wording.
function buildNote({ label, note, movedFrom, movedTo, teacher }, labelClass) {
  const showsMissingTeacher = teacher.previous !== '' && teacher.current === '';
  const keepsLabel =
    ['movedAway', 'movedHere', 'unknown'].includes(labelClass) ||
    (labelClass === 'unsupervised' && note === '' && !showsMissingTeacher);
  const parts = [
    keepsLabel && label,
    note,
    /\d/.test(movedFrom) && `verlegt von ${movedFrom}`,
    /\d/.test(movedTo) && `verlegt nach ${movedTo}`,
  ];
  return joinDistinct(parts, '; ') || null;
}

/** Converts a PlanRow to the fields of a Substitution other than its date and periods. */
export function normalizeSubstitution(row, classNormalizer) {
  const classIds = readClassIds(row, classNormalizer);
  const lesson = readLesson(row, readTeacherCell(row, classIds, classNormalizer));
  const labelClass = classifyLabel(lesson.label);
  const kind = normalizeKind(labelClass, lesson);

  // Nobody teaches a cancelled lesson anywhere: what its row still names are the original values.
  const [subject, teacher, room] = [lesson.subject, lesson.teacher, lesson.room].map((change) =>
    kind === 'cancelled' ? { current: '', previous: change.previous || change.current } : change,
  );
  return {
    classIds,
    subject: subject.current || subject.previous,
    originalSubject: subject.previous || null,
    originalTeacher: normalizeTeachers(teacher.previous),
    substituteTeacher: normalizeTeachers(teacher.current),
    room: room.current || null,
    originalRoom: room.previous || null,
    kind,
    note: buildNote(lesson, labelClass),
  };
}
