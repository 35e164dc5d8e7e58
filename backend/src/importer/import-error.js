/** A source that cannot be imported. The message is written for the school's administrator. */
export class ImportError extends Error {
  name = 'ImportError';
}

/** Runs `callback` and puts `location` in front of the message of an ImportError that it throws. */
export async function prefixImportErrors(location, callback) {
  try {
    return await callback();
  } catch (error) {
    if (error instanceof ImportError) error.message = `${location}: ${error.message}`;
    throw error;
  }
}

const MAX_QUOTED_LENGTH = 80;

/** Quotes a value from a source for an error message or a warning. */
export function quoteValue(value) {
  const suffix = value.length > MAX_QUOTED_LENGTH ? '…' : '';
  return JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH) + suffix);
}
