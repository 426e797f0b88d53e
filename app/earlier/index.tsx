import { useState, type ReactElement } from 'react';
import { EarlierList } from '@/components/earlier/EarlierList';
import { ScheduleActionsSheet, type ScheduleSelection } from '@/components/earlier/ScheduleActionsSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/lib/i18n/LanguageContext';

export default function EarlierRoute(): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<ScheduleSelection>();
  return (
    <>
      <Screen header={<ScreenHeader title={t('home.earlier')} />} hasOwnScroll>
        <EarlierList onOpenActions={setSelection} />
      </Screen>
      {selection && <ScheduleActionsSheet {...selection} onClose={() => setSelection(undefined)} />}
    </>
  );
}
