export { StartRedirect as default } from '../src/screens/layouts/StartRedirect';
