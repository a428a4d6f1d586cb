import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/services/api/request-error';
import { formatError } from '@/services/language/format';
import { DURATIONS_MS } from '@/theme/tokens';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StatusMessage } from './StatusMessage';

interface LoadingStateProps {
  query: { error: unknown; isFetching: boolean; refetch(): unknown };
  /** The title when the server cannot be reached. */
  offlineTitle?: string;
}

/** What a query shows until it has data: a skeleton, or its failure with a retry. */
export function LoadingState({ query, offlineTitle }: LoadingStateProps) {
  const { t } = useTranslation();
  // Data from the device arrives before this, so it shows without a flash of skeleton.
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), DURATIONS_MS.normal);
    return () => clearTimeout(timer);
  }, []);

  if (!query.error) return isSlow ? <Skeleton /> : null;
  const isOffline = hasErrorCode(query.error, 'unreachable');
  return (
    <StatusMessage
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? (offlineTitle ?? t('common.offline')) : t('common.loadFailed')}
      message={formatError(query.error)}
    >
      <Button
        variant="outlined"
        label={t('common.tryAgain')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </StatusMessage>
  );
}
