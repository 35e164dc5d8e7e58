export const MAX_STREAMS_PER_SESSION = 5;
const MAX_BUFFERED_BYTES = 64 * 1024;

/** A Map from keys to Sets of streams, in insertion order. */
function createIndex() {
  const streamsByKey = new Map();
  return {
    get: (key) => [...(streamsByKey.get(key) ?? [])],
    add(key, stream) {
      streamsByKey.set(key, (streamsByKey.get(key) ?? new Set()).add(stream));
    },
    delete(key, stream) {
      const streams = streamsByKey.get(key);
      streams?.delete(stream);
      if (streams?.size === 0) streamsByKey.delete(key);
    },
  };
}

/** Tracks this process's open streams, each `{ output, sessionId, userId, topics }`. */
export function createStreamRegistry() {
  const streams = new Set();
  const topicIndex = createIndex();
  const userIndex = createIndex();
  const sessionIndex = createIndex();

  function setTopics(stream, topics) {
    for (const topic of stream.topics) topicIndex.delete(topic, stream);
    for (const topic of topics) topicIndex.add(topic, stream);
    stream.topics = topics;
  }

  function removeStream(stream) {
    streams.delete(stream);
    userIndex.delete(stream.userId, stream);
    sessionIndex.delete(stream.sessionId, stream);
    setTopics(stream, []);
  }

  function endStream(stream) {
    removeStream(stream);
    // A client that does not read would keep a gracefully ended connection open.
    if (stream.output.writableNeedDrain) stream.output.destroy();
    else stream.output.end();
  }

  function writeChunk(stream, chunk) {
    if (stream.output.writableLength > MAX_BUFFERED_BYTES) endStream(stream);
    else stream.output.write(chunk);
  }

  /** Beyond the limit, ends the session's oldest stream, which is usually a dead connection. */
  function addStream({ output, sessionId, userId, topics }) {
    const sessionStreams = sessionIndex.get(sessionId);
    if (sessionStreams.length >= MAX_STREAMS_PER_SESSION) endStream(sessionStreams[0]);

    const stream = { output, sessionId, userId, topics: [] };
    streams.add(stream);
    userIndex.add(userId, stream);
    sessionIndex.add(sessionId, stream);
    setTopics(stream, topics);
    output.once('close', () => removeStream(stream));
    return stream;
  }

  return {
    addStream,
    endStream,
    endSessionStreams: (sessionId) => sessionIndex.get(sessionId).forEach(endStream),
    endAllStreams: () => streams.forEach(endStream),
    setUserTopics: (userId, topics) =>
      userIndex.get(userId).forEach((stream) => setTopics(stream, topics)),
    writeToTopic: (topic, chunk) =>
      topicIndex.get(topic).forEach((stream) => writeChunk(stream, chunk)),
    writeToAll: (chunk) => streams.forEach((stream) => writeChunk(stream, chunk)),
  };
}
