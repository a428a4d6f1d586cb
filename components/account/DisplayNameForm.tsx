import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useUpdateAccount } from '@/hooks/account/use-update-account';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { findTextProblem, TEXT_LIMITS } from '@/lib/text/user-text';

interface DisplayNameFormProps {
  submitLabel: string;
  /** Set where submitting also accepts the community guidelines. */
  acceptedGuidelines?: true;
  isInSheet?: boolean;
  onSaved(): void;
}

export function DisplayNameForm({
  submitLabel,
  acceptedGuidelines,
  isInSheet,
  onSaved,
}: DisplayNameFormProps) {
  const { t } = useTranslation();
  const [account] = useDeviceState('account');
  const [displayName, setDisplayName] = useState(account?.displayName ?? '');
  const update = useUpdateAccount();

  function saveName(): void {
    // The keyboard would cover the confirming toast.
    Keyboard.dismiss();
    update.mutate({ displayName, acceptedGuidelines }, { onSuccess: onSaved });
  }

  return (
    <>
      <TextField
        label={t('account.displayName')}
        value={displayName}
        onChangeText={setDisplayName}
        characterLimit={TEXT_LIMITS.name}
        autoComplete="given-name"
        isInSheet={isInSheet}
      />
      <ErrorNotice error={update.error} />
      <Button
        label={submitLabel}
        isBusy={update.isPending}
        isDisabled={findTextProblem(displayName, TEXT_LIMITS.name) !== undefined}
        onPress={saveName}
      />
    </>
  );
}
