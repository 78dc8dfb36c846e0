import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';
import type { ActivityProps } from './activityProps';

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * therefore refer only to its parameters and to the exports of @expo/ui.
 */
function renderActivity(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = props.colors;
  const status = environment.isStale ? props.staleStatus : props.status;
  const statusLabel = accessibilityLabel(status.text);

  const cover = (
    <Image
      systemName="book.closed.fill"
      size={16}
      color={colors.text}
      modifiers={[
        frame({ width: 36, height: 48 }),
        background(props.coverColor),
        cornerRadius(5),
        accessibilityHidden(),
      ]}
    />
  );
  const titleFont = font({ textStyle: 'headline', design: 'serif' });
  const statusFont = font({ textStyle: 'footnote' });
  const description = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[titleFont, foregroundStyle(colors.text), lineLimit(1)]}>
        {props.bookTitle}
      </Text>
      <Text modifiers={[statusFont, foregroundStyle(colors.secondaryText), lineLimit(2)]}>
        {status.text}
      </Text>
    </VStack>
  );
  const symbol = (
    <Image
      systemName={status.symbolName}
      size={18}
      color={status.color}
      modifiers={[statusLabel]}
    />
  );
  const percent = (
    <Text modifiers={[monospacedDigit(), foregroundStyle(status.color)]}>{props.percentText}</Text>
  );
  const ringFrame = frame({ width: 20, height: 20 });
  const ring = (
    <ProgressView
      value={props.fraction}
      modifiers={[progressViewStyle('circular'), tint(status.color), ringFrame, statusLabel]}
    />
  );
  const bar = (
    <ProgressView
      value={props.fraction}
      modifiers={[progressViewStyle('linear'), tint(status.color)]}
    />
  );
  const indicator = status.showsProgress ? percent : symbol;
  const smallIndicator = status.showsProgress ? ring : symbol;
  const backgroundTint = activityBackgroundTint(colors.background);

  return {
    banner: (
      <VStack spacing={12} modifiers={[padding({ all: 16 }), backgroundTint]}>
        <HStack spacing={12}>
          {cover}
          {description}
          <Spacer />
          {indicator}
        </HStack>
        {bar}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 8 }), backgroundTint]}>
        {description}
        {bar}
      </VStack>
    ),
    compactLeading: <Image systemName="book.closed.fill" size={15} color={colors.accent} />,
    compactTrailing: smallIndicator,
    minimal: smallIndicator,
    expandedLeading: <VStack modifiers={[padding({ leading: 8, top: 8 })]}>{cover}</VStack>,
    expandedCenter: description,
    expandedTrailing: <VStack modifiers={[padding({ trailing: 8, top: 8 })]}>{indicator}</VStack>,
    expandedBottom: <VStack modifiers={[padding({ all: 8 })]}>{bar}</VStack>,
  };
}

export const transferActivity = createLiveActivity('TransferActivity', renderActivity);
