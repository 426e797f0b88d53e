import { useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useScheduleCreation } from '@/components/schedule/useScheduleCreation';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { NumberRow } from '@/components/ui/NumberRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { isSplitSize, MAX_ROUND_COUNT } from '@/lib/scheduling/sizes';
import type { ScheduleDraft } from '@/lib/session/types';
import { reviewDraft } from '@/lib/setup/reviewDraft';
import { summarizeDraft } from '@/lib/setup/summarizeDraft';
import { MAX_TIMER_MINUTES } from '@/lib/setup/types';
import { spacing } from '@/lib/theme/tokens';
import { updateSetup } from '@/store/useSetupStore';
import { CourtSelector } from './CourtSelector';
import { DraftStatistics } from './DraftStatistics';
import { FirstProblem } from './FirstProblem';
import { OtherProblems } from './OtherProblems';
import { PairingOptionsRow } from './PairingOptionsRow';
import { RoundRobinNotice } from './RoundRobinNotice';
import { useNumberField } from './useNumberField';

const ROUND_RANGE = { min: 1, max: MAX_ROUND_COUNT };
const TIMER_RANGE = { min: 0, max: MAX_TIMER_MINUTES };

type SetupScreenProps = { draft: ScheduleDraft };

export function SetupScreen({ draft }: SetupScreenProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const { requestSchedule, confirmationSheet } = useScheduleCreation();
  const rounds = useNumberField({
    ...ROUND_RANGE,
    initialValue: draft.roundCount,
    onChange: (roundCount) => updateSetup({ roundCount }),
  });
  const timer = useNumberField({
    ...TIMER_RANGE,
    initialValue: draft.timerMinutes,
    onChange: (timerMinutes) => updateSetup({ timerMinutes }),
  });
  const review = useMemo(() => reviewDraft(draft, translator), [draft, translator]);
  const summary = summarizeDraft(draft);
  const playerCount = draft.players.length;
  const hasValidNumbers = rounds.isValid && timer.isValid;

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={t('setup.title')}>
            <View style={styles.chip}>
              <Chip label={t('common.playerCount', { count: playerCount })} />
            </View>
          </ScreenHeader>
        }
        footer={
          <>
            <FirstProblem review={review} />
            <Button
              label={t('setup.generate')}
              icon="shuffle"
              isDisabled={!hasValidNumbers || review.conflicts.length > 0}
              onPress={() => {
                Keyboard.dismiss();
                requestSchedule(draft);
              }}
            />
          </>
        }
      >
        <Section title={t('setup.courts')}>
          <CourtSelector
            playerCount={playerCount}
            value={draft.courtCount}
            onChange={(courtCount) => updateSetup({ courtCount })}
          />
        </Section>
        <RowGroup>
          <NumberRow
            label={t('setup.rounds')}
            description={t('setup.range', ROUND_RANGE)}
            {...rounds.stepperProps}
          />
          <NumberRow label={t('setup.timer')} description={t('setup.timerHint')} {...timer.stepperProps} />
          <SwitchRow
            title={t('setup.start1234')}
            description={t(draft.mode === 'name' ? 'setup.start1234ByName' : 'setup.start1234ByNumber')}
            isOn={draft.start1234}
            onChange={(start1234) => updateSetup({ start1234 })}
          />
          {isSplitSize(playerCount, draft.courtCount) && (
            <SwitchRow
              title={t('setup.mixGroups')}
              description={t('setup.mixGroupsHint')}
              isOn={draft.mixGroups}
              onChange={(mixGroups) => updateSetup({ mixGroups })}
            />
          )}
        </RowGroup>
        <PairingOptionsRow draft={draft} />
        <OtherProblems review={review} />
        {hasValidNumbers && <DraftStatistics summary={summary} isApproximate={review.hasUnevenGames} />}
        {hasValidNumbers && summary.perfectRoundCount !== undefined && (
          <RoundRobinNotice
            roundCount={draft.roundCount}
            perfectRoundCount={summary.perfectRoundCount}
            onChangeRoundCount={(roundCount) => rounds.stepperProps.onChangeText(String(roundCount))}
          />
        )}
      </Screen>
      {confirmationSheet}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingRight: spacing.md },
});
