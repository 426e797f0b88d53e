import { useEffect, useState } from 'react';
import type { Schedule } from '@/lib/session/types';
import { readSchedule } from './useScheduleStore';

export type EarlierSchedule =
  { status: 'loading' | 'unavailable' } | { status: 'loaded'; schedule: Schedule };

/** Loads the stored schedule with id. */
export function useEarlierSchedule(id: number): EarlierSchedule {
  const [result, setResult] = useState<{ id: number; schedule?: Schedule }>();
  useEffect(() => {
    let isCurrent = true;
    void readSchedule(id)
      .catch(() => undefined)
      .then((schedule) => isCurrent && setResult({ id, schedule }));
    return () => {
      isCurrent = false;
    };
  }, [id]);
  if (result?.id !== id) return { status: 'loading' };
  return result.schedule ? { status: 'loaded', schedule: result.schedule } : { status: 'unavailable' };
}
