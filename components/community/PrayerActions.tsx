import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import type { Prayer } from '@/lib/community/posts';
import { markPrayed, updatePrayer } from '@/services/api/generated';
import type { PostOverlay } from '@/services/community/post-overlay';
import { playTapHaptic } from '@/services/device/haptics';
import { showErrorToast } from '@/services/toast/toasts';
import { SPACING } from '@/theme/tokens';

export function PrayerActions({
  prayer,
  overlay,
}: {
  prayer: Prayer;
  overlay: PostOverlay<Prayer>;
}) {
  const { t } = useTranslation();
  const { client } = useAccountScope();
  const { id, hasPrayed, prayedCount, isAnswered } = prayer;

  /** Shows `expected` at once, then the server's answer, or `previous` if the request fails. */
  function applyOptimistically(
    expected: Partial<Prayer>,
    previous: Partial<Prayer>,
    request: Promise<{ data: Partial<Prayer> }>
  ): void {
    playTapHaptic();
    overlay.changePost(id, expected);
    request.then(
      ({ data }) => overlay.changePost(id, data),
      (error: unknown) => {
        overlay.changePost(id, previous);
        showErrorToast(error);
      }
    );
  }

  function markAsPrayed(): void {
    if (hasPrayed) return;
    const expected = { hasPrayed: true, prayedCount: prayedCount + 1 };
    applyOptimistically(expected, { hasPrayed, prayedCount }, markPrayed({ client, path: { id } }));
  }

  function toggleAnswered(): void {
    const body = { isAnswered: !isAnswered };
    applyOptimistically(body, { isAnswered }, updatePrayer({ client, path: { id }, body }));
  }

  return (
    <Row wrap style={styles.actions}>
      {prayer.status === 'visible' && (
        <TextButton
          icon={hasPrayed ? 'heart' : 'heart-outline'}
          label={t(hasPrayed ? 'prayers.hasPrayed' : 'prayers.markPrayed')}
          onPress={markAsPrayed}
        />
      )}
      {prayedCount > 0 && (
        <Text variant="caption" color="muted">
          {t('prayers.prayedCount', { count: prayedCount })}
        </Text>
      )}
      {isAnswered && <Pill color="accent" label={t('prayers.answered')} />}
      {prayer.isMine && (
        <TextButton
          color="muted"
          icon={isAnswered ? 'arrow-undo-outline' : 'checkmark'}
          label={t(isAnswered ? 'prayers.markOpen' : 'prayers.markAnswered')}
          onPress={toggleAnswered}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: SPACING.lg, marginBottom: -SPACING.sm } });
