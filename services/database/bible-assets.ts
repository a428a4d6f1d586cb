import { Asset } from 'expo-asset';
import { BIBLE_ASSETS } from '@/assets/bibles';
import { TRANSLATION_IDS, type TranslationId } from '@/lib/bible/translations';

export const BUNDLED_TRANSLATION_IDS = TRANSLATION_IDS.filter((id) => id in BIBLE_ASSETS);

export function getBibleAsset(translationId: TranslationId): { asset: Asset; md5: string } {
  const entry = BIBLE_ASSETS[translationId];
  if (!entry) throw new Error(`Translation ${translationId} is not bundled`);
  return { asset: Asset.fromModule(entry.moduleId), md5: entry.md5 };
}
