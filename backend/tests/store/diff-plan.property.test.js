import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMessages } from '../../src/importer/notify/build-messages.js';
import { diffPlan } from '../../src/importer/store/diff-plan.js';
import { SCHOOL } from '../support/database.js';
import { buildEntry, MONDAY, TUESDAY } from '../support/plans.js';

const PARAMETERS = { seed: 20270111, numRuns: 500 };
const CONTEXT = { school: SCHOOL, schoolTime: { date: MONDAY, time: '07:00' } };

// Few values per field, so that entries often compete for the same stored entry.
const entryArbitrary = fc
  .record({
    periodFrom: fc.constantFrom(2, 3),
    classIds: fc.subarray(['8b', '8c']),
    subject: fc.constantFrom('', 'M', 'D'),
    originalSubject: fc.constantFrom(null, 'M'),
    originalTeacher: fc.constantFrom(null, 'MEY'),
    substituteTeacher: fc.constantFrom(null, 'KRA', 'KRA, MEY'),
    room: fc.constantFrom(null, '101'),
    originalRoom: fc.constantFrom(null, '202'),
    kind: fc.constantFrom('substitute', 'cancelled'),
  })
  .map((fields) => buildEntry({ date: TUESDAY, ...fields }));
const planArbitrary = fc.array(entryArbitrary, { maxLength: 15, size: 'max' });

function applyImport(storedEntries, plan) {
  const entries = [...storedEntries, ...diffPlan(storedEntries, plan).changedEntries];
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

const storedEntriesArbitrary = fc
  .array(planArbitrary, { maxLength: 3 })
  .map((plans) => plans.reduce(applyImport, []));

const selectVisible = (entries) => entries.filter(({ removed }) => !removed);
const serializeContent = ({ id, hash, removed, ...content }) => JSON.stringify(content);

const assertProperty = (predicate, secondArbitrary = planArbitrary) =>
  fc.assert(fc.property(storedEntriesArbitrary, secondArbitrary, predicate), PARAMETERS);

test('after an import, the visible entries are the distinct imported rows', () => {
  assertProperty((storedEntries, plan) => {
    const visibleEntries = selectVisible(applyImport(storedEntries, plan));
    expect(visibleEntries.map(serializeContent).sort()).toEqual(
      [...new Set(plan.map(serializeContent))].sort(),
    );
  });
});

test('importing twice changes nothing and sends nothing', () => {
  assertProperty((storedEntries, plan) => {
    const importedEntries = applyImport(storedEntries, plan);
    const { currentEntries, changedEntries } = diffPlan(importedEntries, plan);
    expect(changedEntries).toEqual([]);
    expect(buildMessages(selectVisible(importedEntries), currentEntries, CONTEXT)).toEqual([]);
  });
});

test('the row order never matters', () => {
  const permutationsArbitrary = planArbitrary.chain((plan) =>
    fc.tuple(fc.constant(plan), fc.shuffledSubarray(plan, { minLength: plan.length })),
  );
  assertProperty((storedEntries, plans) => {
    const storedIds = new Set(storedEntries.map(({ id }) => id));
    const [first, second] = plans.map((plan) =>
      applyImport(storedEntries, plan).map((entry) =>
        storedIds.has(entry.id) ? entry : { ...entry, id: 'new' },
      ),
    );
    expect(second).toEqual(first);
  }, permutationsArbitrary);
});

test('an unchanged row is not rewritten, whatever else changes', () => {
  assertProperty((storedEntries, plan) => {
    const importedContents = new Set(plan.map(serializeContent));
    const changedIds = diffPlan(storedEntries, plan).changedEntries.map(({ id }) => id);
    for (const entry of selectVisible(storedEntries)) {
      expect(changedIds.includes(entry.id)).toBe(!importedContents.has(serializeContent(entry)));
    }
  });
});

test('changing every room keeps the set of ids', () => {
  const property = fc.property(planArbitrary, (rows) => {
    const [before, after] = ['1', '2'].map((room) => rows.map((row) => ({ ...row, room })));
    const storedEntries = applyImport([], before);
    const getIds = (entries) => entries.map(({ id }) => id).sort();
    expect(getIds(diffPlan(storedEntries, after).currentEntries)).toEqual(getIds(storedEntries));
  });
  fc.assert(property, PARAMETERS);
});

test('a class gets one message if and only if its hashes differ', () => {
  const getHashes = (entries) =>
    [...new Set(entries.filter(({ classIds }) => classIds.includes('8b')).map(({ hash }) => hash))]
      .sort()
      .join();
  assertProperty((storedEntries, plan) => {
    const previousEntries = selectVisible(storedEntries);
    const { currentEntries } = diffPlan(storedEntries, plan);
    const messages = buildMessages(previousEntries, currentEntries, CONTEXT);
    expect(messages.filter(({ topic }) => topic === 'class:8b')).toHaveLength(
      getHashes(previousEntries) === getHashes(currentEntries) ? 0 : 1,
    );
  });
});
