export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getHeading = (page, name) =>
  page.getByRole('heading', { level: 1, name, exact: true });

export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const getSheet = (page, name) => page.getByRole('dialog', { name, exact: true });

/** The name of the Substitutions tab also holds the count of new entries. */
export const getTab = (page, name) => page.getByRole('tab', { name });

/** @param {string} cellName Such as "Tuesday, period 3". */
export const getCell = (page, cellName) => page.getByRole('button', { name: `${cellName}:` });

/** Matches the substitutions in the list or in the agenda. */
export const getEntryRows = (page) => page.getByRole('button', { name: /, periods? [\d–]+, / });
