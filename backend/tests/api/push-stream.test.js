import { expect, onTestFinished, vi } from 'vitest';
import { signInNewUser } from '../support/api-client.js';
import { drainMessages, openStream, publishMessages } from '../support/event-stream.js';
import { test } from '../support/fixtures.js';
import { buildEntry, buildPlan, storePlanAt, TUESDAY } from '../support/plans.js';
import { waitUntil } from '../support/wait-until.js';

const ALL_TOPICS = ['class:8b', 'class:9a', 'class:K1', 'teacher:MEY', 'teacher:KRA'];

test('the stream starts with a comment and forbids buffering', async ({ server, database }) => {
  const stream = await openStream(server, await signInNewUser(server, database));
  await waitUntil(() => stream.comments.length === 1);
  expect(stream.response.headers).toMatchObject({
    'content-type': expect.stringContaining('text/event-stream'),
    'cache-control': expect.stringContaining('no-transform'),
    'x-accel-buffering': 'no',
  });
});

test('a comment follows every 25 seconds', async ({ startServer, database }) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const server = await startServer();
  const client = await signInNewUser(server, database, { classIds: ['8b'] });
  const stream = await openStream(server, client);
  vi.advanceTimersByTime(50_000);
  await drainMessages(database, stream, 'class:8b');
  expect(stream.comments).toHaveLength(3);
});

test("an import's message reaches the class", async ({ server, database }) => {
  const client = await signInNewUser(server, database, { classIds: ['8b'] });
  const stream = await openStream(server, client);
  await storePlanAt(database, buildPlan([buildEntry({ period: 1 }), buildEntry({ period: 2 })]));
  expect(await drainMessages(database, stream, 'class:8b')).toEqual([
    {
      topic: 'class:8b',
      text: '2 new substitutions for 8b (Tue)',
      newCount: 2,
      withdrawnCount: 0,
      dates: [TUESDAY],
    },
  ]);
});

test.for([
  ['a student', { classIds: ['8b'] }, ['class:8b']],
  ['a student with a teacher code', { classIds: ['8b'], teacherCode: 'MEY' }, ['class:8b']],
  ['a user with notifications off', { classIds: ['8b'], notifyEnabled: false }, ['class:8b']],
  [
    'a teacher',
    { role: 'teacher', classIds: ['9a', 'K1'], teacherCode: 'MEY' },
    ['class:9a', 'class:K1', 'teacher:MEY'],
  ],
])('%s gets only their own topics', async ([, user, expectedTopics], { server, database }) => {
  const stream = await openStream(server, await signInNewUser(server, database, user));
  await publishMessages(database, ALL_TOPICS);
  const messages = await drainMessages(database, stream, expectedTopics[0]);
  expect(messages.map(({ topic }) => topic)).toEqual(expectedTopics);
});

test('scenario 6: "MEY, MÜL" notifies MEY and MÜL, but not ME', async ({ server, database }) => {
  const streams = {};
  for (const teacherCode of ['MEY', 'MÜL', 'ME']) {
    const client = await signInNewUser(server, database, { role: 'teacher', teacherCode });
    streams[teacherCode] = await openStream(server, client);
  }
  await storePlanAt(database, buildPlan([buildEntry({ substituteTeacher: 'MEY, MÜL' })]));
  expect(await drainMessages(database, streams.MEY, 'teacher:MEY')).toHaveLength(1);
  expect(await drainMessages(database, streams.MÜL, 'teacher:MÜL')).toHaveLength(1);
  expect(await drainMessages(database, streams.ME, 'teacher:ME')).toEqual([]);
});
