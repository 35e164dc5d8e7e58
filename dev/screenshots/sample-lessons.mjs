const COURSES = {
  M: ['math', 'MEY', '204'],
  D: ['german', 'SCH', '204'],
  E: ['english', 'KOC', '204'],
  F: ['french', 'DUB', '207'],
  G: ['history', 'HAR', '204'],
  Ph: ['physics', 'RIE', 'P1'],
  Ch: ['chemistry', 'NEU', 'C2'],
  Bio: ['biology', 'LIN', 'B12'],
  Geo: ['geography', 'WOL', '112'],
  Mu: ['music', 'ALT', 'M1'],
  Sp: ['sport', 'FIS', 'Gym'],
  LuT: ['literature-theatre', 'SCH', 'Aula'],
  Elec: ['electronics-club', 'RIE', 'P2'],
};

// One line per weekday, from period 1. "-" is a free period and "Mu/Ch" an A and a B lesson.
const WEEK = [
  'M M F F Sp Sp - LuT LuT',
  'D G M E Bio Bio',
  'D D Ch Ch E Geo - Mu/Ch',
  'Ph Ph E M G F - Elec Elec',
  'E Geo F Mu D',
];

function createCellLessons(cell, weekday, period) {
  const courseNames = cell === '-' ? [] : cell.split('/');
  return courseNames.map((courseName, index) => {
    const [subjectId, teacherCode, room] = COURSES[courseName];
    const weekPattern = courseNames.length === 1 ? 'all' : 'AB'[index];
    return {
      id: `${weekday}-${period}-${weekPattern}`,
      ...{ weekday, period, weekPattern, subjectId, customSubject: null, teacherCode, room },
      updatedAt: '2027-01-11T12:00:00.000Z',
    };
  });
}

export const SAMPLE_LESSONS = WEEK.flatMap((line, dayIndex) =>
  line.split(' ').flatMap((cell, index) => createCellLessons(cell, dayIndex + 1, index + 1)),
);
