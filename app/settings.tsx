import { useState, type ReactElement } from 'react';
import { AboutSection } from '@/components/settings/AboutSection';
import { ClearDataSheet } from '@/components/settings/ClearDataSheet';
import { CreditsSheet } from '@/components/settings/CreditsSheet';
import { DataSection } from '@/components/settings/DataSection';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { PremiumSection } from '@/components/settings/PremiumSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { NotificationStatusRow } from '@/components/surfaces/NotificationStatusRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/lib/i18n/LanguageContext';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'credits' | 'clearData'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <>
      <Screen header={<ScreenHeader title={t('settings.title')} />}>
        <PremiumSection />
        <Section title={t('settings.alerts')}>
          <RowGroup>
            <NotificationStatusRow />
          </RowGroup>
        </Section>
        <LanguageSection />
        <ThemeSection />
        <AboutSection onOpenCredits={() => setSheet('credits')} />
        <DataSection onClear={() => setSheet('clearData')} />
      </Screen>
      {sheet === 'credits' && <CreditsSheet onClose={closeSheet} />}
      {sheet === 'clearData' && <ClearDataSheet onClose={closeSheet} />}
    </>
  );
}
