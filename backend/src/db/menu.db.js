export async function listMenuDays(database, firstDate) {
  const { rows } = await database.query(
    `SELECT date, closed, dishes, updated_at AS "updatedAt" FROM menu_days
     WHERE date >= $1 ORDER BY date`,
    [firstDate],
  );
  return rows;
}

/** Returns the number of new or changed days. */
export async function upsertMenuDays(database, days) {
  const { rowCount } = await database.query(
    `INSERT INTO menu_days (date, closed, dishes)
     SELECT * FROM json_to_recordset($1) AS day(date date, closed boolean, dishes jsonb)
     ON CONFLICT (date) DO UPDATE
     SET closed = excluded.closed, dishes = excluded.dishes, updated_at = now()
     WHERE (menu_days.closed, menu_days.dishes) <> (excluded.closed, excluded.dishes)`,
    [JSON.stringify(days)],
  );
  return rowCount;
}

export async function deleteMenuDaysBefore(database, date) {
  await database.query('DELETE FROM menu_days WHERE date < $1', [date]);
}
