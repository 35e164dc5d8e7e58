const { format, parseISO } = require('date-fns');
const { findSessionUser, getToken } = require('./account.routes');

const HEARTBEAT_INTERVAL_MS = 25_000;

function getUserTopics({ role, classIds, teacherCode }) {
  const topics = classIds.map((classId) => `class:${classId}`);
  return role === 'teacher' && teacherCode ? [...topics, `teacher:${teacherCode}`] : topics;
}

/** Returns one PushMessage for each class and teacher of a new or removed substitution. */
function createPushMessages({ date, classIds, originalTeacher, substituteTeacher, removed }) {
  const teacherCodes = new Set([originalTeacher, substituteTeacher].filter(Boolean));
  const weekday = format(parseISO(date), 'EEE');
  const createMessage = (type, name) => ({
    topic: `${type}:${name}`,
    text: `1 ${removed ? 'withdrawn' : 'new'} substitution for ${name} (${weekday})`,
    newCount: removed ? 0 : 1,
    withdrawnCount: removed ? 1 : 0,
    dates: [date],
  });
  return [
    ...classIds.map((classId) => createMessage('class', classId)),
    ...[...teacherCodes].map((teacherCode) => createMessage('teacher', teacherCode)),
  ];
}

function createPushStreams(state) {
  const streams = new Set();

  function openStream(request, response) {
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-cache, no-transform',
    });
    response.write(': connected\n\n');
    const heartbeat = setInterval(() => response.write(': heartbeat\n\n'), HEARTBEAT_INTERVAL_MS);
    const stream = { request, response, heartbeat };
    streams.add(stream);
    response.on('close', () => endStream(stream));
  }

  function endStream(stream) {
    streams.delete(stream);
    clearInterval(stream.heartbeat);
    stream.response.end();
  }

  /** Sends a PushMessage to the streams whose user has `message.topic`. */
  function sendPushMessage(message) {
    for (const { request, response } of streams) {
      const user = findSessionUser(state, request);
      if (user && getUserTopics(user).includes(message.topic)) {
        response.write(`data: ${JSON.stringify(message)}\n\n`);
      }
    }
  }

  function endSessionStreams(token) {
    [...streams].filter(({ request }) => getToken(request) === token).forEach(endStream);
  }

  return {
    openStream,
    sendPushMessage,
    endSessionStreams,
    endStreams: () => streams.forEach(endStream),
  };
}

module.exports = { createPushMessages, createPushStreams };
