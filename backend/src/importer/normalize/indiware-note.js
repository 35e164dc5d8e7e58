const SUBJECT = '(?!(?:die|den|das|der|dem|ein|eine|alle|euch|Herrn?|Frau) )(\\S{1,10})';
const TITLED_NAME = '(?:(?:Herrn?|Frau|Hr\\.|Fr\\.|Dr\\.) )+[^\\s,;]+';
const CODE = '\\p{Lu}[\\p{L}\\ufffd]{1,3}|\\p{Lu}{5,8}';
const TEACHER = `(?:${TITLED_NAME}|${CODE})`;
// After ", " only an upper-case code or a titled name continues the list; other words are a note.
const TEACHERS = `(${TEACHER}(?:,${TEACHER}|, (?:${TITLED_NAME}|\\p{Lu}{2,4}))*)`;

const SUBSTITUTION = new RegExp(`^f\\S{1,2}r ${SUBJECT} ${TEACHERS}(?: ?[,;] ?(.*))?$`, 'u');
const VACATED_LESSON = new RegExp(
  `^${SUBJECT} ${TEACHERS} ((?:f\\S{1,2}llt aus|verlegt nach|gehalten am).*)$`,
  'u',
);

/**
 * Indiware's class layout names the original subject and teacher only in the note: "für Ma MEY" or
 * "Ma MEY fällt aus". Returns them with the rest of the note, or null for any other note.
 */
export function splitIndiwareNote(note, isVacated) {
  const match = SUBSTITUTION.exec(note) ?? (isVacated ? VACATED_LESSON.exec(note) : null);
  return match && { originalSubject: match[1], originalTeacher: match[2], note: match[3] ?? '' };
}
