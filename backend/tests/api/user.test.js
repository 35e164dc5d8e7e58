import { expect } from 'vitest';
import { saveSchool } from '../../src/db/school.db.js';
import { signIn, signInNewUser } from '../support/api-client.js';
import { SCHOOL } from '../support/database.js';
import { test } from '../support/fixtures.js';

const TEACHER = { role: 'teacher', classIds: ['8b', 'K1'], teacherCode: 'MÜL' };

test('PUT /me changes only the given fields', async ({ server, database }) => {
  const client = await signInNewUser(server, database, TEACHER);
  const { body } = await client.put('/me').send({ quietHours: true }).expect(200);
  expect(body).toMatchObject({ ...TEACHER, quietHours: true, notifyEnabled: true });
  await client.get('/me').expect(200, body);
});

test('null clears the teacher code', async ({ server, database }) => {
  const client = await signInNewUser(server, database, TEACHER);
  await client.put('/me').send({ teacherCode: null }).expect(200);
  expect((await client.get('/me')).body.teacherCode).toBeNull();
});

test('parallel updates of different fields all apply', async ({ server, database }) => {
  const client = await signInNewUser(server, database);
  const updates = [{ classIds: ['8b'] }, { quietHours: true }, { notifyEnabled: false }];
  await Promise.all(updates.map((update) => client.put('/me').send(update).expect(200)));
  expect((await client.get('/me')).body).toMatchObject(Object.assign({}, ...updates));
});

test('each session has its own push token', async ({ server, database }) => {
  const phone = await signInNewUser(server, database, { pushToken: 'phone' });
  const tablet = await signIn(server, phone.username);
  await tablet.put('/me').send({ pushToken: 'tablet' }).expect(200);
  expect((await phone.get('/me')).body.pushToken).toBe('phone');
  expect((await tablet.get('/me')).body.pushToken).toBe('tablet');
});

test('an unknown class is refused by name', async ({ server, database }) => {
  const client = await signInNewUser(server, database);
  const { body } = await client
    .put('/me')
    .send({ classIds: ['13z'] })
    .expect(400);
  expect(body).toEqual({ code: 'unknown_class', message: expect.stringContaining('13z') });
});

test('a teacher with two classes cannot become a student', async ({ server, database }) => {
  const client = await signInNewUser(server, database, TEACHER);
  const { body } = await client.put('/me').send({ role: 'student' }).expect(400);
  expect(body.code).toBe('too_many_classes');
  expect((await client.get('/me')).body).toMatchObject(TEACHER);
});

test('a class that the school has dropped blocks no other change', async ({ server, database }) => {
  const client = await signInNewUser(server, database, { classIds: ['8b'] });
  await saveSchool(database, { ...SCHOOL, classes: ['9b'] });
  await client.put('/me').send({ quietHours: true }).expect(200);
});
