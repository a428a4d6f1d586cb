import type { TranslationId } from '@/lib/bible/translations';

export interface PositionTables {
  reading_position: {
    account_id: string;
    translation_id: TranslationId;
    book: number;
    chapter: number;
    verse: number;
    updated_at: string;
  };
}
