import { expect } from 'vitest';
import { requestSignIn, signIn } from '../support/api-client.js';
import { test as baseTest } from '../support/fixtures.js';
import { runCli } from '../support/processes.js';

const test = baseTest.extend({
  /** Runs import-users on the given "username,password" rows. */
  importUsers: async ({ database, writeTemporaryFile }, use) => {
    await use(async (rows, ...options) => {
      const content = ['username,password', ...rows].join('\n');
      const filePath = await writeTemporaryFile('accounts.csv', content);
      return runCli(database, ['import-users', filePath, ...options]);
    });
  },
});

test('import-users creates accounts that can sign in', async ({ server, importUsers }) => {
  const result = await importUsers(['Anna.Berg,007', 'ben,pw']);
  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('created: 2') });
  await requestSignIn(server, 'anna.berg', '007').expect(200);
});

test('importing the same file twice ends no session', async ({ server, importUsers }) => {
  await importUsers(['anna,pw']);
  const anna = await signIn(server, 'anna', 'pw');
  expect((await importUsers(['anna,pw'])).stdout).toContain('same password: 1');
  await anna.get('/me').expect(200);
});

test("a changed password ends only that user's sessions", async ({ server, importUsers }) => {
  await importUsers(['anna,pw', 'ben,pw']);
  const [anna, ben] = [await signIn(server, 'anna', 'pw'), await signIn(server, 'ben', 'pw')];
  await importUsers(['anna,new', 'ben,pw']);
  await anna.get('/me').expect(401);
  await ben.get('/me').expect(200);
});

test("a changed password keeps the user's id and class", async ({ server, importUsers }) => {
  await importUsers(['anna,pw']);
  const anna = await signIn(server, 'anna', 'pw');
  const { body: user } = await anna.put('/me').send({ classIds: ['8b'] });
  await importUsers(['anna,new']);
  expect((await requestSignIn(server, 'anna', 'new')).body.user).toEqual(user);
});

test('a file with a bad row changes nothing', async ({ server, importUsers }) => {
  const result = await importUsers(['anna,pw', 'ben,']);
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('accounts.csv') });
  await requestSignIn(server, 'anna', 'pw').expect(401);
});

test('an unlisted account stays enabled by default', async ({ server, importUsers }) => {
  await importUsers(['anna,pw']);
  await importUsers(['ben,pw']);
  await requestSignIn(server, 'anna', 'pw').expect(200);
});

test('--disable-missing locks out unlisted accounts', async ({ server, importUsers }) => {
  await importUsers(['anna,pw', 'ben,pw']);
  const anna = await signIn(server, 'anna', 'pw');
  expect((await importUsers(['ben,pw'], '--disable-missing')).stdout).toContain('disabled: 1');
  await anna.get('/me').expect(401);
  await requestSignIn(server, 'anna', 'pw').expect(401);
});

test('--disable-missing refuses a file without accounts', async ({ server, importUsers }) => {
  await importUsers(['anna,pw']);
  expect((await importUsers([], '--disable-missing')).exitCode).toBe(1);
  await requestSignIn(server, 'anna', 'pw').expect(200);
});

test('listing a missing account enables it again', async ({ server, importUsers }) => {
  await importUsers(['anna,pw']);
  await importUsers(['ben,pw'], '--disable-missing');
  await importUsers(['anna,pw']);
  await requestSignIn(server, 'anna', 'pw').expect(200);
});

test('an import does not undo disable-user', async ({ server, database, importUsers }) => {
  await importUsers(['anna,pw']);
  await runCli(database, ['disable-user', 'Anna']);
  expect((await importUsers(['anna,pw'])).stdout).toContain('"anna" stays disabled');
  await requestSignIn(server, 'anna', 'pw').expect(401);
});

test('set-password replaces the password and ends sessions', async ({
  server,
  database,
  importUsers,
}) => {
  await importUsers(['anna,pw']);
  const anna = await signIn(server, 'anna', 'pw');
  await runCli(database, ['set-password', 'anna'], { input: 'new one\n' });
  await anna.get('/me').expect(401);
  await requestSignIn(server, 'anna', 'pw').expect(401);
  await requestSignIn(server, 'anna', 'new one').expect(200);
});

test('set-password enables a disabled account', async ({ server, database, importUsers }) => {
  await importUsers(['anna,pw']);
  await runCli(database, ['disable-user', 'anna']);
  await runCli(database, ['set-password', 'anna'], { input: 'new' });
  await requestSignIn(server, 'anna', 'new').expect(200);
});

test('set-password refuses an empty password', async ({ database, importUsers }) => {
  await importUsers(['anna,pw']);
  expect(await runCli(database, ['set-password', 'anna'], { input: '\n' })).toMatchObject({
    exitCode: 1,
    stderr: 'The password must have 1 to 200 characters.\n',
  });
});

test('the same file restores its password after set-password', async ({
  server,
  database,
  importUsers,
}) => {
  await importUsers(['anna,pw']);
  await runCli(database, ['set-password', 'anna'], { input: 'new' });
  await importUsers(['anna,pw']);
  await requestSignIn(server, 'anna', 'pw').expect(200);
});

test.for(['set-password', 'disable-user'])(
  '%s names an unknown user',
  async (name, { database }) => {
    expect(await runCli(database, [name, 'nobody'])).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'No account has the username "nobody".\n',
    });
  },
);
