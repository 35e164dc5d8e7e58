import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

// The server sends a heartbeat every 25 s, and fetch has no read timeout of its own.
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that a server restart does not reconnect all clients at once. */
function getRetryDelay(failureCount) {
  const delay = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/**
 * Keeps the server's event stream open until the returned function is called.
 * `onMessage` receives each PushMessage. It receives null after a connection, because messages may
 * have been missed, and after a 401, so that the request which follows ends the session.
 */
export function openEventStream({ serverUrl, token, onMessage }) {
  let isClosed = false;
  let failureCount = 0;
  let abortController;
  let timer;

  function restartTimer(callback, delay) {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(callback, delay);
  }

  function restartIdleTimer() {
    restartTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
  }

  async function readStream() {
    restartIdleTimer();
    const response = await fetch(`${serverUrl}/api/push/stream`, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    });
    const isEventStream = response.headers.get('Content-Type')?.startsWith('text/event-stream');
    if (isEventStream || response.status === 401) onMessage(null);
    if (!isEventStream) return;

    failureCount = 0;
    const parser = createParser({ onEvent: ({ data }) => onMessage(JSON.parse(data)) });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  async function connectStream() {
    abortController = new AbortController();
    // A failed and an ended stream have the same remedy: the next connection.
    await readStream().catch(() => {});
    abortController.abort();
    restartTimer(connectStream, getRetryDelay(failureCount));
    failureCount += 1;
  }

  connectStream();
  return function closeStream() {
    isClosed = true;
    clearTimeout(timer);
    abortController.abort();
  };
}
