import { once } from 'node:events';
import http from 'node:http';
import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';
import { CHANNELS, publishEvents } from '../../src/db/events.db.js';
import { assertPushMessage } from './api-definition.js';
import { waitUntil } from './wait-until.js';

const MARKER_TEXT = 'End of messages';

/** Opens /push/stream until the test ends. The result's arrays and `isEnded` stay up to date. */
export async function openStream(server, { token }) {
  const request = http.get(`${server.url}/api/push/stream`, {
    agent: false,
    headers: { Authorization: `Bearer ${token}` },
  });
  onTestFinished(() => request.destroy());
  const [response] = await once(request, 'response');

  const stream = { response, messages: [], comments: [], isEnded: false };
  const parser = createParser({
    onEvent: ({ data }) => stream.messages.push(JSON.parse(data)),
    onComment: (comment) => stream.comments.push(comment),
  });
  response.setEncoding('utf8').on('data', (chunk) => parser.feed(chunk));
  response.on('close', () => (stream.isEnded = true));
  return stream;
}

/** Sends one message per item of `topics`. They differ, because NOTIFY drops duplicates. */
export function publishMessages(database, topics, text = 'Test message') {
  const messages = topics.map((topic, index) => ({
    topic,
    text,
    newCount: index + 1,
    withdrawnCount: 0,
    dates: [],
  }));
  return publishEvents(database, CHANNELS.pushMessage, messages);
}

/**
 * Returns and clears all messages sent so far. It sends a marker to `topic`, one of the stream's
 * topics, and waits for it: messages arrive in commit order, so none can still be under way.
 */
export async function drainMessages(database, stream, topic) {
  const markerText = `${MARKER_TEXT} ${crypto.randomUUID()}`;
  await publishMessages(database, [topic], markerText);
  await waitUntil(() => stream.messages.some(({ text }) => text === markerText));
  const messages = stream.messages.splice(0).filter(({ text }) => !text.startsWith(MARKER_TEXT));
  messages.forEach(assertPushMessage);
  return messages;
}
