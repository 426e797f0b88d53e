import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  activityBackgroundTint,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { CourtContent, SessionContent } from '@/lib/surfaces/types';
import type { IosWidgetTheme } from './iosWidgetTheme';

/** At least one court of content is playing. */
export type MatchActivityProps = { content: SessionContent; theme: IosWidgetTheme };

/**
 * The Live Activity: the lock-screen banner and the Dynamic Island. Like IosSessionWidget it is compiled to a
 * string of its own, so the two cannot share helpers.
 */
export function MatchActivity(props: MatchActivityProps): LiveActivityLayout {
  'widget';
  const content = props.content;
  const colors = props.theme.colors;
  const fonts = props.theme.fonts;
  const longestRunningCourt = content.courts
    .filter((court) => court.state === 'playing')
    .reduce((longest, court) => (court.startedAt < longest.startedAt ? court : longest));

  function renderText(text: string, size: number, color: string, family = fonts.bold): ReactElement {
    return (
      <Text
        modifiers={[
          font({ family, size, weight: family === fonts.title ? 'heavy' : 'bold' }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderTimer(
    startedAt: number,
    size: number,
    color: string,
    alignment: 'leading' | 'center' | 'trailing',
  ): ReactElement {
    return (
      <Text
        date={new Date(startedAt)}
        dateStyle="timer"
        modifiers={[
          font({ family: fonts.bold, size }),
          monospacedDigit(),
          foregroundStyle(color),
          multilineTextAlignment(alignment),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      />
    );
  }

  function renderCourt(court: CourtContent): ReactElement {
    const isDone = court.state === 'done';
    return (
      <VStack
        key={court.courtIndex}
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' }), accessibilityElement('combine')]}
      >
        {renderText(court.title.toUpperCase(), 12, colors.textSecondary)}
        <HStack modifiers={[frame({ height: 36 })]}>
          {court.state === 'playing'
            ? renderTimer(court.startedAt, 34, colors.text, 'leading')
            : renderText(court.stateText, 24, colors.textSecondary)}
        </HStack>
        {renderText(court.teamA, 15, isDone ? colors.textSecondary : colors.accent)}
        {renderText(court.teamB, 15, isDone ? colors.textSecondary : colors.secondaryAccent)}
      </VStack>
    );
  }

  function renderOnlyCourt(court: typeof longestRunningCourt): ReactElement {
    return (
      <HStack modifiers={[accessibilityElement('combine')]}>
        <VStack alignment="leading" spacing={0}>
          {renderText(court.title.toUpperCase(), 12, colors.textSecondary)}
          {renderText(court.teamA, 26, colors.accent)}
          {renderText(court.teamB, 26, colors.secondaryAccent)}
        </VStack>
        <Spacer minLength={0} />
        {renderTimer(court.startedAt, 60, colors.text, 'trailing')}
      </HStack>
    );
  }

  const title = renderText(content.title.toUpperCase(), 20, colors.text, fonts.title);
  const progress = renderText(content.progressText, 15, colors.textSecondary);
  const courts =
    content.courts.length === 1 ? (
      renderOnlyCourt(longestRunningCourt)
    ) : (
      <HStack spacing={12} alignment="top">
        {content.courts.map(renderCourt)}
      </HStack>
    );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={3}
        modifiers={[padding({ horizontal: 16, vertical: 11 }), activityBackgroundTint(colors.background)]}
      >
        <HStack spacing={5} alignment="firstTextBaseline">
          {title}
          {renderText(content.subtitle.toUpperCase(), 20, colors.textSecondary, fonts.title)}
          <Spacer minLength={0} />
          {progress}
        </HStack>
        {courts}
        <HStack spacing={6} alignment="firstTextBaseline">
          <HStack modifiers={[fixedSize()]}>
            {renderText(content.footerTitle.toUpperCase(), 11, colors.textSecondary)}
          </HStack>
          {renderText(content.footerText, 14, colors.text)}
        </HStack>
      </VStack>
    ),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ all: 10 }), activityBackgroundTint(colors.background)]}
      >
        {renderText(longestRunningCourt.title.toUpperCase(), 14, colors.textSecondary)}
        {renderTimer(longestRunningCourt.startedAt, 32, colors.accent, 'leading')}
      </VStack>
    ),
    compactLeading: (
      <HStack spacing={4}>
        <Image systemName="tennisball.fill" size={14} color={colors.accent} />
        {renderText(longestRunningCourt.title, 15, colors.text)}
      </HStack>
    ),
    // Timer text takes all the width that it is offered, which would stretch the island.
    compactTrailing: (
      <HStack modifiers={[frame({ width: 44 })]}>
        {renderTimer(longestRunningCourt.startedAt, 17, colors.accent, 'trailing')}
      </HStack>
    ),
    minimal: (
      <HStack modifiers={[frame({ width: 30 })]}>
        {renderTimer(longestRunningCourt.startedAt, 13, colors.accent, 'center')}
      </HStack>
    ),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{title}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{progress}</HStack>,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{courts}</VStack>,
  };
}
