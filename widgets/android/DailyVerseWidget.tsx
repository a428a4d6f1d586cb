// The library calls components as plain functions, in which React Compiler's hook would throw.
'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetVerse } from '@/services/widgets/widget-publisher';
import { RADII, SPACING } from '@/theme/tokens';
import { FONTS, TEXT_VARIANTS } from '@/theme/typography';
import type { WidgetColors } from '@/widgets/widget-colors';
import { fitText } from './fit-text';

interface DailyVerseProps {
  heading: string;
  /** Shown when there is no `verse`. */
  emptyText: string;
  verse: WidgetVerse | undefined;
  colors: WidgetColors;
  /** In dp, as the launcher measured it. */
  width: number;
  height: number;
}

const PADDING = SPACING.lg;
const LABEL_STYLE = { ...TEXT_VARIANTS.small, fontFamily: FONTS.semibold };
const LABEL_HEIGHT = LABEL_STYLE.lineHeight + SPACING.xs;
const MIN_HEIGHT_FOR_HEADING = 150;

export function DailyVerseWidget({
  heading,
  emptyText,
  verse,
  colors,
  width,
  height,
}: DailyVerseProps) {
  const text = verse?.text ?? emptyText;
  const hasHeading = height >= MIN_HEIGHT_FOR_HEADING;
  const textHeight = height - 2 * PADDING - (hasHeading ? 2 : 1) * LABEL_HEIGHT;
  const { fontSize, lineHeight, maxLines } = fitText(text, width - 2 * PADDING, textHeight);

  return (
    <FlexWidget
      clickAction={verse ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={verse && { uri: verse.url }}
      // The widget is drawn as a bitmap, so this label is all that a screen reader gets.
      accessibilityLabel={
        verse ? `${heading}. ${text} ${verse.label} ${verse.translationCode}` : text
      }
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: RADII.card,
        backgroundColor: colors.page,
      }}
    >
      {hasHeading && (
        <TextWidget
          text={heading.toUpperCase()}
          allowFontScaling={false}
          maxLines={1}
          truncate="END"
          style={{ ...LABEL_STYLE, letterSpacing: 1, color: colors.accent }}
        />
      )}
      <FlexWidget style={{ flex: 1, justifyContent: 'center' }}>
        <TextWidget
          text={text}
          allowFontScaling={false}
          maxLines={maxLines}
          truncate="END"
          style={{
            fontFamily: verse ? FONTS.scripture : FONTS.regular,
            fontSize,
            lineHeight,
            color: colors.text,
          }}
        />
      </FlexWidget>
      {verse && (
        <FlexWidget style={{ flexDirection: 'row' }}>
          <TextWidget
            text={verse.label}
            allowFontScaling={false}
            maxLines={1}
            style={{ ...LABEL_STYLE, color: colors.accent }}
          />
          <TextWidget
            text={verse.translationCode}
            allowFontScaling={false}
            maxLines={1}
            style={{ ...TEXT_VARIANTS.small, marginLeft: SPACING.xs, color: colors.muted }}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
