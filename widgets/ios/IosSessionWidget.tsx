import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { CourtContent, MessageContent, SessionContent, WidgetContent } from '@/lib/surfaces/types';
import type { IosWidgetTheme } from './iosWidgetTheme';

/** The props are empty while WidgetKit draws its placeholder. */
type IosSessionWidgetProps = { content?: WidgetContent; theme?: IosWidgetTheme };

/**
 * The small and medium home screen widget. The 'widget' directive compiles this function to a string, so it can
 * use only its arguments and @expo/ui, and no spread syntax, which Babel turns into outer helpers.
 */
export function IosSessionWidget(props: IosSessionWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!props.content || !props.theme)
    return (
      <VStack modifiers={[containerBackground('black', 'widget')]}>
        <Spacer />
      </VStack>
    );
  const content = props.content;
  const colors = props.theme.colors;
  const fonts = props.theme.fonts;
  const isSmall = environment.widgetFamily === 'systemSmall';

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

  function renderState(court: CourtContent, size: number, alignment: 'leading' | 'trailing'): ReactElement {
    if (court.state !== 'playing')
      return renderText(court.stateText, isSmall ? 15 : 22, colors.textSecondary);
    return (
      <Text
        date={new Date(court.startedAt)}
        dateStyle="timer"
        modifiers={[
          font({ family: fonts.bold, size }),
          monospacedDigit(),
          foregroundStyle(isSmall ? colors.accent : colors.text),
          multilineTextAlignment(alignment),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      />
    );
  }

  function renderCourtRow(court: CourtContent, timerSize: number): ReactElement {
    return (
      <HStack key={court.courtIndex} modifiers={[accessibilityElement('combine')]}>
        {renderText(court.title, 15, colors.text)}
        <Spacer minLength={0} />
        {renderState(court, timerSize, 'trailing')}
      </HStack>
    );
  }

  function renderCourtColumn(court: CourtContent): ReactElement {
    const isDone = court.state === 'done';
    return (
      <VStack
        key={court.courtIndex}
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' }), accessibilityElement('combine')]}
      >
        {renderText(court.title.toUpperCase(), 11, colors.textSecondary)}
        <HStack modifiers={[frame({ height: 30 })]}>{renderState(court, 28, 'leading')}</HStack>
        {renderText(court.teamA, 14, isDone ? colors.textSecondary : colors.accent)}
        {renderText(court.teamB, 14, isDone ? colors.textSecondary : colors.secondaryAccent)}
      </VStack>
    );
  }

  function renderOnlyCourt(court: CourtContent): ReactElement {
    return (
      <HStack modifiers={[accessibilityElement('combine')]}>
        <VStack alignment="leading" spacing={0}>
          {renderText(court.title.toUpperCase(), 11, colors.textSecondary)}
          {renderText(court.teamA, 24, colors.accent)}
          {renderText(court.teamB, 24, colors.secondaryAccent)}
        </VStack>
        <Spacer minLength={0} />
        {renderState(court, 54, 'trailing')}
      </HStack>
    );
  }

  function renderCourts(courts: CourtContent[]): ReactElement | ReactElement[] {
    if (isSmall) return courts.map((court) => renderCourtRow(court, [36, 24, 18][courts.length - 1]));
    if (courts.length === 1) return renderOnlyCourt(courts[0]);
    return (
      <HStack spacing={10} alignment="top">
        {courts.map(renderCourtColumn)}
      </HStack>
    );
  }

  function renderSession(session: SessionContent): ReactElement {
    const footerTitle = renderText(session.footerTitle.toUpperCase(), 11, colors.textSecondary);
    const footerText = renderText(session.footerText, 14, colors.text);
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={5} alignment="firstTextBaseline">
          {renderText(session.title.toUpperCase(), 20, colors.text, fonts.title)}
          {renderText(session.subtitle.toUpperCase(), 20, colors.textSecondary, fonts.title)}
          <Spacer minLength={0} />
          {!isSmall && renderText(session.progressText, 14, colors.textSecondary)}
        </HStack>
        <Spacer minLength={0} />
        {renderCourts(session.courts)}
        <Spacer minLength={0} />
        {isSmall ? (
          <VStack alignment="leading" spacing={0}>
            {footerTitle}
            {footerText}
          </VStack>
        ) : (
          <HStack spacing={6} alignment="firstTextBaseline">
            <HStack modifiers={[fixedSize()]}>{footerTitle}</HStack>
            {footerText}
          </HStack>
        )}
      </VStack>
    );
  }

  function renderMessage(message: MessageContent): ReactElement {
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack spacing={6}>
          <Image systemName="tennisball.fill" size={16} color={colors.accent} />
          {renderText(message.appName.toUpperCase(), 16, colors.textSecondary, fonts.title)}
        </HStack>
        <Spacer minLength={0} />
        <Text
          modifiers={[
            font({ family: fonts.title, size: isSmall ? 22 : 32, weight: 'heavy' }),
            foregroundStyle(colors.text),
            lineLimit(2),
            minimumScaleFactor(0.6),
          ]}
        >
          {message.title.toUpperCase()}
        </Text>
        <Text
          modifiers={[
            font({ size: 13 }),
            foregroundStyle(colors.textSecondary),
            lineLimit(2),
            minimumScaleFactor(0.7),
          ]}
        >
          {message.message}
        </Text>
      </VStack>
    );
  }

  return (
    <VStack
      modifiers={[
        padding({ horizontal: 16, vertical: 12 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        // iOS 16 has neither content margins nor a container background.
        environment.widgetContentMargins
          ? containerBackground(colors.background, 'widget')
          : background(colors.background),
        widgetURL(content.url),
      ]}
    >
      {content.kind === 'session' ? renderSession(content) : renderMessage(content)}
    </VStack>
  );
}
