import { Text, View } from 'react-native';
import { defineStyles } from '@/contexts/ThemeContext';
import type { Verse } from '@/lib/bible/verse';
import { splitIntoLines, type TextRun } from '@/lib/bible/verse-lines';
import { FONTS, MAX_SCRIPTURE_FONT_SIZE, SCRIPTURE_LEADING } from '@/theme/typography';

const SMALL_CAPS_SCALE = 0.8;
const INDENT_EM = 0.85;

interface ScriptureTextProps {
  verse: Verse;
  fontSize: number;
  /** Runs poetry lines together, for a quotation. */
  isCompact?: boolean;
  numberOfLines?: number;
  testID?: string;
}

/** The only component that sets verse text. */
export function ScriptureText({
  verse,
  fontSize,
  isCompact,
  numberOfLines,
  testID,
}: ScriptureTextProps) {
  const styles = useStyles();
  const lines = splitIntoLines(isCompact ? { ...verse, lineStarts: [] } : verse);

  function renderRun({ start, text, isRed, isItalic, isSmallCaps }: TextRun) {
    if (!isRed && !isItalic && !isSmallCaps) return text;
    const smallCaps = { fontSize: fontSize * SMALL_CAPS_SCALE };
    return (
      <Text
        key={start}
        style={[isRed && styles.red, isItalic && styles.italic, isSmallCaps && smallCaps]}
      >
        {text}
      </Text>
    );
  }

  return (
    <View testID={testID}>
      {lines.map(({ start, indentLevel, runs }) => {
        const paddingLeft = Math.max(indentLevel - 1, 0) * INDENT_EM * fontSize;
        const metrics = { fontSize, lineHeight: fontSize * SCRIPTURE_LEADING, paddingLeft };
        return (
          <Text
            key={start}
            numberOfLines={numberOfLines}
            maxFontSizeMultiplier={MAX_SCRIPTURE_FONT_SIZE / fontSize}
            style={[styles.line, metrics]}
          >
            {runs.map(renderRun)}
          </Text>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  line: { fontFamily: FONTS.scripture, color: colors.text },
  red: { color: colors.wordsOfJesus },
  italic: { fontFamily: FONTS.scriptureItalic },
}));
