import { ApiError } from '../api-error.js';
import { CHANNELS, publishEvents } from '../db/events.db.js';
import { updatePushToken } from '../db/sessions.db.js';
import { findSessionUser, lockUser, updateUserSettings } from '../db/users.db.js';
import { getUserTopics } from '../importer/notify/topics.js';
import { getSchool } from './school.service.js';
import { createUnauthorizedError } from './session.service.js';

export async function getUser(database, session) {
  const user = await findSessionUser(database, session.id);
  if (!user) throw createUnauthorizedError();
  return user;
}

async function assertKnownClasses(database, classIds) {
  const { classes } = await getSchool(database);
  const unknownClassId = classIds.find((classId) => !classes.includes(classId));
  if (unknownClassId !== undefined) {
    const message = `classIds contains "${unknownClassId}", which is not a class of the school.`;
    throw new ApiError(400, 'unknown_class', message);
  }
}

/** Applies a UserUpdate, and passes the resulting topics to the user's open streams. */
export async function updateUser(database, session, changes) {
  if (changes.classIds) await assertKnownClasses(database, changes.classIds);

  return database.runTransaction(async (transaction) => {
    await lockUser(transaction, session.userId);
    const user = { ...(await getUser(transaction, session)), ...changes };
    if (user.role === 'student' && user.classIds.length > 1) {
      const message = `A student has at most one class, but classIds has ${user.classIds.length}.`;
      throw new ApiError(400, 'too_many_classes', message);
    }
    await updateUserSettings(transaction, user);
    if ('pushToken' in changes) await updatePushToken(transaction, session.id, user.pushToken);
    await publishEvents(transaction, CHANNELS.topicsChanged, [
      { userId: user.id, topics: getUserTopics(user) },
    ]);
    return user;
  });
}
