const SUBSTITUTION_COLUMNS = `
  id, date, period_from AS "periodFrom", period_to AS "periodTo",
  is_break_supervision AS "isBreakSupervision", class_ids AS "classIds", subject,
  original_subject AS "originalSubject", original_teacher AS "originalTeacher",
  substitute_teacher AS "substituteTeacher", room, original_room AS "originalRoom", kind, note,
  hash, updated_at AS "updatedAt", removed`;

/** Returns the entries of `dates`, removed ones included, in display order. */
export async function listSubstitutions(database, dates) {
  const { rows } = await database.query(
    `SELECT ${SUBSTITUTION_COLUMNS} FROM substitutions WHERE date = ANY($1)
     ORDER BY date, period_from, period_to, class_ids, subject, id`,
    [dates],
  );
  return rows;
}

/** Returns all stored days and entries as of one instant. */
export function readPlanSnapshot(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const { rows: days } = await transaction.query(
      'SELECT date, announcements FROM plan_days ORDER BY date',
    );
    const dates = days.map(({ date }) => date);
    return { days, substitutions: await listSubstitutions(transaction, dates) };
  });
}

/** Stores `{ date, announcements }` days. Returns the number of new or changed days. */
export async function upsertPlanDays(database, days) {
  const { rowCount } = await database.query(
    `INSERT INTO plan_days (date, announcements)
     SELECT * FROM json_to_recordset($1) AS day(date date, announcements jsonb)
     ON CONFLICT (date) DO UPDATE SET announcements = excluded.announcements
     WHERE plan_days.announcements <> excluded.announcements`,
    [JSON.stringify(days)],
  );
  return rowCount;
}

/** Stores entries, replacing those with the same id. */
export async function replaceSubstitutions(transaction, substitutions) {
  await transaction.query('DELETE FROM substitutions WHERE id = ANY($1)', [
    substitutions.map(({ id }) => id),
  ]);
  await transaction.query(
    `INSERT INTO substitutions (id, date, period_from, period_to, is_break_supervision, class_ids,
                                subject, original_subject, original_teacher, substitute_teacher,
                                room, original_room, kind, note, hash, removed, updated_at)
     SELECT *, now() FROM json_to_recordset($1) AS entry(
       id uuid, date date, "periodFrom" integer, "periodTo" integer, "isBreakSupervision" boolean,
       "classIds" text[], subject text, "originalSubject" text, "originalTeacher" text,
       "substituteTeacher" text, room text, "originalRoom" text, kind text, note text, hash text,
       removed boolean)`,
    [JSON.stringify(substitutions)],
  );
}

/** Deletes days with their entries. Returns the number of deleted days. */
export async function deletePlanDaysBefore(database, date) {
  const { rowCount } = await database.query('DELETE FROM plan_days WHERE date < $1', [date]);
  return rowCount;
}

/** Invalidates the cached plan of every server process. */
export async function renewPlanRevision(database) {
  await database.query('UPDATE plan_revision SET revision = gen_random_uuid()');
}
