import type { ReactElement } from 'react';
import { CourtsideScreen } from '@/components/courtside/CourtsideScreen';
import { MissingSchedule } from '@/components/schedule/MissingSchedule';
import { useScheduleStore } from '@/store/useScheduleStore';

export default function CourtsideRoute(): ReactElement {
  const schedule = useScheduleStore((state) => state.schedule);
  return schedule ? <CourtsideScreen schedule={schedule} /> : <MissingSchedule reason="empty" />;
}
