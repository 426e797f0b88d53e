import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/lib/format/formatDuration';
import { useNow } from '@/lib/hooks/useNow';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getDeadline } from '@/lib/session/matches';
import type { RunningMatch } from '@/lib/session/types';

const TICK_INTERVAL_MS = 1000;
const MINUTES_AND_SECONDS_LENGTH = 'mm:ss'.length;

type MatchTimerProps = { match: RunningMatch; timerMinutes: number; fontSize: number };

/** The only component that renders on a tick. */
export function MatchTimer({ match, timerMinutes, fontSize }: MatchTimerProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS, match.startedAt);
  const isOvertime = now >= (getDeadline(match, timerMinutes) ?? Infinity);
  const elapsedText = formatDuration(now - match.startedAt);
  return (
    <View accessible role="timer" style={styles.timer}>
      <Text
        variant="number"
        color={isOvertime ? 'warning' : 'text'}
        allowFontScaling={false}
        style={{
          fontSize: (fontSize * MINUTES_AND_SECONDS_LENGTH) / elapsedText.length,
          lineHeight: 1.15 * fontSize,
        }}
      >
        {elapsedText}
      </Text>
      {isOvertime && (
        <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={1.2} style={styles.overtime}>
          {t('schedule.overtime')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center' },
  overtime: { marginTop: -2, marginBottom: 2, fontSize: 11, lineHeight: 14 },
});
