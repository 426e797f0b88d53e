import type { ReactElement } from 'react';
import { useServices } from '@/lib/services/ServicesContext';
import { listRunningMatches } from '@/lib/session/matches';
import { useScheduleStore } from '@/store/useScheduleStore';
import { usePremiumExpiry } from './usePremiumExpiry';

/** Renders nothing under premium or while a match is running. */
export function AdBanner(): ReactElement | null {
  const { adSlot } = useServices();
  const isPremium = usePremiumExpiry() !== undefined;
  const isTimerRunning = useScheduleStore(
    ({ schedule }) => schedule !== null && listRunningMatches(schedule).length > 0,
  );
  return isPremium || isTimerRunning ? null : <adSlot.Banner />;
}
