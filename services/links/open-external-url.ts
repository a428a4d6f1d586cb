import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '@/services/toast/toasts';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('errors.linkFailed')));
}
