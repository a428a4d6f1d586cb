import { t } from 'i18next';
import { showToast } from '@/services/toast/toasts';

/** Desktop Chromium has no share sheet, so the text goes to the clipboard. */
export async function shareText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showToast(t('common.copied'));
}
