import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { addForegroundListener } from '@/lib/services/addForegroundListener';
import { useServices } from '@/lib/services/ServicesContext';
import { locateDevice, type LocationFailure, type LocationProgress } from '@/lib/weather/locateDevice';
import { setDevicePosition } from '@/store/useWeatherStore';

type LocationStatus = { progress?: LocationProgress; failure?: LocationFailure };

export type DeviceLocation = LocationStatus & {
  startLocating: () => void;
  /** Drops the running attempt, and stops retrying when the app returns to the foreground. */
  cancelLocating: () => void;
};

/**
 * startLocating makes the device's position the weather place and then calls onLocated, which must be stable.
 * A result that arrives after the screen lost focus is dropped, so it cannot replace a place picked since.
 */
export function useDeviceLocation(onLocated?: () => void): DeviceLocation {
  const { locator } = useServices().weather;
  const [status, setStatus] = useState<LocationStatus>({});
  const latestAttemptId = useRef(0);

  const startLocating = useCallback(() => {
    const attemptId = ++latestAttemptId.current;
    const isLatestAttempt = (): boolean => attemptId === latestAttemptId.current;
    function reportProgress(progress: LocationProgress): void {
      if (isLatestAttempt()) setStatus({ progress });
    }
    void locateDevice(locator, reportProgress).then((result) => {
      if (!isLatestAttempt()) return;
      if ('failure' in result) return setStatus(result);
      setDevicePosition(result.position);
      setStatus({});
      onLocated?.();
    });
  }, [locator, onLocated]);

  const cancelLocating = useCallback(() => {
    latestAttemptId.current++;
    setStatus({});
  }, []);

  useFocusEffect(useCallback(() => cancelLocating, [cancelLocating]));

  // These two failures are fixed in system settings, so a return to the app tries again.
  const needsSettings = status.failure === 'blocked' || status.failure === 'disabled';
  useFocusEffect(
    useCallback(() => {
      if (needsSettings) return addForegroundListener(startLocating);
    }, [needsSettings, startLocating]),
  );

  return { ...status, startLocating, cancelLocating };
}
