import type { ReactElement } from 'react';
import { MissingSchedule } from '@/components/schedule/MissingSchedule';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';
import { useScheduleStore } from '@/store/useScheduleStore';

export default function ScheduleRoute(): ReactElement {
  const schedule = useScheduleStore((state) => state.schedule);
  return schedule ? (
    <ScheduleScreen key={schedule.id} schedule={schedule} />
  ) : (
    <MissingSchedule reason="empty" />
  );
}
