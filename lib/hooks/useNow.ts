import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, updated at every multiple of intervalMs from originTime and on foregrounding. */
export function useNow(intervalMs: number, originTime = 0): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateNow(): void {
      clearTimeout(timer);
      const time = Date.now();
      setNow(time);
      timer = setTimeout(updateNow, intervalMs - (Math.max(0, time - originTime) % intervalMs));
    }
    updateNow();
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs, originTime]);
  return now;
}
