import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addLocalDays, formatLocalDate } from '@/lib/dates/local-date';
import { computeStreak } from '@/lib/streak/streak';

/** A Monday. Its week and the next three end in January. */
const FIRST_MONDAY = '2027-01-04';
const getDate = (weekIndex, dayIndex = 0) => addLocalDays(FIRST_MONDAY, 7 * weekIndex + dayIndex);

function listReadDays(weeklyCounts) {
  return weeklyCounts.flatMap((count, weekIndex) =>
    Array.from({ length: count }, (_, dayIndex) => getDate(weekIndex, dayIndex))
  );
}

/** The streak on the Monday after the given weeks. */
function computeAfterWeeks(weeklyCounts, paceChanges = [{ date: FIRST_MONDAY, pace: 3 }]) {
  return computeStreak(
    { readDays: listReadDays(weeklyCounts), paceChanges },
    getDate(weeklyCounts.length)
  );
}

afterEach(() => vi.unstubAllEnvs());

describe('grace', () => {
  it.each([
    ['covers a short week', [2], { weekCount: 1, graceDaysLeft: 1 }],
    ['is not spent on a week that fails', [2, 1], { weekCount: 0, graceDaysLeft: 1 }],
    ['runs out within a month', [2, 2, 2], { weekCount: 0, graceDaysLeft: 0 }],
    ['returns with the next month', [3, 3, 3, 1, 1], { weekCount: 5, graceDaysLeft: 0 }],
  ])('%s', (_description, weeklyCounts, expected) => {
    expect(computeAfterWeeks(weeklyCounts)).toMatchObject(expected);
  });

  it("is drawn from the month of the week's Sunday", () => {
    // The second week runs from 29 March to 4 April.
    const history = { readDays: ['2027-03-22', '2027-03-29', '2027-03-30'], paceChanges: [] };
    expect(computeStreak(history, '2027-04-05')).toMatchObject({ weekCount: 2, graceDaysLeft: 1 });
  });
});

describe('a reset', () => {
  it('is announced after weeks away', () => {
    expect(computeAfterWeeks([3, 0, 0, 0, 0, 0])).toMatchObject({ weekCount: 0, wasReset: true });
  });

  it('is not announced for a first week that falls short', () => {
    expect(computeAfterWeeks([1], [{ date: FIRST_MONDAY, pace: 7 }])).toMatchObject({
      weekCount: 0,
      wasReset: false,
    });
  });
});

describe('pace', () => {
  const changePace = (from, to) => [
    { date: FIRST_MONDAY, pace: from },
    { date: getDate(0, 3), pace: to },
  ];

  it('applies at once when lowered', () => {
    const history = { readDays: listReadDays([3]), paceChanges: changePace(7, 3) };
    expect(computeStreak(history, getDate(0, 3))).toMatchObject({ pace: 3, weekCount: 1 });
  });

  it('applies from next Monday when raised', () => {
    const history = { readDays: [], paceChanges: changePace(3, 7) };
    expect([getDate(0, 6), getDate(1)].map((today) => computeStreak(history, today).pace)).toEqual([
      3, 7,
    ]);
  });
});

describe('local days', () => {
  it.each([
    ['2027-08-31T00:54:00Z', '2027-08-30'],
    ['2027-11-07T04:30:00Z', '2027-11-07'],
    ['2027-11-08T03:59:00Z', '2027-11-07'],
  ])('counts %s as %s in Moncton', (time, expected) => {
    vi.stubEnv('TZ', 'America/Moncton');
    expect(formatLocalDate(Date.parse(time))).toBe(expected);
  });
});

describe('for any history', () => {
  const dates = fc.nat(330).map((dayCount) => addLocalDays(FIRST_MONDAY, dayCount));
  const histories = fc.record({
    readDays: fc.array(fc.nat(7), { minLength: 48, maxLength: 48 }).map(listReadDays),
    paceChanges: fc.array(fc.record({ date: dates, pace: fc.constantFrom(3, 5, 7) }), {
      maxLength: 4,
    }),
  });
  const assertProperty = (check) => fc.assert(fc.property(histories, dates, check));

  it('the streak is the same in every time zone', () => {
    assertProperty((history, today) => {
      const [expected, ...others] = [
        'UTC',
        'America/Moncton',
        'America/Santiago',
        'Pacific/Kiritimati',
      ].map((timeZone) => {
        vi.stubEnv('TZ', timeZone);
        return computeStreak(history, today);
      });
      expect(others).toEqual([expected, expected, expected]);
    });
  });

  it('repeated, unordered and future days change nothing', () => {
    assertProperty((history, today) => {
      const pastDays = history.readDays.filter((date) => date <= today);
      const noisyDays = [...history.readDays.toReversed(), ...pastDays];
      expect(computeStreak({ ...history, readDays: noisyDays }, today)).toEqual(
        computeStreak({ ...history, readDays: pastDays }, today)
      );
    });
  });

  it('the streak gains at most one week a day, and falls only to zero on a Monday', () => {
    assertProperty((history, today) => {
      const before = computeStreak(history, today);
      const { weekCount } = computeStreak(history, addLocalDays(today, 1));
      const isSunday = before.week[6].date === today;
      expect([before.weekCount, before.weekCount + 1, ...(isSunday ? [0] : [])]).toContain(
        weekCount
      );
    });
  });

  it('grace stays between none and two days', () => {
    assertProperty((history, today) => {
      expect([0, 1, 2]).toContain(computeStreak(history, today).graceDaysLeft);
    });
  });
});
