import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GridScreen } from '@/components/grid/GridScreen';
import { ShareSheet } from '@/components/share/ShareSheet';
import { TallySheet } from '@/components/tally/TallySheet';
import { BarButton } from '@/components/ui/BarButton';
import { Button } from '@/components/ui/Button';
import { ChipButton } from '@/components/ui/ChipButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatDate } from '@/lib/format/formatDate';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createDraftFromSchedule } from '@/lib/session/createSchedule';
import { isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { useScheduleCreation } from './useScheduleCreation';

type EarlierScheduleScreenProps = { schedule: Schedule };

/** An earlier schedule, read only. */
export function EarlierScheduleScreen({ schedule }: EarlierScheduleScreenProps): ReactElement {
  const { t, language } = useTranslation();
  const [sheetName, setSheetName] = useState<'tally' | 'share'>();
  const { requestSchedule, requestResume, confirmationSheet } = useScheduleCreation();
  const sheetProps = { schedule, onClose: () => setSheetName(undefined) };
  return (
    <>
      <GridScreen
        schedule={schedule}
        header={
          <ScreenHeader title={formatDate(schedule.createdAt, language, 'short')}>
            <IconButton
              icon="share-outline"
              label={t('schedule.share')}
              onPress={() => setSheetName('share')}
            />
          </ScreenHeader>
        }
        progressAccessory={
          !isFinished(schedule) && (
            <ChipButton icon="play" label={t('schedule.resume')} onPress={() => requestResume(schedule)} />
          )
        }
        buttons={
          <>
            <BarButton icon="stats-chart" label={t('schedule.tally')} onPress={() => setSheetName('tally')} />
            <Button
              label={t('schedule.playAgain')}
              onPress={() => requestSchedule(createDraftFromSchedule(schedule))}
              style={styles.mainButton}
            />
          </>
        }
      />
      {sheetName === 'tally' && <TallySheet {...sheetProps} />}
      {sheetName === 'share' && <ShareSheet {...sheetProps} />}
      {confirmationSheet}
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
