import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { useSettingsStore, type Settings } from '@/store/useSettingsStore';

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const theme = useSettingsStore((settings) => settings.theme);
  return (
    <Section title={t('settings.theme')}>
      <SegmentedControl<Settings['theme']>
        label={t('settings.theme')}
        options={[
          {
            value: 'system',
            label: t('settings.automatic'),
            accessibilityLabel: t('settings.automaticTheme'),
          },
          { value: 'dark', label: t('settings.dark') },
          { value: 'light', label: t('settings.light') },
        ]}
        value={theme}
        onChange={(value) => useSettingsStore.setState({ theme: value })}
      />
      <Text variant="caption" color="textSecondary">
        {t('settings.themeHint')}
      </Text>
    </Section>
  );
}
