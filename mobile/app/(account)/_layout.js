export { AccountLayout as default } from '../../src/screens/layouts/AccountLayout';
