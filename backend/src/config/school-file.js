import { readFile } from 'node:fs/promises';
import JSON5 from 'json5';
import { z } from 'zod';
import { decodeText } from '../importer/parse/file-content.js';
import { schoolSchema } from './school-schema.js';

function describeIssue({ path, input, message, code }) {
  const key = z.core.toDotPath(path) || 'The content';
  if (input === undefined) return `${key} is missing`;
  if (code === 'unrecognized_keys') return `${key}: ${message}`;
  return `${key} = ${JSON5.stringify(input, { quote: '"' })}: ${message}`;
}

/** Reads and validates school.json. Comments and trailing commas are accepted. */
export async function readSchoolFile(filePath) {
  let content;
  try {
    content = JSON5.parse(decodeText(await readFile(filePath)));
  } catch (error) {
    throw new Error(`${filePath} cannot be read: ${error.message}`, { cause: error });
  }

  const { data, error } = schoolSchema.safeParse(content, { reportInput: true });
  if (error) {
    throw new Error([`${filePath} is invalid:`, ...error.issues.map(describeIssue)].join('\n  '));
  }
  return data;
}
