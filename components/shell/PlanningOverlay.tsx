import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';
import { usePlanningStore } from '@/store/usePlanningStore';

const NOTICEABLE_DELAY_MS = 150;

function PlanningProgress({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), NOTICEABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, isVisible && styles.scrim]}>
      {isVisible && (
        <Card style={styles.card}>
          <Text variant="heading">{t('schedule.planning')}</Text>
          <ProgressBar label={t('schedule.planning')} value={Math.round(100 * progress)} max={100} />
        </Card>
      )}
    </View>
  );
}

/** Takes all touches while the search runs, and shows its progress once the wait is noticeable. */
export function PlanningOverlay(): ReactElement | null {
  const progress = usePlanningStore((state) => state.progress);
  return progress === null ? null : <PlanningProgress progress={progress} />;
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.scrim },
  card: { gap: spacing.lg, padding: spacing.xl },
}));
