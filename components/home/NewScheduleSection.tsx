import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@/lib/scheduling/sizes';
import { useRosterStore } from '@/store/useRosterStore';
import { EntryCard } from './EntryCard';

export function NewScheduleSection(): ReactElement {
  const { t } = useTranslation();
  const memberCount = useRosterStore((roster) => roster.members.length);
  return (
    <Section title={t('home.newSchedule')}>
      <EntryCard
        title={t('home.byName')}
        description={
          memberCount > 0 ? t('home.byNameHint', { count: memberCount }) : t('home.byNameEmptyHint')
        }
        icon="people-outline"
        iconColor="accentText"
        onPress={() => router.navigate('/roster')}
      />
      <EntryCard
        title={t('home.byNumber')}
        description={t('home.byNumberHint', { min: MIN_PLAYER_COUNT, max: MAX_PLAYER_COUNT })}
        icon="keypad-outline"
        iconColor="secondaryAccent"
        onPress={() => router.navigate('/count')}
      />
    </Section>
  );
}
