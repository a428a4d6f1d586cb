import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccountScope } from '@/hooks/account/use-account-scope';

/** Gives its children the account's own query cache, and remounts them when the account changes. */
export function AccountQueries({ children }: { children: ReactNode }) {
  const { accountId, queryClient } = useAccountScope();
  return (
    <QueryClientProvider key={accountId} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
}
