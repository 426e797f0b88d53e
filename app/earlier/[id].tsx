import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EarlierScheduleScreen } from '@/components/schedule/EarlierScheduleScreen';
import { LoadingSchedule } from '@/components/schedule/LoadingSchedule';
import { MissingSchedule } from '@/components/schedule/MissingSchedule';
import { useEarlierSchedule } from '@/store/useEarlierSchedule';

export default function EarlierScheduleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Ids start at 1, so 0 makes a malformed link unavailable.
  const result = useEarlierSchedule(Number(id) || 0);
  if (result.status === 'loaded') return <EarlierScheduleScreen schedule={result.schedule} />;
  return result.status === 'loading' ? <LoadingSchedule /> : <MissingSchedule reason="unavailable" />;
}
