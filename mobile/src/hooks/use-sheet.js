import { useCallback, useState } from 'react';

/**
 * The state of a sheet that shows `value`. The value outlives `closeSheet`, so the content stays
 * while the sheet slides out. `key` changes with each opening, to reset the content's state.
 */
export function useSheet() {
  const [state, setState] = useState({ value: null, isOpen: false, key: 0 });
  const openSheet = useCallback(
    (value) => setState(({ key }) => ({ value, isOpen: true, key: key + 1 })),
    [],
  );
  const closeSheet = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { ...state, openSheet, closeSheet };
}
