import { ImportError, quoteValue } from '../import-error.js';
import { assertRowCount } from '../limits.js';
import { findDate } from '../normalize/dates.js';
import { cleanText } from '../normalize/text.js';
import { createCell, createDay, createPage } from './plan-page.js';
import { findChildren, getChildText, parseXml } from './xml.js';

// The field of each child element.
const COMMON_FIELDS = { klasse: 'classes', stunde: 'period', info: 'note' };
const CLASS_LAYOUT = { ...COMMON_FIELDS, fach: 'subject', lehrer: 'teacher', raum: 'room' };
const TEACHER_LAYOUT = {
  ...COMMON_FIELDS,
  fach: 'originalSubject',
  lehrer: 'originalTeacher',
  raum: 'originalRoom',
  vfach: 'subject',
  vlehrer: 'teacher',
  vraum: 'room',
};
const EXAM_LAYOUT = {
  jahrgang: 'classes',
  stunde: 'period',
  kurs: 'subject',
  kursleiter: 'teacher',
  kinfo: 'note',
};

function readCells(element, layout, marksChanges) {
  const cells = {};
  for (const { name, attributes, text } of element.children) {
    if (!Object.hasOwn(layout, name)) continue;
    const isChanged = marksChanges ? Object.values(attributes).includes('ae') : undefined;
    cells[layout[name]] = { ...createCell(cleanText(text)), isChanged };
  }
  return cells;
}

function readEntryCells(entry, marksChanges) {
  if (entry.name === 'klausur') {
    return { ...readCells(entry, EXAM_LAYOUT, false), kind: createCell('Klausur') };
  }
  const isTeacherLayout = findChildren(entry, 'vlehrer').length > 0;
  return readCells(entry, isTeacherLayout ? TEACHER_LAYOUT : CLASS_LAYOUT, marksChanges);
}

function readDay(head, today) {
  const title = getChildText(head, 'titel');
  const date = findDate(title, today);
  if (!date) throw new ImportError(`the title ${quoteValue(title)} holds no date`);
  return createDay(date, title);
}

/** Reads an Indiware export. Each <kopf> starts a day, and the sections after it belong to it. */
export function parseIndiwareXml(xml, today) {
  const page = createPage();
  // Older exports mark no changes, so there a missing attribute says nothing.
  const marksChanges = xml.includes('geaendert');
  for (const section of parseXml(xml).children) {
    if (section.name === 'kopf') page.days.push(readDay(section, today));
    const day = page.days.at(-1);
    if (!day) continue;

    if (section.name === 'haupt' || section.name === 'klausuren') {
      assertRowCount(page.rows.length + section.children.length);
      for (const [index, entry] of section.children.entries()) {
        const location = `${day.date}, <${entry.name}> ${index + 1}`;
        const cells = readEntryCells(entry, marksChanges);
        page.rows.push({ format: 'indiware', location, heading: '', date: day.date, cells });
      }
    } else if (section.name === 'fuss') {
      day.messages.push(section.children.map((line) => getChildText(line, 'fussinfo')).join('\n'));
    } else if (section.name === 'aufsichten' && section.children.length > 0) {
      page.warnings.push('break supervisions (<aufsichten>) name no period and are not imported');
    }
  }
  if (page.days.length === 0) throw new ImportError('the Indiware file has no <kopf> with a date');
  return page;
}
