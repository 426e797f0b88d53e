import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';

type AboutSectionProps = { onOpenCredits: () => void };

export function AboutSection({ onOpenCredits }: AboutSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <Row icon="information-circle-outline" title={t('settings.version')}>
          <Text color="textSecondary">{Constants.expoConfig?.version}</Text>
        </Row>
        <ActionRow icon="heart-outline" title={t('settings.credits')} onPress={onOpenCredits} />
      </RowGroup>
    </Section>
  );
}
