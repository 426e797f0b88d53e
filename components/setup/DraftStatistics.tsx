import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Statistic } from '@/components/ui/Statistic';
import { formatCountRange } from '@/lib/format/formatCountRange';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { CountRange, DraftSummary } from '@/lib/setup/summarizeDraft';
import { spacing } from '@/lib/theme/tokens';

type DraftStatisticsProps = { summary: DraftSummary; isApproximate: boolean };

export function DraftStatistics({ summary, isApproximate }: DraftStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { games, rests, matchCount, totalMinutes } = summary;

  function formatRange({ min, max }: CountRange): string {
    return `${isApproximate ? '~' : ''}${formatCountRange([min, max])}`;
  }

  function formatTotalTime(): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('setup.minutes', { minutes });
    if (minutes === 0) return t('setup.hours', { hours });
    return t('setup.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  return (
    <Section title={t('setup.summary')}>
      <View style={styles.statistics}>
        <Statistic value={formatRange(games)} label={t('setup.games', { count: games.max })} />
        <Statistic value={formatRange(rests)} label={t('setup.rests', { count: rests.max })} />
        {totalMinutes > 0 ? (
          <Statistic value={formatTotalTime()} label={t('setup.ofPlay')} />
        ) : (
          <Statistic value={String(matchCount)} label={t('setup.matches', { count: matchCount })} />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.sm },
});
