import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. Sorts as text. */
export type LocalDate = string;

export function formatLocalDate(time: Date | number): LocalDate {
  return formatISO(time, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

export function getMonday(date: LocalDate): LocalDate {
  return formatLocalDate(startOfISOWeek(parseISO(date)));
}
