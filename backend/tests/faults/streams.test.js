import { expect } from 'vitest';
import { MAX_STREAMS_PER_SESSION } from '../../src/services/stream-registry.js';
import { signIn, signInNewUser } from '../support/api-client.js';
import { drainMessages, openStream, publishMessages } from '../support/event-stream.js';
import { test as baseTest } from '../support/fixtures.js';
import { runCli } from '../support/processes.js';
import { waitUntil } from '../support/wait-until.js';

const test = baseTest.extend({
  server: async ({ startProcess }, use) => use(await startProcess()),
  client: async ({ server, database }, use) =>
    use(await signInNewUser(server, database, { classIds: ['8b'] })),
});

test("signing out ends that session's streams on every process", async ({
  server,
  client,
  database,
  startProcess,
}) => {
  const streams = [
    await openStream(server, client),
    await openStream(await startProcess(), client),
  ];
  const otherStream = await openStream(server, await signIn(server, client.username));
  await client.post('/auth/logout').expect(204);
  await waitUntil(() => streams.every(({ isEnded }) => isEnded));
  await drainMessages(database, otherStream, 'class:8b');
  expect(otherStream.isEnded).toBe(false);
});

test("disable-user ends the user's stream", async ({ server, client, database }) => {
  const stream = await openStream(server, client);
  await runCli(database, ['disable-user', client.username]);
  await waitUntil(() => stream.isEnded);
  await client.get('/push/stream').expect(401);
});

test("a stream beyond the session's limit ends the oldest", async ({
  server,
  client,
  database,
}) => {
  const streams = [];
  for (let index = 0; index <= MAX_STREAMS_PER_SESSION; index++) {
    streams.push(await openStream(server, client));
  }
  const [oldestStream, ...otherStreams] = streams;
  await waitUntil(() => oldestStream.isEnded);
  for (const stream of otherStreams) await drainMessages(database, stream, 'class:8b');
  expect(otherStreams.some(({ isEnded }) => isEnded)).toBe(false);
});

test('a client that does not read is disconnected, not buffered for', async ({
  server,
  client,
  database,
}) => {
  const stalledStream = await openStream(server, client);
  stalledStream.response.pause();
  const otherClient = await signInNewUser(server, database, { classIds: ['9a'] });
  const otherStream = await openStream(server, otherClient);

  // 28 MB is more than the operating system's socket buffers hold.
  const messageCount = 4000;
  await publishMessages(database, Array(messageCount).fill('class:8b'), 'x'.repeat(7000));
  await drainMessages(database, otherStream, 'class:9a');

  stalledStream.response.resume();
  await waitUntil(() => stalledStream.isEnded);
  expect(stalledStream.messages.length).toBeLessThan(messageCount);
});
