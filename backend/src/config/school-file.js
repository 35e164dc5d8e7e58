import { readFile } from 'node:fs/promises';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import JSON5 from 'json5';
import { z } from 'zod';
import { schoolSchema } from './school-schema.js';

function describeIssue({ path, input, message, code }) {
  const key = z.core.toDotPath(path) || 'The content';
  if (input === undefined) return `${key} is missing`;
  if (code === 'unrecognized_keys') return `${key}: ${message}`;
  return `${key} = ${JSON.stringify(input)}: ${message}`;
}

/** Reads and validates school.json. Comments and trailing commas are accepted. */
export async function readSchoolFile(filePath) {
  let content;
  try {
    const bytes = await readFile(filePath);
    content = JSON5.parse(iconv.decode(bytes, chardet.detect(bytes)));
  } catch (error) {
    throw new Error(`${filePath} cannot be read: ${error.message}`, { cause: error });
  }

  const { data, error } = schoolSchema.safeParse(content, { reportInput: true });
  if (error) {
    throw new Error([`${filePath} is invalid:`, ...error.issues.map(describeIssue)].join('\n  '));
  }
  return data;
}
