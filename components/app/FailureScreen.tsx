import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ScreenFrame, ScrollBody } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function FailureScreen({
  cause,
  onRetry,
}: {
  cause: 'error' | 'database_in_use';
  onRetry(): void;
}) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScrollBody>
        <StatusMessage
          icon="flame-outline"
          title={t(`failure.${cause}.title`)}
          message={t(`failure.${cause}.message`)}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </StatusMessage>
      </ScrollBody>
    </ScreenFrame>
  );
}
