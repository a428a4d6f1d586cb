import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { type UpdateAccountData, updateAccount } from '@/services/api/generated';
import { useAccountScope } from './use-account-scope';

export function useUpdateAccount() {
  const { session } = useRuntime();
  const { client } = useAccountScope();
  return useMutation({
    mutationFn: (body: UpdateAccountData['body']) => updateAccount({ client, body }),
    onSuccess: ({ data }) => session.setAccount(data),
  });
}
