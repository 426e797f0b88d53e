import type { Schedule } from '@/lib/session/types';

type SessionSummaryProps = { schedule: Schedule };

export function SessionSummary(_props: SessionSummaryProps): null {
  return null;
}
