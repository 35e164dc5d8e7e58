import { createLookup, toLookupKey } from './text.js';

// The header names of every format. Case, spaces, digits and punctuation do not matter.
const DATE_HEADERS = { date: 'Datum|Date', day: 'Tag|Wochentag|Day|Weekday' };

const PLAN_FIELDS = createLookup({
  ...DATE_HEADERS,
  period:
    'Stunde|Stunden|Std|Stu|St|Pos|Position|UE|Block|Lernzeit|Klasse Stunde|Unterrichtsstunde|' +
    'Stunde von|Period|Periods|Lesson|Hour|Period from',
  lastPeriod: 'bis|Stunde bis|Period to',
  classes:
    'Klasse|Klassen|Kl|Kla|Klasse Jgst|Klassen Jgst|Klasse Kurs|betr. Klassen|Jahrgang|Class|Classes',
  course: 'Kurs|Course',
  studyGroup: 'Lerngruppe',
  subject: 'Fach|Fa|Fach Kurs|Kurs Fach|Unterrichtsfach|Subject',
  newSubject: 'Vertretung Fach Kurs',
  originalSubject: 'Ausfallfach|ursprünglich geplantes Fach|von für',
  teacher: 'Lehrer|Lehrerin|Lehrerin Lehrer|Lehrkraft|Le|Leh|betroffene Lehrkraft|Teacher',
  newTeacher:
    'Vertreter|Vertreterin|Vertretername|Vertretung|Vertr|Es vertritt|vertreten durch|Sub-T|' +
    'VLehrer Bezeichnung|VLehrer Kürzel|VLehrer Name|Vertretung bzw. LeiterIn der Veranst|' +
    'Substitute|Cover',
  originalTeacher:
    'für|statt|Es fehlt|abwes. Lehrer|abwesend|bei|nicht bei|eingesetzt in Stunde|entf. Lehrer|' +
    'fehlend|zu vertreten|Absent',
  room: 'Raum|Räume|Ra|R/Plan|Zimmer|Room',
  kind: 'Art|Vertretungsart|Besonderheit|Regelungen|Vertr./Entfall|Veränderung|Merkmal|Kind|Type',
  cancelled: 'Entfall|Entf|frei/EA|fällt aus|Cancelled|Canceled',
  movedFrom: 'Vertr. von|verlegt von|verl. von|verschoben von|von|Moved from',
  movedTo: 'Le. nach|verlegt nach|Verlegung|verschoben nach|Moved to',
  note:
    'Text|Vertretungs-Text|Vertr-Text|VText|Unt.-Text|Unt.-Zeilentext|Anmerkung|Anmerkungen|Bem|' +
    'Bemerkung|Bemerkungen|Bemerkungen Leh|Bemerk. Schüler|Hinweis|Hinweise|Hinweis Text|' +
    'zusätzl. Hinweis|Info|Information|Informationen|Ergänzende Informationen|Kommentar|' +
    'Mitteilung|Note|Notes|Comment|Comments|Remark|Remarks',
  ignored:
    'Vtr-Nr|Nr|Grund|Absenzgrund|Anlass|Kopplung|Mitbetreuung|N.Druck|N.Druck. (N)|Neu|Statistik|' +
    'Paraphe|Schülergruppe|Benachrichtigen|Kursinfo|Notiz|Zeit|Zähler|betroffen|verlegt|Offset|' +
    'LastMod|Reason',
});

function createAffixPattern(prefixes, suffixes) {
  const toKeys = (words) => words.split('|').map(toLookupKey).join('|');
  return new RegExp(`^(${toKeys(prefixes)})|(${toKeys(suffixes)})$`);
}

// Words that turn a header such as "Fach" into the value before or after the change.
const ORIGINAL_AFFIX = createAffixPattern(
  'statt|original|planmäßiges|planmäßiger|geplantes|altes|alter|abwesender|fehlender|old|absent',
  'alt|nach Plan|n. Plan|original',
);
const NEW_AFFIX = createAffixPattern('Vertretungs|neues|neuer|substitute|new|V', 'neu');
const CHANGED_FIELDS = {
  classes: { original: 'originalClasses', new: 'classes' },
  subject: { original: 'originalSubject', new: 'newSubject' },
  teacher: { original: 'originalTeacher', new: 'newTeacher' },
  room: { original: 'originalRoom', new: 'newRoom' },
};

