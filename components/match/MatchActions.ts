import type { MatchPosition } from '@/lib/session/types';

export type MatchActions = {
  start: (positions: readonly MatchPosition[]) => void;
  end: (positions: readonly MatchPosition[]) => void;
  editScore: (position: MatchPosition) => void;
};
