import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the start of the local day, refreshed when the app returns to the foreground. */
export function useToday(): Date {
  const { getCurrentTime } = useServices();
  const timestamp = useSyncExternalStore(subscribeToAppState, () =>
    startOfDay(getCurrentTime()).getTime(),
  );
  return new Date(timestamp);
}
