export const CUSTOM_OPTION_KEY = ':custom';

/**
 * Returns the picker's options for `query`: the best matches first, then the subjects that the
 * timetable already uses, then the rest by name. The last option takes `query` as a custom subject.
 */
export function getSubjectOptions({ catalog, lessons, query, t }) {
  const searchText = query.trim().toLowerCase();
  const customNames = new Set(lessons.map((lesson) => lesson.customSubject).filter(Boolean));
  const subjects = [
    ...catalog.subjects,
    ...[...customNames].map((customSubject) => catalog.getLessonSubject({ customSubject })),
  ];

  function getScore({ id, name, short, aliases = [] }) {
    const isAbbreviation = [short, ...aliases].some((alias) => alias.toLowerCase() === searchText);
    if (!isAbbreviation && !name.toLowerCase().includes(searchText)) return -1;
    const isUsed = id === null || lessons.some(({ subjectId }) => subjectId === id);
    return (
      4 * Number(isAbbreviation) +
      2 * Number(name.toLowerCase().startsWith(searchText)) +
      Number(isUsed)
    );
  }

  const options = subjects
    .map((subject) => ({ ...subject, score: getScore(subject) }))
    .filter(({ score }) => score >= 0)
    .sort((left, right) => right.score - left.score || left.name.localeCompare(right.name))
    .map(({ id, name, hue }) => ({
      key: id ?? `${CUSTOM_OPTION_KEY}:${name}`,
      label: name,
      hue,
      subject: { subjectId: id, customSubject: id === null ? name : null },
    }));
  const customOption = {
    key: CUSTOM_OPTION_KEY,
    label: searchText
      ? t('editor.useCustomSubject', { name: query.trim() })
      : t('editor.otherSubject'),
    subject: { subjectId: null, customSubject: query.trim() },
  };
  return [...options, customOption];
}
