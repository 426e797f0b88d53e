import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getProgress } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';

type ProgressRowProps = { schedule: Schedule; children?: ReactNode };

export function ProgressRow({ schedule, children }: ProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const { doneCount, matchCount } = getProgress(schedule);
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label={t('schedule.progress')} value={doneCount} max={matchCount} />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
      >{`${doneCount} / ${matchCount}`}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  bar: { flex: 1 },
});
