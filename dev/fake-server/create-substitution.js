const { createHash, randomUUID } = require('node:crypto');

const HASHED_FIELDS = [
  'date',
  'periodFrom',
  'periodTo',
  'subject',
  'originalTeacher',
  'substituteTeacher',
  'room',
  'kind',
  'note',
];

/** Completes `fields` to the API's Substitution. */
function createSubstitution(fields, now) {
  const substitution = {
    id: randomUUID(),
    isBreakSupervision: false,
    originalSubject: fields.subject || null,
    originalTeacher: null,
    substituteTeacher: null,
    room: null,
    originalRoom: null,
    note: null,
    updatedAt: now.toISOString(),
    removed: false,
    ...fields,
  };
  return { hash: computeHash(HASHED_FIELDS.map((name) => substitution[name])), ...substitution };
}

function computeHash(value) {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}

module.exports = { computeHash, createSubstitution };
