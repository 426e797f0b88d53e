import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime } from './userActions';

/** Calls every recorded AppState listener, so clear the calls of addEventListener before launchApp. */
export async function returnToForeground() {
  const calls = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  await act(async () => calls.forEach(([, listener]) => listener('active')));
  await advanceTime(0);
}
