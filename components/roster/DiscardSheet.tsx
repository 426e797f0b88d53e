import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { abbreviateName } from '@/lib/roster/describeNameProblem';
import { normalizeName } from '@/lib/roster/names';

type DiscardSheetProps = { text: string; onDiscard: () => void; onCancel: () => void };

export function DiscardSheet({ text, onDiscard, onCancel }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('roster.discardTitle')}
      message={t('roster.discardMessage', { text: abbreviateName(normalizeName(text)) })}
      confirmLabel={t('roster.discard')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
