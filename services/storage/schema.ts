import {
  array,
  boolean,
  enums,
  type Infer,
  nullable,
  number,
  record,
  string,
  type,
} from 'superstruct';
import { TRANSLATION_IDS } from '@/lib/bible/translations';
import { PLAN_STATUSES, PRODUCT_IDS } from '@/lib/plans/plan';
import { SLEEP_TIMERS, TEXT_SIZES, THEME_PREFERENCES } from '@/lib/settings/preferences';

// The reader's state in AsyncStorage, one key for each field. A new field needs only a default.
// A field whose shape changes needs a new name and a migration from the old one.

const planSchema = type({
  product: enums(PRODUCT_IDS),
  status: enums(PLAN_STATUSES),
  expiresAt: string(),
  willRenew: boolean(),
});

export const deviceStateSchema = type({
  hasOnboarded: boolean(),
  textSize: enums(TEXT_SIZES),
  theme: enums(THEME_PREFERENCES),
  sleepTimer: enums(SLEEP_TIMERS),
  studyTradition: nullable(string()),
  account: nullable(
    type({
      id: string(),
      email: string(),
      displayName: nullable(string()),
      role: enums(['user', 'moderator']),
      banned: boolean(),
      acceptedGuidelines: boolean(),
    })
  ),
  storePlan: nullable(planSchema),
  serverPlan: nullable(type({ accountId: string(), plan: planSchema })),
  positionSync: nullable(
    type({
      /** The account with which this device's position is reconciled. */
      accountId: string(),
      /** The `readAt` of the last reading that the server has received. */
      pushedReadAt: nullable(number()),
      /** The server's timestamp of the last position pushed or applied here. */
      serverUpdatedAt: nullable(string()),
      syncedAt: nullable(number()),
      /** A position from another device that arrived during reading, until the reader answers. */
      offer: nullable(
        type({
          translationId: enums(TRANSLATION_IDS),
          book: number(),
          chapter: number(),
          verse: number(),
        })
      ),
    })
  ),
});

export type DeviceState = Infer<typeof deviceStateSchema>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  hasOnboarded: false,
  textSize: 'M',
  theme: 'system',
  sleepTimer: 'off',
  studyTradition: null,
  account: null,
  storePlan: null,
  serverPlan: null,
  positionSync: null,
};

/** Kept separately for each account, and once more for the signed-out reader. */
export const accountStateSchema = type({
  drafts: record(string(), type({ id: string(), body: string(), nameShown: string() })),
  /** By ref, the last intent that the server has not confirmed. */
  pendingAmens: record(string(), boolean()),
  /** Refs known to have the reader's Amen, for when counts are unavailable. */
  confirmedAmens: array(string()),
});

export type AccountState = Infer<typeof accountStateSchema>;
export type Draft = AccountState['drafts'][string];

export const DEFAULT_ACCOUNT_STATE: AccountState = {
  drafts: {},
  pendingAmens: {},
  confirmedAmens: [],
};
