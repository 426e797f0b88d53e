import { formatTime } from '@/lib/format/formatTime';
import type { Translator } from '@/lib/i18n/translators';
import type { CourtStatus, SessionStatus } from '@/lib/session/getSessionStatus';
import { SCHEDULE_URL } from './links';
import type { CourtContent, SessionContent, SurfaceInput } from './types';

function getCourtContent(court: CourtStatus, { translator, uses24HourClock }: SurfaceInput): CourtContent {
  const { t, language } = translator;
  const content = {
    courtIndex: court.courtIndex,
    title: t('common.court', { number: court.courtIndex + 1 }),
    roundTitle: t('common.round', { number: court.roundIndex + 1 }),
    teamA: court.teamALabels.join('·'),
    teamB: court.teamBLabels.join('·'),
  };
  if (court.state !== 'playing') {
    return { ...content, state: court.state, stateText: t(`surfaces.${court.state}`) };
  }
  const time = formatTime(court.startedAt, language, uses24HourClock);
  const stateText = t('surfaces.playingSince', { time });
  return { ...content, state: 'playing', startedAt: court.startedAt, stateText };
}

function getFooter(
  { roundIndex, roundCount, nextRestingLabels }: SessionStatus,
  { t }: Translator,
): Pick<SessionContent, 'footerTitle' | 'footerText'> {
  if (roundIndex === roundCount - 1) return { footerTitle: t('surfaces.lastRound'), footerText: '' };
  if (nextRestingLabels.length === 0) return { footerTitle: t('surfaces.nobodyRests'), footerText: '' };
  return {
    footerTitle: t('surfaces.restingNext'),
    footerText: nextRestingLabels.join(t('common.listSeparator')),
  };
}

/** Returns status as the translated text that the widget and the lock screen draw. */
export function getSessionContent(status: SessionStatus, input: SurfaceInput): SessionContent {
  const { t } = input.translator;
  return {
    kind: 'session',
    url: SCHEDULE_URL,
    title: t('common.round', { number: status.roundIndex + 1 }),
    subtitle: t('common.ofTotal', { total: status.roundCount }),
    progressText: `${status.doneCount} / ${status.matchCount}`,
    versusText: t('common.versus'),
    courts: status.courts.map((court) => getCourtContent(court, input)),
    ...getFooter(status, input.translator),
  };
}
