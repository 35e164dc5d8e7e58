import { ImportError, quoteValue } from '../import-error.js';
import { findAccountField } from '../normalize/columns.js';
import { normalizeUsername } from '../normalize/username.js';
import { formatCell, readSheetTables } from './sheet-table.js';

const MAX_LENGTH = 200;
const LAYOUT = {
  findField: findAccountField,
  isHeader: (fields) => fields.includes('username') && fields.includes('password'),
  requiredColumns: 'the columns Username and Password (Benutzername, Passwort)',
};

function findColumnIndex({ fields, headers }, field) {
  const matchingHeaders = headers.filter((_, index) => fields[index] === field);
  if (matchingHeaders.length === 1) return fields.indexOf(field);
  throw new ImportError(
    `the columns ${matchingHeaders.map(quoteValue).join(' and ')} could each hold the ${field}; ` +
      'rename all but one',
  );
}

// The messages never hold `value`, which may be a password.
function describeInvalidValue(field, value) {
  if (value === '') return `the ${field} is empty`;
  if (value.length > MAX_LENGTH) return `the ${field} is longer than ${MAX_LENGTH} characters`;
  if (/[\p{Cc}\p{Cs}\ufffd]/u.test(value)) {
    return `the ${field} holds a line break, a control character or a wrongly encoded character`;
  }
  return null;
}

function describeConvertedPassword(value) {
  // A workbook stores 007 as 7 and 1.2 as a date, and what was typed cannot be recovered.
  if (typeof value !== 'string') {
    return 'the password is stored as a number or a date; format the column as text and enter it again';
  }
  return /^\d[.,]\d+E\+\d+$/.test(value)
    ? 'a spreadsheet has rounded the password to scientific notation; format the column as text'
    : null;
}

function readRows(table) {
  const usernameIndex = findColumnIndex(table, 'username');
  const passwordIndex = findColumnIndex(table, 'password');
  return table.rows.map(({ location, values, problem }) => {
    const username = normalizeUsername(formatCell(values[usernameIndex]));
    const passwordValue = values[passwordIndex] ?? '';
    const password = String(passwordValue).trim();
    return {
      location,
      account: { username, password },
      problem:
        problem ??
        describeInvalidValue('username', username) ??
        describeConvertedPassword(passwordValue) ??
        describeInvalidValue('password', password),
    };
  });
}

/** Reads accounts from a CSV file or a workbook. Throws one ImportError that lists every bad row. */
export function parseAccountSheet(content) {
  const rows = readSheetTables(content, LAYOUT).flatMap(readRows);
  if (rows.length === 0) throw new ImportError('the file holds no accounts');

  const locationsByUsername = new Map();
  const problems = [];
  for (const { location, account, problem } of rows) {
    const firstLocation = locationsByUsername.get(account.username);
    if (!firstLocation) locationsByUsername.set(account.username, location);
    if (problem) {
      problems.push(`${location}: ${problem}`);
    } else if (firstLocation) {
      problems.push(
        `${location}: the username ${quoteValue(account.username)} repeats ${firstLocation}`,
      );
    }
  }
  if (problems.length > 0) {
    throw new ImportError(
      [`${problems.length} of ${rows.length} rows are invalid`, ...problems].join('\n  '),
    );
  }
  return rows.map((row) => row.account);
}
