import { useTranslation } from 'react-i18next';
import { useTextSharing } from '@/hooks/app/use-text-sharing';
import { ListRow } from './ListRow';
import { useCloseSheet } from './Sheet';

/** The sheet closes afterwards: iOS cannot present a share sheet while a modal is leaving. */
export function SharingRows({ text }: { text: string }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing();
  const closeSheet = useCloseSheet();
  return (
    <>
      <ListRow
        icon="copy-outline"
        label={t('common.copy')}
        onPress={() => copyText(text).then(closeSheet)}
      />
      <ListRow
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareText(text).then(closeSheet)}
      />
    </>
  );
}
