export { ShareScreen as default } from '../src/screens/large-screens';
