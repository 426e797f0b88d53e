import { useEffect } from 'react';
import { useServices } from '@/lib/services/ServicesContext';
import { openSchedule } from '@/lib/surfaces/openSchedule';
import { startSurfaceSync } from '@/store/surfaceSync';

/** Keeps the alerts, the lock screen and the widget up to date, and opens Schedule from a notification. */
export function SurfaceSync(): null {
  const services = useServices();
  useEffect(() => startSurfaceSync(services), [services]);
  useEffect(() => services.notifier.addPressListener(openSchedule), [services]);
  return null;
}
