import type { Archive } from '@/content/archives/archive';
import bibles from '@/content/bibles.json';
import type { TranslationId } from '@/lib/bible/translations';
import type { BookOrder } from './book-order';

/** A replacement in the USFM of `book`, or of every book, once its notes are gone. */
export interface UsfmRewrite {
  book?: string;
  pattern: string;
  replacement: string;
}

/** How a source departs from plain USFM. Every pattern is the source of a regular expression. */
export interface Quirks {
  bookOrder?: BookOrder;
  excludedFilePattern?: string;
  usfmRewrites?: UsfmRewrite[];
  /** Deleted from each verse and title, in order. */
  textDeletions?: { pattern: string }[];
  /** Matches the divine name in a source that capitalises it instead of marking it. */
  divineNamePattern?: string;
}

export interface TextSource {
  id: string;
  file: string;
  format: 'usfm' | 'usfx-zip';
  source: { repo: string; commit: string; path: string } | { debianPackage: string };
  contentSha256: string;
  quirks?: Quirks;
}

export interface BibleSource extends TextSource {
  id: TranslationId;
  books: number;
  verses: number;
  redLetterVerses: number;
  /** A second source, whose text replaces that of `verses`, such as "JHN 8:14". */
  patch?: TextSource & { verses: string[] };
}

export const BIBLE_SOURCES = bibles.translations as BibleSource[];

function convertToArchive({ id, file, contentSha256, source }: TextSource): Archive {
  if (!('repo' in source)) return { id, file, contentSha256 };
  const git = { repo: source.repo, commit: source.commit, pathspec: [source.path] };
  return { id, file, contentSha256, git };
}

/** Returns the translation's own archive, followed by that of its patch if it has one. */
export function listArchives(source: BibleSource): Archive[] {
  return (source.patch ? [source, source.patch] : [source]).map(convertToArchive);
}
