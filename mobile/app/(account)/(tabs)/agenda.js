export { AgendaScreen as default } from '../../../src/screens/agenda/AgendaScreen';
