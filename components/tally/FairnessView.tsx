import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatAbsences } from '@/lib/format/formatAbsences';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { countDistinctPlayers, countMeetings, type Relation } from '@/lib/session/countMeetings';
import { getTally, type PlayerTally } from '@/lib/session/getTally';
import type { Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { FairnessOverview } from './FairnessOverview';
import { HeatMap } from './HeatMap';
import { PlayerTable, type PlayerTableRow } from './PlayerTable';

const RELATIONS: readonly Relation[] = ['partners', 'opponents'];

type FairnessViewProps = { schedule: Schedule };

/** How evenly the whole schedule, played and planned, treats its players. */
export function FairnessView({ schedule }: FairnessViewProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const [relation, setRelation] = useState<Relation>('partners');
  const tallies = getTally(schedule);
  const players = tallies.map((tally) => tally.player);
  const meetings = countMeetings(players, schedule.rounds);

  function createRow(tally: PlayerTally, playerIndex: number): PlayerTableRow {
    const name = tally.player.label;
    const games = tally.games.planned;
    const rests = tally.rests.planned;
    const partners = countDistinctPlayers(meetings.partners[playerIndex]);
    const opponents = countDistinctPlayers(meetings.opponents[playerIndex]);
    return {
      key: tally.player.key,
      name,
      note: formatAbsences(tally, translator),
      figures: [games, rests, partners, opponents].map((value) => ({ value })),
      accessibilityLabel: t('tally.fairnessLabel', { name, games, rests, partners, opponents }),
    };
  }

  return (
    <>
      <FairnessOverview tallies={tallies} meetings={meetings} />
      <Section title={t('tally.heatMap')}>
        <SegmentedControl
          label={t('tally.heatMap')}
          options={RELATIONS.map((value) => ({ value, label: t(`tally.${value}`) }))}
          value={relation}
          onChange={setRelation}
        />
        <Text variant="caption" color="textSecondary">
          {t(`tally.${relation}Legend`)}
        </Text>
        <HeatMap labels={players.map(({ label }) => label)} matrix={meetings[relation]} relation={relation} />
      </Section>
      <Section title={t('tally.byPlayer')}>
        <Card style={styles.card}>
          <PlayerTable
            columns={[
              { heading: t('tally.games'), width: 44 },
              { heading: t('tally.rests'), width: 54 },
              { heading: t('tally.partners'), width: 46 },
              { heading: t('tally.opponents'), width: 56 },
            ]}
            rows={tallies.map(createRow)}
          />
        </Card>
        <Text variant="caption" color="textSecondary">
          {t('tally.distinctLegend')}
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.xs },
});
