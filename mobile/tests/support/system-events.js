import NetInfo from '@react-native-community/netinfo';
import { EventEmitter } from 'node:events';
import { AppState, Linking } from 'react-native';
import { network } from './network';

const ExpoLinking = jest.requireMock('expo-linking');
const emitter = new EventEmitter();

function subscribeToEvent(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

/** Connects the mocks of the native modules to the functions below. */
export function resetSystemEvents() {
  emitter.removeAllListeners();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation(subscribeToEvent);
  jest.spyOn(ExpoLinking, 'addEventListener').mockImplementation(subscribeToEvent);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: network.isOnline });
    return subscribeToEvent('connection', listener).remove;
  });
}

export function setLaunchUrl(url) {
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
}

export function emitUrl(url) {
  emitter.emit('url', { url });
}

export function emitAppState(state) {
  AppState.currentState = state;
  emitter.emit('change', state);
}

export function emitConnection(isConnected) {
  network.isOnline = isConnected;
  emitter.emit('connection', { isConnected });
}
