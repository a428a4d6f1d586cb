import { Text } from '@/components/ui/Text';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { formatLocationLabel, type VerseLocation } from '@/lib/bible/verse';

export function VerseCitation({ location, testID }: { location: VerseLocation; testID?: string }) {
  return (
    <Text variant="caption">
      <Text variant="label" color="accent" testID={testID}>
        {formatLocationLabel(location)}
      </Text>{' '}
      <Text variant="small" color="muted">
        {TRANSLATIONS[location.translationId].code}
      </Text>
    </Text>
  );
}
