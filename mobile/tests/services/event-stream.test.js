import { fetch } from 'expo/fetch';
import { openEventStream } from '../../src/services/event-stream.service';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const MESSAGE = { topic: 'teacher:MÜL', newCount: 1 };
const EVENT_BYTES = Buffer.from(`data: ${JSON.stringify(MESSAGE)}\n\n`);
const onMessage = jest.fn();
let connection;
let closeStream;

/** Like expo/fetch, this fails the body when the request is aborted. */
async function acceptConnection(_url, { signal }) {
  const body = new ReadableStream({
    start(controller) {
      connection = { controller, signal };
      signal.addEventListener('abort', () => controller.error(signal.reason));
    },
  });
  return { status: 200, headers: new Headers({ 'Content-Type': 'text/event-stream' }), body };
}

async function openStream() {
  closeStream = openEventStream({ serverUrl: 'https://school.example', token: 'abc', onMessage });
  await jest.advanceTimersByTimeAsync(0);
}

async function sendBytes(bytes) {
  connection.controller.enqueue(new Uint8Array(bytes));
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns the milliseconds until the next connection attempt. */
async function measureRetryDelay() {
  const startTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

beforeEach(() => {
  fetch.mockReset().mockImplementation(acceptConnection);
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => closeStream());

test('the token travels in a header, not in the URL', async () => {
  await openStream();

  const [url, { headers }] = fetch.mock.lastCall;
  expect(url).toBe('https://school.example/api/push/stream');
  expect(headers.Authorization).toBe('Bearer abc');
});

test('a message is reported once, wherever the network splits it', async () => {
  await openStream();

  for (const byte of EVENT_BYTES) await sendBytes([byte]);

  expect(onMessage.mock.calls).toEqual([[null], [MESSAGE]]);
});

test.each([
  ['ends', ({ controller }) => controller.close()],
  ['breaks', ({ controller }) => controller.error(new Error('Connection reset.'))],
  ['sends invalid JSON', () => sendBytes(Buffer.from('data: {\n\n'))],
])('a stream that %s reconnects and reports that messages may be missing', async (_, endStream) => {
  await openStream();

  await endStream(connection);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(onMessage.mock.calls).toEqual([[null], [null]]);
});

test('the retry delay doubles up to a minute', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await openStream();

  const delays = [];
  while (delays.length < 7) delays.push(await measureRetryDelay());

  expect(delays).toEqual([2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]);
});

test('jitter shortens the retry delay by up to half', async () => {
  Math.random.mockReturnValue(0);
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await openStream();

  expect(await measureRetryDelay()).toBe(1_000);
});

test('a successful connection resets the retry delay', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await openStream();
  await measureRetryDelay();

  connection.controller.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(await measureRetryDelay()).toBe(2_000);
});

test('heartbeats keep the stream open and are no messages', async () => {
  await openStream();

  for (let count = 0; count < 5; count += 1) {
    await jest.advanceTimersByTimeAsync(25_000);
    await sendBytes(Buffer.from(': heartbeat\n\n'));
  }

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(onMessage.mock.calls).toEqual([[null]]);
});

test('a stream that is silent for a minute is replaced', async () => {
  await openStream();
  const silentConnection = connection;

  await jest.advanceTimersByTimeAsync(62_000);

  expect(silentConnection.signal.aborted).toBe(true);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a 401 is reported, so that the next request ends the session', async () => {
  fetch.mockResolvedValue(Response.json({ code: 'unauthorized' }, { status: 401 }));

  await openStream();

  expect(onMessage.mock.calls).toEqual([[null]]);
});

test("a captive portal's page counts as a failure", async () => {
  fetch.mockResolvedValue(new Response('', { headers: { 'Content-Type': 'text/html' } }));

  await openStream();

  expect([await measureRetryDelay(), await measureRetryDelay()]).toEqual([2_000, 4_000]);
  expect(onMessage).not.toHaveBeenCalled();
});

test('a closed stream is aborted and never reconnects', async () => {
  await openStream();

  closeStream();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(connection.signal.aborted).toBe(true);
  expect(fetch).toHaveBeenCalledTimes(1);
});
