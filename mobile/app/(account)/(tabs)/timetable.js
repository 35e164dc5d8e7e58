export { TimetableScreen as default } from '../../../src/screens/timetable/TimetableScreen';
