// Starts the whole app and plays the operating system. Each function resolves once the app is idle.
import { act, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import path from 'node:path';
import { AppRoot } from '../../src/AppRoot';
import { createApp } from '../../src/store/create-app';
import { network, waitForIdleNetwork } from './network';
import { phone, setUpApp } from './phone';
import { emitAppState, emitConnection, emitUrl, setLaunchUrl } from './system-events';

// Longer than any transition of a sheet or page.
const ANIMATION_DURATION_MS = 400;

export const appRoutes = getMockContext(path.join(__dirname, '../../app'));

/** Runs `action`, then the renders, requests and animations that follow from it. */
export async function runAction(action = () => {}) {
  await act(async () => void action());
  let requestCount;
  do {
    requestCount = network.requestLog.length;
    await act(waitForIdleNetwork);
    await act(async () => jest.advanceTimersByTime(ANIMATION_DURATION_MS));
  } while (network.requestLog.length > requestCount);
}

/** Starts the app on what `phone` has stored, optionally through the link `url`. */
export async function launchApp({ url = null, routeContext = appRoutes } = {}) {
  setLaunchUrl(url);
  render(<AppRoot app={createApp(phone)} routeContext={routeContext} />);
  await runAction();
}

export function closeApp() {
  screen.unmount();
}

export async function restartApp() {
  closeApp();
  await launchApp();
}

/** Starts the app for a user who has signed in before. `options` are those of `setUpApp`. */
export async function launchSignedIn(options) {
  await setUpApp(options);
  await launchApp();
}

export const sendToBackground = () => runAction(() => emitAppState('background'));
export const returnToForeground = () => runAction(() => emitAppState('active'));
export const goOffline = () => runAction(() => emitConnection(false));
export const goOnline = () => runAction(() => emitConnection(true));
export const openLink = (url) => runAction(() => emitUrl(url));
export const receivePushMessage = () => runAction(() => phone.pushService.emitMessage());
export const advanceTime = (durationMs) => runAction(() => jest.advanceTimersByTime(durationMs));
