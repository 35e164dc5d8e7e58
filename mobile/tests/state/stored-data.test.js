import { createApp } from '../../src/store/create-app';
import storedData from '../fixtures/stored-data-version-1.json';
import { phone } from '../support/phone';

// The fixture is what installed apps hold. A change that fails this test needs a migration.
test('stored data of format version 1 keeps loading', async () => {
  await phone.tokenStorage.writeSession(JSON.stringify(storedData.session));
  for (const [key, value] of Object.entries(storedData.items)) {
    await phone.storage.setItem(key, JSON.stringify(value));
  }
  const app = createApp(phone);

  await app.session.getState().restoreSession();

  const { account } = app.session.getState();
  const storesByName = {
    preferences: app.preferences,
    school: app.school.cache,
    plan: account.plan.cache,
    menu: account.menu.cache,
    classes: account.classes.cache,
    'week-parity': account.weekParity.cache,
    profile: account.profile,
    timetable: account.timetable,
    courses: account.courses,
    alerts: account.alerts,
  };
  for (const [name, store] of Object.entries(storesByName)) {
    expect(store.getState()).toMatchObject(storedData.items[phone.storage.findKey(name)].state);
  }
});
