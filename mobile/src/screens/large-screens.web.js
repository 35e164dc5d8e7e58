import { useEffect, useState } from 'react';

/**
 * Renders a screen once its code has loaded, and hands a failure to the error boundary.
 * React.lazy would add up to 300 ms, because React throttles how soon it replaces a fallback.
 */
function createDeferredScreen(importModule, exportName) {
  return function DeferredScreen() {
    const [{ Screen, error }, setResult] = useState({});
    useEffect(() => {
      importModule().then(
        (module) => setResult({ Screen: module[exportName] }),
        (importError) => setResult({ error: importError }),
      );
    }, []);
    if (error) throw error;
    return Screen ? <Screen /> : null;
  };
}

export const AgendaScreen = createDeferredScreen(
  () => import('./agenda/AgendaScreen'),
  'AgendaScreen',
);
export const ShareScreen = createDeferredScreen(() => import('./share/ShareScreen'), 'ShareScreen');
export const TimetableScreen = createDeferredScreen(
  () => import('./timetable/TimetableScreen'),
  'TimetableScreen',
);
