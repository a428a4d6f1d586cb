import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { WidgetVerse } from '@/services/widgets/widget-publisher';
import type { WidgetPalettes } from '@/widgets/widget-colors';

/** Stored as a property list, so no value may be null. WidgetKit's placeholder has no props. */
export interface DailyVerseProps extends Partial<WidgetVerse> {
  heading?: string;
  palettes?: WidgetPalettes;
}

/** Compiled to a string that the extension runs alone: it can use only its arguments and @expo/ui. */
export function DailyVerseWidget(props: DailyVerseProps, environment: WidgetEnvironment) {
  'widget';
  const family = environment.widgetFamily;
  const link = widgetURL(props.url ?? 'wicklight://');
  const transparentBackground = containerBackground('clear', 'widget');

  if (!props.palettes) return <Spacer modifiers={[transparentBackground]} />;

  // The lock screen applies its own colours.
  if (family === 'accessoryInline') {
    return <Text modifiers={[link, transparentBackground]}>{props.label ?? props.heading}</Text>;
  }
  if (family === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[link, transparentBackground]}>
        <Text modifiers={[font({ size: 13, weight: 'semibold' }), lineLimit(1)]}>
          {props.label ?? props.heading}
        </Text>
        <Text
          modifiers={[font({ size: 13, design: 'serif' }), lineLimit(3), minimumScaleFactor(0.85)]}
        >
          {props.text}
        </Text>
      </VStack>
    );
  }

  const colors = environment.colorScheme === 'dark' ? props.palettes.dark : props.palettes.light;
  // StandBy and tinted home screens remove the background, on which the theme's colours depend.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const hasBackground =
    !('showsContainerBackground' in environment) || environment.showsContainerBackground;
  const textColors =
    isFullColor && hasBackground ? colors : { text: 'white', accent: 'white', muted: 'white' };
  const maxFontSize = family === 'systemLarge' ? 28 : 18;
  const minFontSize = 11;
  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
  // iOS 16 has neither content margins nor container backgrounds.
  const containerModifiers = environment.widgetContentMargins
    ? [link, containerBackground(colors.page, 'widget')]
    : [link, padding({ all: 16 }), background(colors.page)];

  return (
    <VStack alignment="leading" spacing={4} modifiers={containerModifiers}>
      <Text
        modifiers={[
          font({ size: 11, weight: 'semibold' }),
          kerning(1),
          foregroundStyle(textColors.accent),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {props.heading?.toUpperCase()}
      </Text>
      <Text
        modifiers={[
          font({ size: maxFontSize, design: 'serif' }),
          foregroundStyle(textColors.text),
          minimumScaleFactor(minFontSize / maxFontSize),
          fill,
        ]}
      >
        {props.text}
      </Text>
      <HStack spacing={4} modifiers={[lineLimit(1), minimumScaleFactor(0.8)]}>
        <Text
          modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(textColors.accent)]}
        >
          {props.label ?? ''}
        </Text>
        <Text modifiers={[font({ size: 12 }), foregroundStyle(textColors.muted)]}>
          {props.translationCode ?? ''}
        </Text>
      </HStack>
    </VStack>
  );
}
