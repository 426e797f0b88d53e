import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { openLink } from '@/store/openLink';

const CREDITS = [
  {
    name: 'Open-Meteo.com',
    roleKey: 'settings.creditWeather',
    license: 'CC BY 4.0',
    url: 'https://open-meteo.com/',
  },
  {
    name: 'GeoNames',
    roleKey: 'settings.creditCities',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
  {
    name: 'Barlow Condensed',
    roleKey: 'settings.creditFont',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/jpt/barlow',
  },
  {
    name: 'Inter',
    roleKey: 'settings.creditFont',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/rsms/inter',
  },
  { name: 'Ionicons', roleKey: 'settings.creditIcons', license: 'MIT', url: 'https://ionic.io/ionicons' },
] as const;

type CreditsSheetProps = { onClose: () => void };

export function CreditsSheet({ onClose }: CreditsSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet title={t('settings.credits')} onClose={onClose}>
      <RowGroup>
        {CREDITS.map(({ name, roleKey, license, url }) => (
          <ActionRow
            key={name}
            title={name}
            description={`${t(roleKey)} · ${license}`}
            trailingIcon="open-outline"
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
