import type { Database } from '@/server/database/database';
import { consumeRateLimit, getIpSubject, refundRateLimit } from '@/server/rate-limit/rate-limit';

// The IP limits are higher because a carrier or a church shares one address among many phones.
const CODES_BY_EMAIL = { name: 'codes_by_email', maxCount: 5, windowSeconds: 15 * 60 };
const CODES_BY_IP = { name: 'codes_by_ip', maxCount: 60, windowSeconds: 10 * 60 };
const GUESSES_BY_EMAIL = { name: 'guesses_by_email', maxCount: 10, windowSeconds: 60 * 60 };
const GUESSES_BY_IP = { name: 'guesses_by_ip', maxCount: 50, windowSeconds: 60 * 60 };
// Under the hourly limit alone, a year of guessing at one address would have an 8% chance.
const DAILY_GUESSES_BY_EMAIL = {
  name: 'daily_guesses_by_email',
  maxCount: 20,
  windowSeconds: 24 * 60 * 60,
};

interface Requester {
  email: string;
  ip: string;
}

/** Runs `sendCode` within the limits. A code that was not sent does not count for the address. */
export async function limitCodeRequest(
  database: Database,
  { email, ip }: Requester,
  sendCode: () => Promise<void>
): Promise<void> {
  await consumeRateLimit(database, CODES_BY_IP, getIpSubject(ip));
  await consumeRateLimit(database, CODES_BY_EMAIL, email);
  try {
    await sendCode();
  } catch (error) {
    await refundRateLimit(database, CODES_BY_EMAIL, email);
    throw error;
  }
}

/** Counts the guess first, so that parallel ones cannot exceed a limit, and refunds a correct one. */
export async function limitGuess(
  database: Database,
  { email, ip }: Requester,
  redeemCode: () => Promise<void>
): Promise<void> {
  const counters = [
    [GUESSES_BY_IP, getIpSubject(ip)],
    [GUESSES_BY_EMAIL, email],
    [DAILY_GUESSES_BY_EMAIL, email],
  ] as const;
  for (const [limit, subject] of counters) await consumeRateLimit(database, limit, subject);
  await redeemCode();
  for (const [limit, subject] of counters) await refundRateLimit(database, limit, subject);
}
