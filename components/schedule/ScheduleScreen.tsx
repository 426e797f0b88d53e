import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { GridScreen } from '@/components/grid/GridScreen';
import { MainActionButton } from '@/components/match/MainActionButton';
import { RoundHeader } from '@/components/match/RoundHeader';
import { useMatchActions } from '@/components/match/useMatchActions';
import { PlayersSheet } from '@/components/players/PlayersSheet';
import { SwapSheet } from '@/components/players/SwapSheet';
import { ShareSheet } from '@/components/share/ShareSheet';
import { AlertBanner } from '@/components/surfaces/AlertBanner';
import { TallySheet } from '@/components/tally/TallySheet';
import { BarButton } from '@/components/ui/BarButton';
import { ChipButton } from '@/components/ui/ChipButton';
import { IconButton } from '@/components/ui/IconButton';
import { WeatherButton } from '@/components/weather/WeatherButton';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createDraftFromSchedule } from '@/lib/session/createSchedule';
import { getCurrentRoundIndex, isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { MenuSheet } from './MenuSheet';
import { RegenerateSheet } from './RegenerateSheet';
import { useScheduleCreation } from './useScheduleCreation';

type OpenSheet =
  { name: 'menu' | 'tally' | 'players' | 'share' | 'regenerate' } | { name: 'swap'; roundIndex: number };

type ScheduleScreenProps = { schedule: Schedule };

export function ScheduleScreen({ schedule }: ScheduleScreenProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { actions, matchSheets } = useMatchActions(schedule);
  const { requestSchedule } = useScheduleCreation();
  const openSwapSheet = useCallback((roundIndex: number) => setSheet({ name: 'swap', roundIndex }), []);
  const sheetProps = { schedule, onClose: () => setSheet(undefined) };

  return (
    <>
      <GridScreen
        schedule={schedule}
        actions={actions}
        onPressRound={openSwapSheet}
        header={
          <RoundHeader schedule={schedule}>
            <IconButton
              icon="ellipsis-horizontal"
              label={t('schedule.menu')}
              onPress={() => setSheet({ name: 'menu' })}
            />
            <WeatherButton />
          </RoundHeader>
        }
        progressAccessory={
          !isFinished(schedule) && (
            <ChipButton
              icon="expand"
              label={t('schedule.courtside')}
              onPress={() => router.navigate('/courtside')}
            />
          )
        }
        banner={<AlertBanner />}
        buttons={
          <>
            <BarButton
              icon="stats-chart"
              label={t('schedule.tally')}
              onPress={() => setSheet({ name: 'tally' })}
            />
            <BarButton
              icon="people"
              label={t('players.title')}
              onPress={() => setSheet({ name: 'players' })}
            />
            <MainActionButton
              schedule={schedule}
              actions={actions}
              finishedAction={{
                label: t('schedule.playAgain'),
                onPress: () => requestSchedule(createDraftFromSchedule(schedule)),
              }}
            />
          </>
        }
      />
      {sheet?.name === 'menu' && (
        <MenuSheet
          onShare={() => setSheet({ name: 'share' })}
          onSwap={() => openSwapSheet(getCurrentRoundIndex(schedule))}
          onRegenerate={() => setSheet({ name: 'regenerate' })}
          onClose={sheetProps.onClose}
        />
      )}
      {sheet?.name === 'tally' && <TallySheet {...sheetProps} />}
      {sheet?.name === 'players' && <PlayersSheet {...sheetProps} />}
      {sheet?.name === 'share' && <ShareSheet {...sheetProps} />}
      {sheet?.name === 'regenerate' && <RegenerateSheet {...sheetProps} />}
      {sheet?.name === 'swap' && <SwapSheet {...sheetProps} initialRoundIndex={sheet.roundIndex} />}
      {matchSheets}
    </>
  );
}
