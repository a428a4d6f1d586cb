import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { addLocalDays, formatLocalDate } from '@/lib/dates/local-date';
import { RequestError } from '@/services/api/request-error';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} as const;

const MINUTE_MS = 60_000;
const dateFormats = new Map<string, Intl.DateTimeFormat>();
let formatLocale = 'en';

/** Dates and numbers follow the region of `languageTag`, while the catalogs have none. */
export function setFormatLocale(languageTag: string): void {
  formatLocale = languageTag;
}

/** Creating a format is slow. It fixes its time zone, so travel must not reuse an earlier one. */
function getDateFormat(style: keyof typeof DATE_STYLES): Intl.DateTimeFormat {
  const key = `${style} ${formatLocale} ${new Date().getTimezoneOffset()}`;
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(formatLocale, DATE_STYLES[style]);
  dateFormats.set(key, format);
  return format;
}

/** `date` is a timestamp in milliseconds, an ISO 8601 time, or a local `YYYY-MM-DD`. */
export function formatDate(date: string | number, style: keyof typeof DATE_STYLES): string {
  const time = typeof date === 'string' ? parseISO(date) : new Date(date);
  return getDateFormat(style).format(time);
}

export function formatNumber(value: number): string {
  return value.toLocaleString(formatLocale);
}

/** Fits a count under an icon: 999, 1.2k, 12k, 1.2M. */
export function formatCount(count: number): string {
  if (count < 1000) return String(count);
  const [unit, suffix] = count < 1e6 ? [1e3, 'k'] : [1e6, 'M'];
  const value = count < 10 * unit ? Math.floor((count * 10) / unit) / 10 : Math.floor(count / unit);
  return formatNumber(value) + suffix;
}

/** Returns "2 min", "1 h", "Yesterday" or a date. */
export function formatAge(createdAt: string, now = Date.now()): string {
  const minuteCount = Math.floor((now - Date.parse(createdAt)) / MINUTE_MS);
  if (minuteCount < 1) return t('time.now');
  if (minuteCount < 60) return t('time.minutes', { value: minuteCount });
  if (minuteCount < 24 * 60) return t('time.hours', { value: Math.floor(minuteCount / 60) });

  const date = formatLocalDate(Date.parse(createdAt));
  const today = formatLocalDate(now);
  if (date === addLocalDays(today, -1)) return t('time.yesterday');
  return formatDate(createdAt, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
}

/** The message that a reader sees for a failure. */
export function formatError(error: unknown): string {
  return t(`errors.${error instanceof RequestError ? error.code : 'unknown'}`);
}
