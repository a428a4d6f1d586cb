declare module 'usfm-js' {
  export interface VerseObject {
    /** The marker without its backslash. Plain text has none. */
    tag?: string;
    text?: string;
    /** Replaces `text` for markers that usfm-js does not consider displayable, such as `\li1`. */
    content?: string;
    children?: VerseObject[];
    nextChar?: string;
  }

  /** Keyed by verse number, and by `front` for whatever precedes the first verse. */
  export type Chapter = Record<string, { verseObjects: VerseObject[] }>;

  export function toJSON(usfm: string): { chapters: Record<string, Chapter> };
}
