/** Names are translated under `subjects.<id>`. Aliases are the abbreviations found in plans. */
const BUILT_IN_SUBJECTS = [
  { id: 'math', short: 'M', hue: 'blue', aliases: ['Ma', 'Mat', 'Mathe', 'Mathematik'] },
  { id: 'german', short: 'D', hue: 'violet', aliases: ['De', 'Deu', 'Deutsch'] },
  { id: 'english', short: 'E', hue: 'sky', aliases: ['En', 'Eng', 'Englisch'] },
  { id: 'french', short: 'F', hue: 'amber', aliases: ['Fr', 'Fra', 'Frz', 'Französisch'] },
  { id: 'latin', short: 'L', hue: 'amber', aliases: ['La', 'Lat', 'Latein'] },
  { id: 'spanish', short: 'Spa', hue: 'amber', aliases: ['Sn', 'Span', 'Spanisch'] },
  { id: 'biology', short: 'Bio', hue: 'green', aliases: ['Bi', 'Biologie'] },
  { id: 'chemistry', short: 'Ch', hue: 'teal', aliases: ['Che', 'Chemie'] },
  { id: 'physics', short: 'Ph', hue: 'slate', aliases: ['Phy', 'Physik'] },
  { id: 'science', short: 'NwT', hue: 'sky', aliases: ['Nawi', 'NuT', 'BNT'] },
  { id: 'computing', short: 'Inf', hue: 'blue', aliases: ['If', 'Info', 'Informatik'] },
  { id: 'history', short: 'G', hue: 'pink', aliases: ['Ge', 'Ges', 'Gesch', 'Geschichte'] },
  { id: 'geography', short: 'Geo', hue: 'teal', aliases: ['Ek', 'Erdkunde', 'Geographie'] },
  { id: 'geology', short: 'Geol', hue: 'amber', aliases: ['Geologie'] },
  { id: 'politics', short: 'Pol', hue: 'sky', aliases: ['Gk', 'PoWi', 'Politik'] },
  { id: 'economics', short: 'Wi', hue: 'teal', aliases: ['WBS', 'Wirtschaft'] },
  { id: 'religion', short: 'Rel', hue: 'violet', aliases: ['Re', 'Religion'] },
  { id: 'ethics', short: 'Eth', hue: 'violet', aliases: ['Et', 'Ethik'] },
  { id: 'philosophy', short: 'Phil', hue: 'slate', aliases: ['Pl', 'Philosophie'] },
  { id: 'psychology', short: 'Psy', hue: 'pink', aliases: ['Psychologie'] },
  { id: 'art', short: 'Ku', hue: 'amber', aliases: ['BK', 'Kunst'] },
  { id: 'music', short: 'Mu', hue: 'pink', aliases: ['Mus', 'Musik'] },
  { id: 'sport', short: 'Sp', hue: 'green', aliases: ['Spo', 'Sport'] },
  { id: 'literature-theatre', short: 'LuT', hue: 'violet', aliases: ['LTh'] },
  { id: 'electronics-club', short: 'Elec', hue: 'slate', aliases: ['Elektronik-AG'] },
];

// Red is absent: it is reserved for cancellations and errors.
const SUBJECT_HUES = ['blue', 'violet', 'sky', 'amber', 'green', 'teal', 'pink', 'slate'];
const SHORT_NAME_LENGTH = 4;

// An abbreviation followed by a course level or number: "M1", "bio 2", "E-LK", "D G1".
const COURSE_NAME_PATTERN = /^([a-zäöü]+)(?:[\s_-]+[lg]k?)?[\s_-]*\d*$/;

function getStableHue(name) {
  const codeSum = [...name.toLowerCase()].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return SUBJECT_HUES[codeSum % SUBJECT_HUES.length];
}

function createCustomSubject(name) {
  const short = [...name].slice(0, SHORT_NAME_LENGTH).join('').trim();
  return { id: null, name, short, hue: getStableHue(name) };
}

/**
 * Combines the built-in subjects with the school's, which add to them or override them by id.
 * @param {(subjectId: string) => string} translateName
 */
export function createSubjectCatalog(schoolSubjects, translateName) {
  const subjectsById = new Map(
    BUILT_IN_SUBJECTS.map((subject) => [
      subject.id,
      { ...subject, name: translateName(subject.id) },
    ]),
  );
  const builtInSubjects = [...subjectsById.values()];
  for (const subject of schoolSubjects) {
    const hue = subjectsById.get(subject.id)?.hue ?? getStableHue(subject.id);
    subjectsById.set(subject.id, { ...subject, hue });
  }

  // The school's spellings are inserted last, so they win over the built-in ones.
  const idsBySpelling = new Map(
    [...builtInSubjects, ...schoolSubjects].flatMap(({ id, name, short, aliases }) =>
      [name, short, ...aliases].map((spelling) => [spelling.toLowerCase(), id]),
    ),
  );
  const findBySpelling = (spelling) => subjectsById.get(idsBySpelling.get(spelling));

  return {
    subjects: [...subjectsById.values()],

    /** Resolves a plan's subject text. A course keeps its code in the name: "Math (M1)". */
    getPlanSubject(text) {
      const spelling = text.toLowerCase();
      const subject = findBySpelling(spelling);
      if (subject) return subject;
      const courseSubject = findBySpelling(spelling.match(COURSE_NAME_PATTERN)?.[1]);
      if (courseSubject) return { ...courseSubject, name: `${courseSubject.name} (${text})` };
      return createCustomSubject(text);
    },

    getLessonSubject({ subjectId, customSubject }) {
      return subjectsById.get(subjectId) ?? createCustomSubject(customSubject ?? subjectId);
    },
  };
}
