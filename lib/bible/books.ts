import type { Language } from '@/lib/text/language';

export interface Book extends Record<Language, string> {
  /** The USFM book code. */
  code: string;
}

/** In ref order: a book's number is its index plus one. */
export const BOOKS: readonly Book[] = [
  { code: 'GEN', en: 'Genesis', es: 'Génesis', fr: 'Genèse' },
  { code: 'EXO', en: 'Exodus', es: 'Éxodo', fr: 'Exode' },
  { code: 'LEV', en: 'Leviticus', es: 'Levítico', fr: 'Lévitique' },
  { code: 'NUM', en: 'Numbers', es: 'Números', fr: 'Nombres' },
  { code: 'DEU', en: 'Deuteronomy', es: 'Deuteronomio', fr: 'Deutéronome' },
  { code: 'JOS', en: 'Joshua', es: 'Josué', fr: 'Josué' },
  { code: 'JDG', en: 'Judges', es: 'Jueces', fr: 'Juges' },
  { code: 'RUT', en: 'Ruth', es: 'Rut', fr: 'Ruth' },
  { code: '1SA', en: '1 Samuel', es: '1 Samuel', fr: '1 Samuel' },
  { code: '2SA', en: '2 Samuel', es: '2 Samuel', fr: '2 Samuel' },
  { code: '1KI', en: '1 Kings', es: '1 Reyes', fr: '1 Rois' },
  { code: '2KI', en: '2 Kings', es: '2 Reyes', fr: '2 Rois' },
  { code: '1CH', en: '1 Chronicles', es: '1 Crónicas', fr: '1 Chroniques' },
  { code: '2CH', en: '2 Chronicles', es: '2 Crónicas', fr: '2 Chroniques' },
  { code: 'EZR', en: 'Ezra', es: 'Esdras', fr: 'Esdras' },
  { code: 'NEH', en: 'Nehemiah', es: 'Nehemías', fr: 'Néhémie' },
  { code: 'EST', en: 'Esther', es: 'Ester', fr: 'Esther' },
  { code: 'JOB', en: 'Job', es: 'Job', fr: 'Job' },
  { code: 'PSA', en: 'Psalms', es: 'Salmos', fr: 'Psaumes' },
  { code: 'PRO', en: 'Proverbs', es: 'Proverbios', fr: 'Proverbes' },
  { code: 'ECC', en: 'Ecclesiastes', es: 'Eclesiastés', fr: 'Ecclésiaste' },
  { code: 'SNG', en: 'Song of Solomon', es: 'Cantares', fr: 'Cantique des cantiques' },
  { code: 'ISA', en: 'Isaiah', es: 'Isaías', fr: 'Ésaïe' },
  { code: 'JER', en: 'Jeremiah', es: 'Jeremías', fr: 'Jérémie' },
  { code: 'LAM', en: 'Lamentations', es: 'Lamentaciones', fr: 'Lamentations' },
  { code: 'EZK', en: 'Ezekiel', es: 'Ezequiel', fr: 'Ézéchiel' },
  { code: 'DAN', en: 'Daniel', es: 'Daniel', fr: 'Daniel' },
  { code: 'HOS', en: 'Hosea', es: 'Oseas', fr: 'Osée' },
  { code: 'JOL', en: 'Joel', es: 'Joel', fr: 'Joël' },
  { code: 'AMO', en: 'Amos', es: 'Amós', fr: 'Amos' },
  { code: 'OBA', en: 'Obadiah', es: 'Abdías', fr: 'Abdias' },
  { code: 'JON', en: 'Jonah', es: 'Jonás', fr: 'Jonas' },
  { code: 'MIC', en: 'Micah', es: 'Miqueas', fr: 'Michée' },
  { code: 'NAM', en: 'Nahum', es: 'Nahúm', fr: 'Nahum' },
  { code: 'HAB', en: 'Habakkuk', es: 'Habacuc', fr: 'Habacuc' },
  { code: 'ZEP', en: 'Zephaniah', es: 'Sofonías', fr: 'Sophonie' },
  { code: 'HAG', en: 'Haggai', es: 'Hageo', fr: 'Aggée' },
  { code: 'ZEC', en: 'Zechariah', es: 'Zacarías', fr: 'Zacharie' },
  { code: 'MAL', en: 'Malachi', es: 'Malaquías', fr: 'Malachie' },
  { code: 'MAT', en: 'Matthew', es: 'Mateo', fr: 'Matthieu' },
  { code: 'MRK', en: 'Mark', es: 'Marcos', fr: 'Marc' },
  { code: 'LUK', en: 'Luke', es: 'Lucas', fr: 'Luc' },
  { code: 'JHN', en: 'John', es: 'Juan', fr: 'Jean' },
  { code: 'ACT', en: 'Acts', es: 'Hechos', fr: 'Actes' },
  { code: 'ROM', en: 'Romans', es: 'Romanos', fr: 'Romains' },
  { code: '1CO', en: '1 Corinthians', es: '1 Corintios', fr: '1 Corinthiens' },
  { code: '2CO', en: '2 Corinthians', es: '2 Corintios', fr: '2 Corinthiens' },
  { code: 'GAL', en: 'Galatians', es: 'Gálatas', fr: 'Galates' },
  { code: 'EPH', en: 'Ephesians', es: 'Efesios', fr: 'Éphésiens' },
  { code: 'PHP', en: 'Philippians', es: 'Filipenses', fr: 'Philippiens' },
  { code: 'COL', en: 'Colossians', es: 'Colosenses', fr: 'Colossiens' },
  { code: '1TH', en: '1 Thessalonians', es: '1 Tesalonicenses', fr: '1 Thessaloniciens' },
  { code: '2TH', en: '2 Thessalonians', es: '2 Tesalonicenses', fr: '2 Thessaloniciens' },
  { code: '1TI', en: '1 Timothy', es: '1 Timoteo', fr: '1 Timothée' },
  { code: '2TI', en: '2 Timothy', es: '2 Timoteo', fr: '2 Timothée' },
  { code: 'TIT', en: 'Titus', es: 'Tito', fr: 'Tite' },
  { code: 'PHM', en: 'Philemon', es: 'Filemón', fr: 'Philémon' },
  { code: 'HEB', en: 'Hebrews', es: 'Hebreos', fr: 'Hébreux' },
  { code: 'JAS', en: 'James', es: 'Santiago', fr: 'Jacques' },
  { code: '1PE', en: '1 Peter', es: '1 Pedro', fr: '1 Pierre' },
  { code: '2PE', en: '2 Peter', es: '2 Pedro', fr: '2 Pierre' },
  { code: '1JN', en: '1 John', es: '1 Juan', fr: '1 Jean' },
  { code: '2JN', en: '2 John', es: '2 Juan', fr: '2 Jean' },
  { code: '3JN', en: '3 John', es: '3 Juan', fr: '3 Jean' },
  { code: 'JUD', en: 'Jude', es: 'Judas', fr: 'Jude' },
  { code: 'REV', en: 'Revelation', es: 'Apocalipsis', fr: 'Apocalypse' },
  { code: 'TOB', en: 'Tobit', es: 'Tobías', fr: 'Tobie' },
  { code: 'JDT', en: 'Judith', es: 'Judit', fr: 'Judith' },
  { code: 'WIS', en: 'Wisdom', es: 'Sabiduría', fr: 'Sagesse' },
  { code: 'SIR', en: 'Sirach', es: 'Eclesiástico', fr: 'Siracide' },
  { code: 'BAR', en: 'Baruch', es: 'Baruc', fr: 'Baruch' },
  { code: '1MA', en: '1 Maccabees', es: '1 Macabeos', fr: '1 Maccabées' },
  { code: '2MA', en: '2 Maccabees', es: '2 Macabeos', fr: '2 Maccabées' },
  { code: 'ESG', en: 'Esther (Greek)', es: 'Ester (griego)', fr: 'Esther (grec)' },
  { code: 'DAG', en: 'Daniel (Greek)', es: 'Daniel (griego)', fr: 'Daniel (grec)' },
];

export const PSALMS = 19;
const MATTHEW = 40;
const REVELATION = 66;

export function getBook(bookNumber: number): Book {
  const book = BOOKS[bookNumber - 1];
  if (!book) {
    throw new RangeError(`bookNumber must be 1-${BOOKS.length}, got ${bookNumber}`);
  }
  return book;
}

export function findBookNumber(usfmCode: string): number | undefined {
  const index = BOOKS.findIndex((book) => book.code === usfmCode);
  return index === -1 ? undefined : index + 1;
}

export function isNewTestament(bookNumber: number): boolean {
  return bookNumber >= MATTHEW && bookNumber <= REVELATION;
}
