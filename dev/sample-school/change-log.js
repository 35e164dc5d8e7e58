const express = require('express');
const { formatSchoolDate, getNextSchoolDay } = require('./school-calendar');

const CHANGES_PATH = '/dev/changes';

// Afternoon periods, which no other entry of 8b occupies.
const CHANGE_TEMPLATES = [
  { kind: 'cancelled', period: 8, subject: 'Ch', teacher: 'NEU', room: 'C2' },
  { kind: 'substitute', period: 9, subject: 'E', teacher: 'KOC', room: '204', newTeacher: 'ZIM' },
  { kind: 'roomChange', period: 7, subject: 'Mu', teacher: 'VOG', room: 'M1', newRoom: 'Aula' },
  { kind: 'substitute', period: 10, subject: 'Ph', teacher: 'RIE', room: 'P1', newTeacher: 'MEY' },
  { kind: 'cancelled', period: 11, subject: 'Sp', teacher: 'JÄG', room: 'TH1' },
];

/** The note holds the sequence number, so that no two changes have the same hash. */
function createChange(index, now) {
  const template = CHANGE_TEMPLATES[index % CHANGE_TEMPLATES.length];
  const { kind, period, subject, teacher, room, newTeacher = teacher, newRoom = room } = template;
  const isCancelled = kind === 'cancelled';
  return {
    date: formatSchoolDate(getNextSchoolDay(now)),
    periodFrom: period,
    periodTo: period,
    classIds: ['8b'],
    subject,
    originalSubject: subject,
    originalTeacher: teacher,
    substituteTeacher: isCancelled ? null : newTeacher,
    room: isCancelled ? null : newRoom,
    originalRoom: room,
    kind,
    note: `Arbeitsblatt ${index + 1} bearbeiten`,
  };
}

/**
 * Holds the changes for 8b that are published on demand. `router` serves `npm run dev:publish`.
 * `withdrawChange` returns undefined when no change is left.
 */
function createChangeLog({ getNow, onPublish, onWithdraw }) {
  const changes = [];
  let publishedCount = 0;

  function publishChange(overrides = {}) {
    const change = { ...createChange(publishedCount, getNow()), ...overrides };
    publishedCount += 1;
    changes.push(change);
    onPublish?.(change);
    return change;
  }

  function withdrawChange() {
    const change = changes.pop();
    if (change) onWithdraw?.(change);
    return change;
  }

  const router = express.Router();
  router.post(CHANGES_PATH, (request, response) => response.status(201).json(publishChange()));
  router.delete(CHANGES_PATH, (request, response) => {
    const change = withdrawChange();
    if (change) response.json(change);
    else response.sendStatus(409);
  });

  return { changes, publishChange, withdrawChange, router };
}

module.exports = { CHANGES_PATH, createChangeLog };
