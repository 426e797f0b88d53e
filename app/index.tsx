import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ScheduleActionsSheet, type ScheduleSelection } from '@/components/earlier/ScheduleActionsSheet';
import { CurrentScheduleCard } from '@/components/home/CurrentScheduleCard';
import { EarlierSection } from '@/components/home/EarlierSection';
import { HomeHeader } from '@/components/home/HomeHeader';
import { NewScheduleSection } from '@/components/home/NewScheduleSection';
import { NoScheduleCard } from '@/components/home/NoScheduleCard';
import { AdBanner } from '@/components/premium/AdBanner';
import { StorageNotice } from '@/components/shell/StorageNotice';
import { Screen } from '@/components/ui/Screen';
import { WhileFocused } from '@/components/ui/WhileFocused';
import { spacing } from '@/lib/theme/tokens';
import { useScheduleStore } from '@/store/useScheduleStore';

export default function HomeRoute(): ReactElement {
  const schedule = useScheduleStore((state) => state.schedule);
  const [selection, setSelection] = useState<ScheduleSelection>();
  return (
    <>
      <Screen header={<HomeHeader />} hasOwnScroll>
        <ScrollView contentContainerStyle={styles.content}>
          <StorageNotice />
          {schedule ? (
            <CurrentScheduleCard
              schedule={schedule}
              onOpenActions={() => setSelection({ id: schedule.id, schedule })}
            />
          ) : (
            <NoScheduleCard />
          )}
          <NewScheduleSection />
          <EarlierSection onOpenActions={setSelection} />
        </ScrollView>
        <AdBanner />
      </Screen>
      <WhileFocused>
        {selection && <ScheduleActionsSheet {...selection} onClose={() => setSelection(undefined)} />}
      </WhileFocused>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
