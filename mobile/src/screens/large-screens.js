// These screens need large libraries, so the website's version of this file loads them on demand.
export { AgendaScreen } from './agenda/AgendaScreen';
export { ShareScreen } from './share/ShareScreen';
export { TimetableScreen } from './timetable/TimetableScreen';
