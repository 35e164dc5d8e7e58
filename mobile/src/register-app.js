import '../global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './AppRoot';

import { defineBackgroundTask } from './services/background-task.service';
import { createApp } from './store/create-app';

const routeContext = require.context('../app', true, /\.js$/);

/** Starts the app with the services that an entry point chose. Must be called at module scope. */
export function registerApp(services) {
  const app = createApp(services);
  defineBackgroundTask(app.checkPlanInBackground);
  preventAutoHideAsync();
  registerRootComponent(function Freistunde() {
    return <AppRoot app={app} routeContext={routeContext} />;
  });
}
