import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import { MINUTE_MS } from '@/lib/durations';
import { formatDate } from '@/lib/format/formatDate';
import { formatTime } from '@/lib/format/formatTime';
import { useNow } from '@/lib/hooks/useNow';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { countParticipants } from '@/lib/session/getTally';
import { countCourtsInUse } from '@/lib/session/matches';
import { listActivePlayers } from '@/lib/session/players';
import { isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';

/** Midnight in every time zone falls on a multiple of 15 minutes. */
const DATE_UPDATE_INTERVAL_MS = 15 * MINUTE_MS;

type ScheduleLabels = Record<'date' | 'time' | 'players' | 'courts' | 'rounds', string>;

/** Returns the translated fragments that identify schedule in a list. */
export function useScheduleLabels(schedule: Schedule): ScheduleLabels {
  const { t, language } = useTranslation();
  const [calendar] = useCalendars();
  const today = dayjs(useNow(DATE_UPDATE_INTERVAL_MS));
  const { createdAt } = schedule;
  // A finished session counts the players who left too, as its summary and its printed sheet do.
  const playerCount = isFinished(schedule) ? countParticipants(schedule) : listActivePlayers(schedule).length;

  function formatDay(): string {
    if (today.isSame(createdAt, 'day')) return t('home.today');
    if (today.subtract(1, 'day').isSame(createdAt, 'day')) return t('home.yesterday');
    const date = formatDate(createdAt, language, 'short');
    if (today.isSame(createdAt, 'year')) return date;
    return t('home.dateWithYear', { date, year: dayjs(createdAt).year() });
  }

  return {
    date: formatDay(),
    time: formatTime(createdAt, language, calendar.uses24hourClock ?? true),
    players: t('common.playerCount', { count: playerCount }),
    courts: t('common.courtCount', { count: countCourtsInUse(schedule) }),
    rounds: t('common.roundCount', { count: schedule.rounds.length }),
  };
}
