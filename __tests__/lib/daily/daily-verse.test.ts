import { describe, expect, it } from 'vitest';
import { parseRef } from '@/lib/bible/ref';
import { DAILY_REFS } from '@/lib/daily/daily-refs';
import { selectDailyRef } from '@/lib/daily/daily-verse';

function selectConsecutiveRefs(year, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    selectDailyRef(new Date(Date.UTC(year, 0, 1 + dayIndex)).toISOString().slice(0, 10))
  );
}

describe('selectDailyRef', () => {
  it('starts its cycle at the Unix epoch', () => {
    expect(selectDailyRef('1970-01-01')).toBe('1.1.1');
  });

  it('repeats no verse in a leap year', () => {
    expect(new Set(selectConsecutiveRefs(2028, 366)).size).toBe(366);
  });

  it.each([1969, 2027])('selects every ref once in the cycle that starts in %i', (year) => {
    expect(selectConsecutiveRefs(year, DAILY_REFS.length).sort()).toEqual([...DAILY_REFS].sort());
  });

  it('selects a different book on consecutive days', () => {
    const books = selectConsecutiveRefs(2027, DAILY_REFS.length + 1).map(
      (ref) => parseRef(ref).book
    );
    expect(books.filter((book, index) => book === books[index + 1])).toEqual([]);
  });

  it.each(['', '8/1/2027', '2027-13-01', '2027-01-08T10:00'])('rejects %j', (localDate) => {
    expect(() => selectDailyRef(localDate)).toThrow('localDate must be YYYY-MM-DD');
  });
});
