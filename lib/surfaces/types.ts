import type { Translator } from '@/lib/i18n/translators';
import type { Schedule } from '@/lib/session/types';

/** Everything that the alerts, the lock screen and the widget are derived from. */
export type SurfaceInput = {
  schedule: Schedule | null;
  translator: Translator;
  uses24HourClock: boolean;
};

export type TimerAlert = {
  id: string;
  deadline: number;
  title: string;
  body: string;
  /** The name under which Android's settings list alerts. */
  channelName: string;
};

// The content types hold translated text, and no null or undefined: iOS stores them in a property list.

export type CourtContent = {
  courtIndex: number;
  title: string;
  /** The round of this court's match, which can be ahead of the session's current round. */
  roundTitle: string;
  teamA: string;
  teamB: string;
  /** "Waiting", "Done", or "Playing since 14:05" for a surface that cannot tick. */
  stateText: string;
} & ({ state: 'waiting' | 'done' } | { state: 'playing'; startedAt: number });

export type SessionContent = {
  kind: 'session';
  url: string;
  title: string;
  subtitle: string;
  progressText: string;
  versusText: string;
  courts: CourtContent[];
  footerTitle: string;
  /** Empty when footerTitle says it all. */
  footerText: string;
};

/** Shown with no schedule, or with a finished one. */
export type MessageContent = {
  kind: 'message';
  url: string;
  appName: string;
  title: string;
  message: string;
};

export type WidgetContent = SessionContent | MessageContent;

export type LockScreenContent = SessionContent & {
  /** The name under which Android's settings list the match clocks. */
  channelName: string;
};
