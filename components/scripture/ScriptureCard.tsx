import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Verse } from '@/lib/bible/verse';
import { SCRIPTURE_FONT_SIZES } from '@/theme/typography';
import { ScriptureText } from './ScriptureText';
import { VerseCitation } from './VerseCitation';

interface VerseCardProps {
  verse: Verse;
  title?: string;
  onPress(): void;
}

export function ScriptureCard({ verse, title, onPress }: VerseCardProps) {
  return (
    <Touchable onPress={onPress}>
      <Card>
        {title ? (
          <Text variant="overline" color="accent">
            {title}
          </Text>
        ) : null}
        <ScriptureText verse={verse} fontSize={SCRIPTURE_FONT_SIZES.S} isCompact />
        <VerseCitation location={verse} />
      </Card>
    </Touchable>
  );
}
