import { t } from 'i18next';
import en from '@/locales/en.json';

/** An operator can import a work whose tradition the catalogs lack. */
function isCatalogued(tradition: string): tradition is keyof typeof en.traditions {
  return Object.hasOwn(en.traditions, tradition);
}

export function formatTradition(tradition: string): string {
  return isCatalogued(tradition) ? t(`traditions.${tradition}.name`) : tradition;
}

export function describeTradition(tradition: string): string {
  return isCatalogued(tradition)
    ? t(`traditions.${tradition}.description`)
    : t('sources.otherTradition', { tradition });
}
