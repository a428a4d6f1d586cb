import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { showErrorToast, showToast } from '@/services/toast/toasts';

export function useTextSharing() {
  const { t } = useTranslation();
  const { device } = useRuntime();
  return {
    copyText: (text: string) =>
      setStringAsync(text).then(() => showToast(t('common.copied')), showErrorToast),
    shareText: (text: string) => device.shareText(text).catch(showErrorToast),
  };
}
