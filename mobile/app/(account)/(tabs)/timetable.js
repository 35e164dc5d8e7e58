export { TimetableScreen as default } from '../../../src/screens/large-screens';
