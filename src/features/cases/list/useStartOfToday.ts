import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns local midnight in Unix milliseconds, and re-renders if the app resumes on another day. */
export function useStartOfToday(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () =>
    startOfDay(clock.getWallTimeMs()).getTime(),
  );
}
