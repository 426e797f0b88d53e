import { act, fireEvent, screen } from '@testing-library/react-native';

/** Longer than the double-tap guards. */
const SETTLE_TIME_MS = 600;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the only control with this accessible name. */
export function getControl(name: string | RegExp) {
  return screen.getByRole(/^(button|checkbox|radio|switch|link)$/, { name });
}

/** Presses a control and lets 600 ms pass. */
export async function press(name: string | RegExp) {
  fireEvent.press(getControl(name));
  await advanceTime(0);
  await advanceTime(SETTLE_TIME_MS);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
