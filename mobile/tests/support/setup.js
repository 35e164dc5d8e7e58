import { format } from 'node:util';
import { MONDAY, setClock, setTimeZone } from './clock';

// react-native-modal reads this deprecated export whenever a sheet opens.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

let consoleMessages = [];

beforeEach(() => {
  // HTTP over loopback needs the real event loop.
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  });
  setClock(MONDAY);
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.clearAllMocks();
  setTimeZone();
  const messages = consoleMessages.filter((message) => !LIBRARY_WARNING.test(message));
  consoleMessages = [];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