const MENU_FIELDS = createLookup({
  ...DATE_HEADERS,
  dish: 'Gericht|Gerichte|Speise|Speisen|Name|Bezeichnung|Dish|Meal',
  category: 'Kategorie|Warengruppe|Art|Typ|Linie|Menülinie|Gang|Category|Type|Course',
  price: 'Preis|Preis EUR|Preis in EUR|Preis in|Preis Euro|Price|Price EUR',
  studentPrice: 'stud|Schüler|Schülerpreis|Preis Schüler|Student price|Pupil price',
  allergens:
    'Allergene|Allergen|Zusatzstoffe|Allergene Zusatzstoffe|Allergene und Zusatzstoffe|' +
    'Kennzeichnung|Allergens|Additives',
  diet: 'kennz|Kostform|Ernährung|Diet',
  course:
    'Menü|Menu|Essen|Mittagessen|Hauptgericht|Hauptspeise|Hauptgang|Tagesgericht|Vollkost|' +
    'Vegetarisch|Menü vegetarisch|Vegan|Veggie|Suppe|Vorspeise|Beilage|Salat|Dessert|Nachtisch|' +
    'Nachspeise|Main|Main course|Vegetarian|Soup|Side|Salad',
  ignored: 'bed|gast|KW|Woche|Nr',
});

const ACCOUNT_FIELDS = createLookup({
  username:
    'Benutzername|Benutzer|Nutzername|Anmeldename|Kennung|Benutzerkennung|Login|Loginname|' +
    'Account|Username|User',
  password:
    'Passwort|Kennwort|Initialpasswort|Startpasswort|Erstpasswort|Password|Initial password',
});

/** Returns the plan field that `header` names, or null. */
export function findPlanField(header) {
  const key = toLookupKey(header);
  const findChangedFields = (affix) => CHANGED_FIELDS[PLAN_FIELDS.get(key.replace(affix, ''))];
  const field = PLAN_FIELDS.get(key);
  if (field) return (/^\(.*\)$/.test(header) && CHANGED_FIELDS[field]?.original) || field;
  return findChangedFields(ORIGINAL_AFFIX)?.original ?? findChangedFields(NEW_AFFIX)?.new ?? null;
}

/** Whether `fields` are those of a plan's header row. */
export function isPlanHeader(fields) {
  return fields.includes('period') && fields.filter(Boolean).length >= 3;
}

export function findMenuField(header) {
  const isLetteredCourse = /^(men(ü|ue|u)|essen) [a-d]$/i.test(header);
  if (isLetteredCourse) return 'course';
  // An allergen column under an unforeseen name must not be dropped.
  if (/allerg/i.test(header)) return 'allergens';
  return MENU_FIELDS.get(toLookupKey(header)) ?? null;
}

export function findAccountField(header) {
  return ACCOUNT_FIELDS.get(toLookupKey(header)) ?? null;
}

/**
 * Decides what each plan column means beside the others. Afterwards `subject`, `teacher` and `room`
 * are always the values after the change.
 */
export function resolvePlanFields(headerFields) {
  const fields = [...headerFields];
  const renameFirst = (from, to) => {
    if (fields.includes(from)) fields[fields.indexOf(from)] = fields.includes(to) ? 'ignored' : to;
  };
  for (const field of ['subject', 'teacher', 'room']) {
    const changedFields = CHANGED_FIELDS[field];
    const isRepeated = fields.indexOf(field) !== fields.lastIndexOf(field);
    if (isRepeated || fields.includes(changedFields.new))
      renameFirst(field, changedFields.original);
    renameFirst(changedFields.new, field);
  }
  renameFirst('studyGroup', 'classes');
  if (!fields.includes('originalClasses')) renameFirst('course', 'classes');
  renameFirst('course', 'subject');
  return fields;
}
