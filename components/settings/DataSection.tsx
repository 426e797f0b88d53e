import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';

type DataSectionProps = { onClear: () => void };

export function DataSection({ onClear }: DataSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ActionRow
          icon="trash-outline"
          color="danger"
          title={t('settings.clear')}
          trailingIcon={null}
          onPress={onClear}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('settings.privacy')}
      </Text>
    </Section>
  );
}
