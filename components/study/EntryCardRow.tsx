import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { defineStyles } from '@/contexts/ThemeContext';
import { useTextSharing } from '@/hooks/app/use-text-sharing';
import { formatSharedEntry, formatSourceCitation } from '@/services/study/entry-citation';
import type { LabelledEntry } from '@/services/study/entry-ranges';
import type { EntryRow } from '@/services/study/entry-rows';
import { formatTradition } from '@/services/study/traditions';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

function EntryHeader({ entry }: { entry: LabelledEntry }) {
  const { t } = useTranslation();
  return (
    // One element, so that a screen reader always starts an entry with its label.
    <Column accessible role="heading" gap="xs">
      <Row spread wrap gap="sm">
        <Row gap="xs">
          <Icon name="library-outline" color="commentaryLabel" size={SIZES.smallIcon} />
          <Text variant="overline" color="commentaryLabel">
            {t('study.label')}
          </Text>
        </Row>
        <Pill color="commentaryLabel" label={formatTradition(entry.tradition)} />
      </Row>
      <Text variant="title">{entry.author}</Text>
      <Text variant="caption" color="muted">{`${entry.work} · ${entry.year}`}</Text>
      <Text variant="label" color="commentaryLabel">
        {t('study.covers', { reference: entry.rangeLabel })}
      </Text>
    </Column>
  );
}

function EntryFooter({ entry, onReport }: { entry: LabelledEntry; onReport(): void }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing();
  const iconProps = { color: 'muted', size: SIZES.smallIcon } as const;
  return (
    <View style={useStyles().footer}>
      <Text variant="caption" color="muted">
        {formatSourceCitation(entry)}
      </Text>
      <Row spread>
        <TextButton
          icon="flag-outline"
          color="muted"
          label={t('study.report')}
          onPress={onReport}
        />
        <Row>
          <IconButton
            {...iconProps}
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => copyText(formatSharedEntry(entry))}
          />
          <IconButton
            {...iconProps}
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareText(formatSharedEntry(entry))}
          />
        </Row>
      </Row>
    </View>
  );
}

interface EntryCardRowProps {
  row: EntryRow;
  onToggleFold(entryId: string): void;
  onReport(entryId: string): void;
}

export function EntryCardRow({ row, onToggleFold, onReport }: EntryCardRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, isFirst, isLast, fold } = row;
  return (
    <View
      testID={isFirst ? 'study-entry' : undefined}
      style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
    >
      {isFirst && <EntryHeader entry={entry} />}
      <Text accessibilityLanguage="en" testID="study-text">
        {row.text}
      </Text>
      {isLast && (
        <View>
          {fold !== 'none' && (
            <TextButton
              color="commentaryLabel"
              label={t(fold === 'folded' ? 'study.readMore' : 'study.showLess')}
              onPress={() => onToggleFold(entry.id)}
            />
          )}
          <EntryFooter entry={entry} onReport={() => onReport(entry.id)} />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  slice: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    backgroundColor: colors.commentaryCard,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.commentaryLine },
}));
