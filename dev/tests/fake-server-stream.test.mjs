import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { startFakeServer } from './helpers.mjs';

/** Opens the stream of a user with `userFields`. `readMessage` gives null once it has ended. */
async function openStream(context, userFields = { classIds: ['8b'] }) {
  const fakeServer = await startFakeServer(context);
  await fakeServer.updateUser(userFields);
  const { body } = await fakeServer.sendRequest('/push/stream');
  const reader = body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  async function readMessage() {
    const { done, value } = await reader.read();
    return done ? null : JSON.parse(value.data);
  }
  return { ...fakeServer, readMessage };
}

test('a published change sends a message to its class', async (context) => {
  const { publishChange, readMessage } = await openStream(context);
  publishChange();
  assert.deepEqual(await readMessage(), {
    topic: 'class:8b',
    text: '1 new substitution for 8b (Wed)',
    newCount: 1,
    withdrawnCount: 0,
    dates: ['2027-01-13'],
  });
});

test('a withdrawn change is marked as removed and sends a message', async (context) => {
  const { publishChange, withdrawChange, readMessage, getJson } = await openStream(context);
  const { note } = publishChange();
  await readMessage();
  withdrawChange();
  const { newCount, withdrawnCount } = await readMessage();
  const { substitutions } = await getJson('/substitutions');
  assert.deepEqual([newCount, withdrawnCount], [0, 1]);
  assert.equal(substitutions.find((entry) => entry.note === note).removed, true);
});

test("a stream carries only the user's topics", async (context) => {
  const { publishChange, readMessage } = await openStream(context, {
    role: 'teacher',
    teacherCode: 'MEY',
  });
  publishChange({ originalTeacher: 'KOC' });
  publishChange({ originalTeacher: 'MEY' });
  assert.equal((await readMessage()).topic, 'teacher:MEY');
});

test('a stream follows a class change', async (context) => {
  const { updateUser, publishChange, readMessage } = await openStream(context);
  await updateUser({ classIds: ['9a'] });
  publishChange({ classIds: ['8b', '9a'] });
  assert.equal((await readMessage()).topic, 'class:9a');
});

test('sign-out ends the stream', async (context) => {
  const { sendRequest, readMessage } = await openStream(context);
  await sendRequest('/auth/logout', { method: 'POST' });
  assert.equal(await readMessage(), null);
});

test('endStreams ends the stream', async (context) => {
  const { endStreams, readMessage } = await openStream(context);
  endStreams();
  assert.equal(await readMessage(), null);
});
