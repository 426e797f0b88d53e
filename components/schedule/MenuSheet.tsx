import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';

type MenuSheetProps = {
  onShare: () => void;
  onSwap: () => void;
  onRegenerate: () => void;
  onClose: () => void;
};

export function MenuSheet({ onShare, onSwap, onRegenerate, onClose }: MenuSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('schedule.title')} onClose={onClose}>
      <RowGroup>
        <ActionRow
          icon="share-outline"
          title={t('schedule.share')}
          description={t('schedule.shareDescription')}
          onPress={onShare}
        />
        <ActionRow
          icon="swap-horizontal"
          title={t('players.swap')}
          description={t('players.swapDescription')}
          onPress={onSwap}
        />
        <ActionRow
          icon="shuffle"
          title={t('schedule.regenerate')}
          description={t('schedule.regenerateDescription')}
          onPress={onRegenerate}
        />
      </RowGroup>
    </Sheet>
  );
}
