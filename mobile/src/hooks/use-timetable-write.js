import { useState } from 'react';
import { playSuccessHaptic } from '../services/haptics.service';

/** Runs a write of the timetable store, then `onSuccess`. A failure is kept for the screen to show. */
export function useTimetableWrite(onSuccess) {
  const [status, setStatus] = useState('idle');

  async function runWrite(write) {
    setStatus('writing');
    try {
      await write();
    } catch {
      setStatus('failed');
      return;
    }
    setStatus('idle');
    playSuccessHaptic();
    onSuccess();
  }

  return { runWrite, isWriting: status === 'writing', hasFailed: status === 'failed' };
}
