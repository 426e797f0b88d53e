import { createContext, use } from 'react';
import type { MatchActions } from '@/components/match/MatchActions';
import type { GridLayout } from '@/lib/layout/getGridLayout';
import type { MatchPosition, PlayerKey } from '@/lib/session/types';

/** What every row shares. Start and End change none of it, so they render only the rows that they affect. */
export type GridSettings = {
  layout: GridLayout;
  timerMinutes: number;
  keepScores: boolean;
  highlightedKey: PlayerKey | undefined;
  onPressPlayer: (key: PlayerKey) => void;
  onPressWarning: (position: MatchPosition) => void;
  /** This and actions are absent for a schedule that is read only. */
  onPressRound?: (roundIndex: number) => void;
  actions?: MatchActions;
};

export const GridContext = createContext<GridSettings | null>(null);

export function useGridSettings(): GridSettings {
  const settings = use(GridContext);
  if (!settings) throw new Error('useGridSettings was called outside GridContext');
  return settings;
}
