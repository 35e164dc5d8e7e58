import 'expo-router/testing-library';
import { View } from 'react-native';
import { resetSystemEvents } from './system-events';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The theme's variables exist only in a Metro bundle.
jest.mock('uniwind', () => ({ ...jest.requireActual('uniwind'), useCSSVariable: () => '#000000' }));

// The subject dropdown opens only once it has been measured.
View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 0, 320, 48));

beforeEach(resetSystemEvents);
