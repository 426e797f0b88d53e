import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SessionSummary } from '@/components/tally/SessionSummary';
import { getRelaxations } from '@/lib/session/getRelaxations';
import { getCurrentRoundIndex, isFinished } from '@/lib/session/progress';
import type { Round, Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { ColumnHeadings } from './ColumnHeadings';
import { RoundRow } from './RoundRow';

/** Lets the ended cell fade before the list moves. */
const FOLLOW_DELAY_MS = 400;
/** From this window height, the round before the current one stays in view too. */
const MIN_HEIGHT_FOR_TWO_ROUNDS = 700;
/** Room to scroll the last row above a toast. */
const END_PADDING = 72;

type RoundListProps = { schedule: Schedule };

/** The rounds, opened at the current one and following it. A finished schedule starts with its summary. */
export function RoundList({ schedule }: RoundListProps): ReactElement {
  const list = useRef<FlashListRef<Round>>(null);
  const isMotionReduced = useReducedMotion();
  const relaxations = useMemo(() => getRelaxations(schedule), [schedule]);
  const currentIndex = isFinished(schedule) ? undefined : getCurrentRoundIndex(schedule);
  const { height, fontScale } = useWindowDimensions();
  const previousRoundCount = height / fontScale >= MIN_HEIGHT_FOR_TWO_ROUNDS ? 1 : 0;
  const topIndex = Math.max(0, (currentIndex ?? 0) - previousRoundCount);
  const [initialIndex] = useState(topIndex);
  const followedIndex = useRef(currentIndex);

  useEffect(() => {
    if (followedIndex.current === currentIndex) return;
    const timer = setTimeout(() => {
      followedIndex.current = currentIndex;
      const animated = !isMotionReduced;
      if (topIndex === 0) list.current?.scrollToTop({ animated });
      else void list.current?.scrollToIndex({ index: topIndex, animated });
    }, FOLLOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currentIndex, isMotionReduced, topIndex]);

  return (
    <>
      {currentIndex !== undefined && <ColumnHeadings />}
      <FlashList
        ref={list}
        data={schedule.rounds}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          currentIndex === undefined ? (
            <>
              <View style={styles.summary}>
                <SessionSummary schedule={schedule} />
              </View>
              <ColumnHeadings />
            </>
          ) : null
        }
        renderItem={({ item, index }) => (
          <RoundRow
            round={item}
            roundIndex={index}
            isCurrent={index === currentIndex}
            warningFlags={relaxations[index].map((reasons) => reasons.length > 0)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: END_PADDING },
  summary: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
