import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../api-error.js';
import { CHANNELS, listenForEvents } from '../db/events.db.js';
import { getUserTopics } from '../importer/notify/topics.js';
import { createStreamRegistry } from './stream-registry.js';
import { getUser } from './user.service.js';

const HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT = ': heartbeat\n\n';
const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream; charset=utf-8',
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
  Connection: 'close',
};

/** Forwards the push messages of all processes to this process's Server-Sent Event streams. */
export async function startPushService(database, logger) {
  const registry = createStreamRegistry();
  let isListening = false;

  const listener = await listenForEvents(database, {
    handlerByChannel: {
      [CHANNELS.pushMessage]: (message) =>
        registry.writeToTopic(message.topic, `data: ${JSON.stringify(message)}\n\n`),
      [CHANNELS.topicsChanged]: ({ userId, topics }) => registry.setUserTopics(userId, topics),
      [CHANNELS.sessionEnded]: ({ sessionId }) => registry.endSessionStreams(sessionId),
    },
    onConnect() {
      isListening = true;
      logger.info('Listening for database events');
    },
    onDisconnect(error) {
      // Messages are lost from now on. Clients fetch the plan when they have reconnected.
      isListening = false;
      registry.endAllStreams();
      logger.warn({ err: error }, 'Lost the connection for database events');
    },
  });
  const heartbeatTimer = setInterval(() => registry.writeToAll(HEARTBEAT), HEARTBEAT_INTERVAL_MS);

  const readTopics = async (session) => getUserTopics(await getUser(database, session));

  async function openStream(session, response) {
    const topics = await readTopics(session);
    if (!isListening) {
      throw new ApiError(503, 'stream_unavailable', 'The event stream is unavailable.');
    }
    if (response.destroyed) return;

    // Sent on their own, the headers are retained as one string instead of many fragments.
    response.writeHead(200, STREAM_HEADERS).flushHeaders();
    response.write(HEARTBEAT);
    const stream = registry.addStream({
      output: response,
      sessionId: session.id,
      userId: session.userId,
      topics,
    });
    // The event for a sign-out or class change may have arrived just before addStream.
    const currentTopics = await readTopics(session).catch(() => null);
    if (!isDeepStrictEqual(currentTopics, stream.topics)) registry.endStream(stream);
  }

  async function stopPushService() {
    isListening = false;
    clearInterval(heartbeatTimer);
    registry.endAllStreams();
    await listener.stop();
  }

  return { openStream, stop: stopPushService };
}
