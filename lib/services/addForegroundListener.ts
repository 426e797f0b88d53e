import { AppState } from 'react-native';

/** Calls listener on every return to the foreground. Returns the function that unsubscribes. */
export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
