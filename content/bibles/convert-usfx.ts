/** Applied in order. The last one deletes every tag that has not become a marker. */
const USFX_REPLACEMENTS: [RegExp, string][] = [
  [/\s+/g, ' '],
  [/<f\b.*?<\/f>/g, ''],
  [/<(id|c|v) id="(\w+)"[^>]*>/g, '\n\\$1 $2 '],
  [/<toc level="(\d)">/g, '\n\\toc$1 '],
  [/<p sfm="(\w+)"[^>]*>/g, '\n\\$1 '],
  [/<(h|p|q|d|cl)\b[^>]*>/g, '\n\\$1 '],
  [/<[^>]*>/g, ''],
];

/** Converts a USFX document, the XML form of USFM, to one USFM document for each book. */
export function convertUsfxToUsfm(usfx: string): string[] {
  const [, ...books] = usfx.split(/<book [^>]*>/);
  return books.map((book) =>
    USFX_REPLACEMENTS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      book
    )
  );
}
