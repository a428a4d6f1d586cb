import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRuntime } from '@/contexts/RuntimeContext';
import { defineStyles } from '@/contexts/ThemeContext';
import { useReading } from '@/hooks/bible/use-reading';
import { formatLocationLabel, type VerseLocation } from '@/lib/bible/verse';
import { CONTENT_COLUMN, SIZES, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

interface BannerProps {
  icon: IconName;
  label: string;
  onPress(): void;
  onDismiss(): void;
}

function formatNonBreakingLabel(location: VerseLocation): string {
  return formatLocationLabel(location).replaceAll(' ', '\u00a0');
}

function Banner({ icon, label, onPress, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.container}>
      <Row fill style={styles.banner}>
        <Touchable aria-label={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} color="onAccent" size={SIZES.smallIcon} />
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
        <IconButton
          icon="close"
          color="onAccent"
          size={SIZES.smallIcon}
          label={t('feed.readOnFromHere')}
          onPress={onDismiss}
        />
      </Row>
    </Row>
  );
}

/** Offers the way back from a jump, or else a newer position from another device. */
export function PositionBanner() {
  const { t } = useTranslation();
  const { reading, positionSync, deviceStore } = useRuntime();
  const returnPosition = useReading((state) => (state.jumpOrigin ? state.position : undefined));
  const offer = useStore(deviceStore, (state) => state.positionSync?.offer);

  if (returnPosition) {
    return (
      <Banner
        icon="return-up-back"
        label={t('feed.backToPosition', { reference: formatNonBreakingLabel(returnPosition) })}
        onPress={reading.returnFromJump}
        onDismiss={reading.keepCurrentVerse}
      />
    );
  }
  if (!offer) return null;
  return (
    <Banner
      icon="phone-portrait-outline"
      label={t('sync.offer', { reference: formatNonBreakingLabel(offer) })}
      onPress={() => positionSync.choosePosition('remote')}
      onDismiss={() => positionSync.choosePosition('local')}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  container: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  banner: { borderRadius: SIZES.touchTarget / 2, backgroundColor: colors.accent },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
}));
