import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { showToast } from '@/services/toast/toasts';

export function RestoreButton({ variant }: { variant: 'row' | 'plain' }) {
  const { t } = useTranslation();
  const { access } = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: access.restorePurchases,
    onSuccess: (outcome) => showToast(t(`billing.restoreOutcomes.${outcome}`)),
  });
  const label = t('billing.restore');
  return variant === 'row' ? (
    <ListRow icon="refresh-outline" label={label} disabled={isPending} onPress={() => mutate()} />
  ) : (
    <Button variant="plain" label={label} isBusy={isPending} onPress={mutate} />
  );
}
