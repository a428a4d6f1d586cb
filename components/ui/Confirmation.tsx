import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { useCloseSheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
}

/** Sheet content that asks before an action, and stays open if the action fails. */
export function Confirmation({ message, confirmLabel, onConfirm }: ConfirmationProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const action = useMutation({ mutationFn: onConfirm, onSuccess: closeSheet });
  return (
    <>
      <Text color="muted">{message}</Text>
      <ErrorNotice error={action.error} />
      <Button
        label={confirmLabel}
        isBusy={action.isPending}
        isDisabled={action.isSuccess}
        onPress={action.mutate}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={closeSheet} />
    </>
  );
}
