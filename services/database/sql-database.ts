import type { TranslationId } from '@/lib/bible/translations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

export interface DatabaseOpener {
  bundledTranslationIds: readonly TranslationId[];
  openBibleDatabase(translationId: TranslationId): Promise<SqlDatabase>;
  /** The reader's own data, which is backed up and never deleted. */
  openReaderDatabase(): Promise<SqlDatabase>;
  /** Data that can be fetched again. */
  openCacheDatabase(): Promise<SqlDatabase>;
}

/** Another instance of the app holds the databases. They are not damaged. */
export class DatabaseInUseError extends Error {
  override name = 'DatabaseInUseError';
}
