import { getWeekdayName } from '../../school-time.js';
import { getEntryTopics, getTopicLabel } from './topics.js';

/** Keeps a message under the 8,000 bytes of a NOTIFY payload. */
const MAX_DATE_COUNT = 366;

const listDates = (entries) => [...new Set(entries.map(({ date }) => date))].sort();

function formatText(topic, newEntries, withdrawnEntries) {
  const [entries, adjective] =
    newEntries.length > 0 ? [newEntries, 'new'] : [withdrawnEntries, 'withdrawn'];
  const noun = entries.length === 1 ? 'substitution' : 'substitutions';
  const weekdays = [...new Set(listDates(entries).map(getWeekdayName))].join(', ');
  return `${entries.length} ${adjective} ${noun} for ${getTopicLabel(topic)} (${weekdays})`;
}

/**
 * Schools drop periods from the page during the day. Without period times, such a drop cannot be
 * told from a withdrawal, so all of today's entries count as over.
 */
function isOver(entry, periods, schoolTime) {
  if (entry.date !== schoolTime.date) return entry.date < schoolTime.date;
  return periods
    .filter(({ period }) => period >= entry.periodFrom && period <= entry.periodTo)
    .map(({ startTime, endTime }) => (entry.isBreakSupervision ? startTime : endTime))
    .every((time) => time <= schoolTime.time);
}

function groupByTopic(entries, schoolClassIds) {
  const entriesByTopic = new Map();
  for (const entry of entries) {
    for (const topic of getEntryTopics(entry, schoolClassIds)) {
      if (!entriesByTopic.has(topic)) entriesByTopic.set(topic, []);
      entriesByTopic.get(topic).push(entry);
    }
  }
  return entriesByTopic;
}

function compareTopicEntries(previousEntries = [], currentEntries = []) {
  const previousHashes = new Set(previousEntries.map(({ hash }) => hash));
  const currentHashes = new Set(currentEntries.map(({ hash }) => hash));
  const currentIds = new Set(currentEntries.map(({ id }) => id));
  return {
    addedEntries: currentEntries.filter(({ hash }) => !previousHashes.has(hash)),
    lostEntries: previousEntries.filter(
      ({ id, hash }) => !currentIds.has(id) && !currentHashes.has(hash),
    ),
  };
}

/** Returns one PushMessage per topic that has gained hashes or lost entries that are not over. */
export function buildMessages(previousEntries, currentEntries, { school, schoolTime }) {
  const schoolClassIds = new Set(school.classes);
  const previousByTopic = groupByTopic(previousEntries, schoolClassIds);
  const currentByTopic = groupByTopic(currentEntries, schoolClassIds);
  const topics = [...new Set([...previousByTopic.keys(), ...currentByTopic.keys()])].sort();

  return topics.flatMap((topic) => {
    const { addedEntries, lostEntries } = compareTopicEntries(
      previousByTopic.get(topic),
      currentByTopic.get(topic),
    );
    const newEntries = addedEntries.filter(({ date }) => date >= schoolTime.date);
    const withdrawnEntries = lostEntries.filter(
      (entry) => !isOver(entry, school.periods, schoolTime),
    );
    if (newEntries.length + withdrawnEntries.length === 0) return [];
    return {
      topic,
      text: formatText(topic, newEntries, withdrawnEntries),
      newCount: newEntries.length,
      withdrawnCount: withdrawnEntries.length,
      dates: listDates([...newEntries, ...withdrawnEntries]).slice(0, MAX_DATE_COUNT),
    };
  });
}
