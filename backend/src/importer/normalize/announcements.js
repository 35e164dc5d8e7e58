import { LIMITS } from '../limits.js';

const STAFF = '(?:lehr\\S*|kolleg\\S*|teachers?|staff)';
// Labels of lists of absent teachers, of absence reasons, and of Untis's "Betroffene …" indexes.
const PRIVATE_LABEL = new RegExp(
  `(?:abwesend|abwes\\.|fehlend|erkrankt|krank|absent)\\S* ${STAFF}|` +
    `${STAFF} (?:abwesend|krank|absent)|` +
    '^(?:betroffene \\S+|(?:heute |es )(?:fehlen|fehlt|abwesend)|abwesend(?: sind| ist)?|' +
    'abwesenheit\\S*|absenz\\S*|krank|erkrankt|absent|grund)(?::|$)',
  'i',
);

/** Returns the text of a day's message without lists of absent teachers, or '' when none is left. */
export function normalizeAnnouncement(message) {
  const publicLines = [];
  let isInPrivateList = false;
  for (const line of message.slice(0, LIMITS.messageLength).toWellFormed().split('\n')) {
    if (line === '') {
      isInPrivateList = false;
    } else if (PRIVATE_LABEL.test(line)) {
      // A label without a value, or a list that ends in a comma, continues on the next lines.
      isInPrivateList = !/: ?\S/.test(line) || line.endsWith(',');
    } else if (!isInPrivateList) {
      publicLines.push(line);
    }
  }
  return publicLines.join('\n');
}
