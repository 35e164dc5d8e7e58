import { createLesson } from '../support/fixtures';
import { phone, restoreAccount, setUpApp } from '../support/phone';

const getPeriods = ({ timetable }) => timetable.getState().lessons.map(({ period }) => period);
const saveLesson = ({ timetable }, period) =>
  timetable.getState().saveLessons([createLesson({ period })]);

test('two concurrent edits are both stored', async () => {
  const { account } = await setUpApp();

  await Promise.all([saveLesson(account, 1), saveLesson(account, 2)]);

  expect(getPeriods(await restoreAccount())).toEqual([1, 2]);
});

test('a reload during an edit neither fails nor undoes it', async () => {
  const { account } = await setUpApp();

  await Promise.all([saveLesson(account, 1), account.timetable.getState().loadLessons()]);

  expect(getPeriods(account)).toEqual([1]);
});

test('an edit keeps what another tab of the website has saved', async () => {
  const { account } = await setUpApp();
  await saveLesson(await restoreAccount(), 1);

  await saveLesson(account, 2);

  expect(getPeriods(account)).toEqual([1, 2]);
});

test('a failed write is rejected and does not reappear with the next one', async () => {
  const { account } = await setUpApp();
  phone.storage.setItem.mockRejectedValueOnce(new Error('Disk full.'));

  await expect(saveLesson(account, 1)).rejects.toThrow('Disk full.');
  await saveLesson(account, 2);

  expect(getPeriods(await restoreAccount())).toEqual([2]);
});

test.each([
  ['truncated', '{"state":{"lessons":[{'],
  ['invalid', '{"state":{"lessons":[{"period":99}]},"version":1}'],
  ['newer', '{"state":{"lessons":[]},"version":2}'],
])('an edit does not overwrite a %s stored timetable', async (_, storedText) => {
  await setUpApp({ lessons: [createLesson()] });
  const key = phone.storage.findKey('timetable');
  phone.storage.items.set(key, storedText);

  await expect(saveLesson(await restoreAccount(), 1)).rejects.toThrow('cannot be read');

  expect(phone.storage.items.get(key)).toBe(storedText);
});
