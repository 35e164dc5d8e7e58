const USER_COLUMNS = `
  users.id, username, role, users.class_ids AS "classIds", teacher_code AS "teacherCode",
  notify_enabled AS "notifyEnabled", quiet_hours AS "quietHours", created_at AS "createdAt"`;

/** Returns `{ passwordHash, user }` of an account that may sign in, or undefined. */
export async function findActiveAccount(database, username) {
  const { rows } = await database.query({
    name: 'find-active-account',
    text: `SELECT password_hash AS "passwordHash", ${USER_COLUMNS}
           FROM users WHERE username = $1 AND is_active`,
    values: [username],
  });
  return rows.map(({ passwordHash, ...user }) => ({ passwordHash, user }))[0];
}

/** Returns the user of a session with its pushToken, or undefined if the session has ended. */
export async function findSessionUser(database, sessionId) {
  const { rows } = await database.query({
    name: 'find-session-user',
    text: `SELECT ${USER_COLUMNS}, push_token AS "pushToken"
           FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1`,
    values: [sessionId],
  });
  return rows[0];
}

export async function lockUser(transaction, userId) {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function updateUserSettings(database, user) {
  await database.query(
    `UPDATE users
     SET role = $2, class_ids = $3, teacher_code = $4, notify_enabled = $5, quiet_hours = $6
     WHERE id = $1`,
    [user.id, user.role, user.classIds, user.teacherCode, user.notifyEnabled, user.quietHours],
  );
}
