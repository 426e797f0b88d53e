import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getCurrentRoundIndex, isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { ShareRow } from './ShareRow';
import { useExport, type ExportKind } from './useExport';

type ShareSheetProps = { schedule: Schedule; onClose: () => void };

type RowBehavior = Pick<ComponentProps<typeof ShareRow>, 'isBusy' | 'isDisabled' | 'onPress'>;

export function ShareSheet({ schedule, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const { state, startExport } = useExport(schedule);

  function getRowBehavior(kind: ExportKind): RowBehavior {
    return {
      isBusy: state.status === 'busy' && state.kind === kind,
      isDisabled: state.status === 'busy',
      onPress: () => startExport(kind),
    };
  }

  const failureNotice = state.status === 'failed' && (
    <Notice
      message={state.message}
      action={{ label: t('common.retry'), onPress: () => startExport(state.kind) }}
    />
  );

  return (
    <Sheet title={t('share.title')} onClose={onClose} toolbar={failureNotice}>
      <Section title={t('share.sheetSection')}>
        <RowGroup>
          <ShareRow
            icon="print-outline"
            title={t('share.print')}
            description={t('share.printDescription')}
            {...getRowBehavior('print')}
          />
          <ShareRow
            icon="document-text-outline"
            title={t('share.sharePdf')}
            description={t('share.sharePdfDescription')}
            {...getRowBehavior('pdf')}
          />
        </RowGroup>
      </Section>
      <Section title={t('share.textSection')}>
        <RowGroup>
          <ShareRow
            icon="chatbubbles-outline"
            title={t('share.shareSchedule')}
            description={t('share.shareScheduleDescription')}
            {...getRowBehavior('scheduleText')}
          />
          {!isFinished(schedule) && (
            <ShareRow
              icon="chatbubble-outline"
              title={t('share.shareRound', { number: getCurrentRoundIndex(schedule) + 1 })}
              description={t('share.shareRoundDescription')}
              {...getRowBehavior('roundText')}
            />
          )}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
