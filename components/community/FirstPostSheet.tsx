import { useTranslation } from 'react-i18next';
import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

/** Asks once for what posting needs: the guidelines accepted, and a display name. */
export function FirstPostSheet({ onAccepted, onClose }: { onAccepted(): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('legal.guidelines.title')} onClose={onClose}>
      <Text variant="caption">{t('legal.guidelines.body')}</Text>
      <DisplayNameForm
        isInSheet
        acceptedGuidelines
        submitLabel={t('posts.agreeAndPost')}
        onSaved={() => {
          onClose();
          onAccepted();
        }}
      />
    </Sheet>
  );
}
