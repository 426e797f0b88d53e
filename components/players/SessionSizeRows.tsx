import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { COURT_RANGES } from '@/lib/scheduling/sizes';
import type { Schedule } from '@/lib/session/types';
import type { RequestChange } from './useSessionChanges';

type SessionSizeRowsProps = { schedule: Schedule; requestChange: RequestChange };

/** The court count and the round count. A value that does not fit is refused with its reason. */
export function SessionSizeRows({ schedule, requestChange }: SessionSizeRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row title={t('players.courts')}>
        <View style={styles.control}>
          <SegmentedControl
            label={t('players.courts')}
            options={COURT_RANGES.map(({ courtCount }) => ({
              value: courtCount,
              label: String(courtCount),
              accessibilityLabel: t('common.courtCount', { count: courtCount }),
            }))}
            value={schedule.courtCount}
            onChange={(courtCount) =>
              courtCount !== schedule.courtCount && requestChange({ kind: 'setCourtCount', courtCount })
            }
          />
        </View>
      </Row>
      <Row title={t('players.rounds')}>
        <View style={[styles.control, styles.stepper]}>
          <IconButton
            isFilled
            icon="remove"
            label={t('players.removeRound')}
            onPress={() => requestChange({ kind: 'removeRound' })}
          />
          <Text variant="number" aria-label={t('common.roundCount', { count: schedule.rounds.length })}>
            {schedule.rounds.length}
          </Text>
          <IconButton
            isFilled
            icon="add"
            label={t('players.addRound')}
            onPress={() => requestChange({ kind: 'addRound' })}
          />
        </View>
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  control: { width: 144, marginVertical: -4 },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
