import type { Translator } from '@/lib/i18n/translators';

/** Returns one row of the heat map as sentences, highest count first: "2 times: Ben. Never: Carla, Dev." */
export function describeMeetings(
  meetings: readonly { label: string; count: number }[],
  { t }: Translator,
): string {
  const distinctCounts = [...new Set(meetings.map(({ count }) => count))].sort((a, b) => b - a);
  return distinctCounts
    .map((count) => {
      const labels = meetings.filter((meeting) => meeting.count === count).map(({ label }) => label);
      const names = labels.join(t('common.listSeparator'));
      return t(count === 0 ? 'tally.neverMet' : 'tally.meetingGroup', { count, names });
    })
    .join(' ');
}
