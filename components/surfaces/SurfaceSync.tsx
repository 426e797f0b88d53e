import { useEffect } from 'react';
import { useScheduleLinks } from './useScheduleLinks';
import { useServices } from '@/lib/services/ServicesContext';
import { startSurfaceSync } from '@/store/surfaceSync';

/** Keeps the alerts, the lock screen and the widget up to date, and opens Schedule when one is pressed. */
export function SurfaceSync(): null {
  const services = useServices();
  useEffect(() => startSurfaceSync(services), [services]);
  useScheduleLinks();
  return null;
}
