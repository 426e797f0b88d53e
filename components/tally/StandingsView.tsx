import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getStandings } from '@/lib/session/getStandings';
import { getTally } from '@/lib/session/getTally';
import type { Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { StandingsTable } from './StandingsTable';

type StandingsViewProps = { schedule: Schedule; onClose: () => void };

export function StandingsView({ schedule, onClose }: StandingsViewProps): ReactElement {
  const { t } = useTranslation();
  const standings = getStandings(schedule);
  if (standings.length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('tally.noScoresTitle')}
        message={t('tally.noScoresMessage')}
        action={{ label: t('tally.backToSchedule'), onPress: onClose }}
      />
    );
  }
  const unrankedLabels = getTally(schedule)
    .filter(({ player }) => !standings.some((standing) => standing.player.key === player.key))
    .map(({ player }) => player.label);
  return (
    <>
      <Card style={styles.card}>
        <StandingsTable standings={standings} />
      </Card>
      {unrankedLabels.length > 0 && (
        <Text variant="caption">
          {t('tally.unranked', { names: unrankedLabels.join(t('common.listSeparator')) })}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t('tally.rankingRule')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.xs },
});
