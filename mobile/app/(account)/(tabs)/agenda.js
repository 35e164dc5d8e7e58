export { AgendaScreen as default } from '../../../src/screens/large-screens';
