import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { LANGUAGES } from '@/lib/i18n/languages';
import { translators } from '@/lib/i18n/translators';
import { useSettingsStore, type Settings } from '@/store/useSettingsStore';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: translators[language].t('settings.languageName'),
}));

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const language = useSettingsStore((settings) => settings.language);
  return (
    <Section title={t('settings.language')}>
      <SegmentedControl<Settings['language']>
        label={t('settings.language')}
        options={[
          {
            value: 'system',
            label: t('settings.automatic'),
            accessibilityLabel: t('settings.automaticLanguage'),
          },
          ...LANGUAGE_OPTIONS,
        ]}
        value={language}
        onChange={(value) => useSettingsStore.setState({ language: value })}
      />
    </Section>
  );
}
