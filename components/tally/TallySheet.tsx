import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Schedule } from '@/lib/session/types';
import { FairnessView } from './FairnessView';
import { GamesView } from './GamesView';
import { StandingsView } from './StandingsView';

type TallyView = 'games' | 'fairness' | 'standings';

type TallySheetProps = { schedule: Schedule; onClose: () => void };

export function TallySheet({ schedule, onClose }: TallySheetProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<TallyView>('games');
  const views: TallyView[] = schedule.keepScores ? ['games', 'fairness', 'standings'] : ['games', 'fairness'];
  return (
    <Sheet
      title={t('tally.title')}
      onClose={onClose}
      isFullHeight
      contentKey={view}
      toolbar={
        <SegmentedControl
          label={t('tally.view')}
          options={views.map((value) => ({ value, label: t(`tally.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'games' && <GamesView schedule={schedule} />}
      {view === 'fairness' && <FairnessView schedule={schedule} />}
      {view === 'standings' && <StandingsView schedule={schedule} onClose={onClose} />}
    </Sheet>
  );
}
