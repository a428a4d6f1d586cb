import { strFromU8, unzipSync } from 'fflate';
import type { ArchiveFiles } from '@/content/archives/load-archive';
import { findBookNumber } from '@/lib/bible/books';
import { convertUsfxToUsfm } from './convert-usfx';
import type { TextSource } from './sources';

function readUsfxZip(zip: Buffer): string[] {
  const files = unzipSync(zip, { filter: ({ name }) => name.endsWith('_usfx.xml') });
  return Object.values(files).flatMap((usfx) => convertUsfxToUsfm(strFromU8(usfx)));
}

const FORMATS = {
  usfm: { filePattern: /\.u?sfm$/i, readDocuments: (file: Buffer) => [file.toString('utf8')] },
  'usfx-zip': { filePattern: /\.zip$/, readDocuments: readUsfxZip },
};

/** Returns the raw USFM of each book by its code, without front matter and glossaries. */
export function extractBooks(source: TextSource, files: ArchiveFiles): Map<string, string> {
  const { filePattern, readDocuments } = FORMATS[source.format];
  const excludedFilePattern = source.quirks?.excludedFilePattern;
  const books = new Map<string, string>();
  for (const [filePath, contents] of files) {
    const isExcluded = excludedFilePattern && new RegExp(excludedFilePattern).test(filePath);
    if (isExcluded || !filePattern.test(filePath)) continue;

    for (const usfm of readDocuments(contents)) {
      const bookCode = /\\id +(\w+)/.exec(usfm)?.[1];
      if (!bookCode || !findBookNumber(bookCode)) continue;
      if (books.has(bookCode)) throw new Error(`${filePath} repeats book ${bookCode}`);
      books.set(bookCode, usfm);
    }
  }
  return books;
}
