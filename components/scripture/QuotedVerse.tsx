import { Column } from '@/components/ui/Layout';
import { defineStyles } from '@/contexts/ThemeContext';
import { useSpokenVerse } from '@/hooks/bible/use-spoken-verse';
import type { Verse } from '@/lib/bible/verse';
import { SPACING } from '@/theme/tokens';
import { SCRIPTURE_FONT_SIZES } from '@/theme/typography';
import { ScriptureText } from './ScriptureText';
import { VerseCitation } from './VerseCitation';

export function QuotedVerse({ verse }: { verse: Verse }) {
  return (
    <Column gap="xs" style={useStyles().quote} {...useSpokenVerse(verse)}>
      <ScriptureText verse={verse} fontSize={SCRIPTURE_FONT_SIZES.S} isCompact />
      <VerseCitation location={verse} />
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  quote: {
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
}));
