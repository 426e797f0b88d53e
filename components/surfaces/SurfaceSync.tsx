import { useEffect } from 'react';
import { useServices } from '@/lib/services/ServicesContext';
import { startSurfaceSync } from '@/store/surfaceSync';
import { useScheduleLinks } from './useScheduleLinks';

/** Keeps the alerts, the lock screen and the widget up to date, and opens Schedule when one is pressed. */
export function SurfaceSync(): null {
  const services = useServices();
  useEffect(() => startSurfaceSync(services), [services]);
  useScheduleLinks();
  return null;
}
