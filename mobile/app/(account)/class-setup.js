export { ClassSetupScreen as default } from '../../src/screens/class-setup/ClassSetupScreen';
