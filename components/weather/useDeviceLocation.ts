import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/lib/services/ServicesContext';
import { locateDevice, type LocationFailure, type LocationProgress } from '@/lib/weather/locateDevice';
import { setDevicePosition } from '@/store/useWeatherStore';

type LocationStatus = { progress?: LocationProgress; failure?: LocationFailure };

export type DeviceLocation = LocationStatus & {
  locate: () => void;
  /** Drops the running attempt, and stops retrying when the app returns to the foreground. */
  cancel: () => void;
};

/**
 * locate makes the device's position the weather place and then calls onLocated, which must be stable.
 * A result that arrives after the screen lost focus is dropped, so it cannot replace a place picked since.
 */
export function useDeviceLocation(onLocated?: () => void): DeviceLocation {
  const { locator } = useServices().weather;
  const [status, setStatus] = useState<LocationStatus>({});
  const latestAttemptId = useRef(0);

  const locate = useCallback(() => {
    const attemptId = ++latestAttemptId.current;
    void locateDevice(locator, (progress) => setStatus({ progress })).then((result) => {
      if (attemptId !== latestAttemptId.current) return;
      if ('failure' in result) return setStatus(result);
      setDevicePosition(result.position);
      setStatus({});
      onLocated?.();
    });
  }, [locator, onLocated]);

  const cancel = useCallback(() => {
    latestAttemptId.current++;
    setStatus({});
  }, []);

  useFocusEffect(useCallback(() => cancel, [cancel]));

  // These two failures are fixed in system settings, so a return to the app tries again.
  const needsSettings = status.failure === 'blocked' || status.failure === 'disabled';
  useFocusEffect(
    useCallback(() => {
      if (!needsSettings) return;
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') locate();
      });
      return () => subscription.remove();
    }, [needsSettings, locate]),
  );

  return { ...status, locate, cancel };
}
