import { expect, it } from 'vitest';
import {
  createMemoryStorage,
  createTestDevice,
  launchRuntime,
} from '@/__tests__/support/test-device';
import { loadAccountStore, loadDeviceStore } from '@/services/storage/stored-state';

// What release 1.0 stores. Every later release must open it whole, so these values never change.

const READER_DATABASE = `
  CREATE TABLE reading_position (id INTEGER PRIMARY KEY CHECK (id = 1), translation_id TEXT NOT NULL,
    book INTEGER NOT NULL, chapter INTEGER NOT NULL, verse INTEGER NOT NULL, read_at INTEGER, jump TEXT);
  CREATE TABLE saved_verse (ref TEXT PRIMARY KEY, translation_id TEXT NOT NULL,
    book INTEGER NOT NULL, chapter INTEGER NOT NULL, verse INTEGER NOT NULL,
    created_at INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE read_day (date TEXT PRIMARY KEY, verses_read INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE pace_change (id INTEGER PRIMARY KEY, date TEXT NOT NULL, pace INTEGER NOT NULL);
  INSERT INTO reading_position VALUES (1, 'kjv', 45, 5, 1, 1799000000000,
    '{"translationId":"kjv","book":43,"chapter":3,"verse":16,"origin":"widget"}');
  INSERT INTO saved_verse VALUES ('43.11.35', 'kjv', 43, 11, 35, 1799000000000);
  INSERT INTO read_day VALUES ('2027-01-04', 12);
  INSERT INTO pace_change VALUES (1, '2027-01-04', 5);
  PRAGMA user_version = 1`;

const PLAN = {
  product: 'yearly',
  status: 'trial',
  expiresAt: '2027-01-11T00:00:00.000Z',
  willRenew: true,
};
const DEVICE_FIELDS = {
  hasOnboarded: true,
  textSize: 'XL',
  theme: 'dark',
  sleepTimer: 'chapter',
  studyTradition: 'Methodist',
  account: {
    id: 'a',
    email: 'a@example.org',
    displayName: 'A',
    role: 'user',
    banned: false,
    acceptedGuidelines: true,
  },
  storePlan: PLAN,
  serverPlan: { accountId: 'a', plan: PLAN },
  positionSync: {
    accountId: 'a',
    pushedReadAt: 1,
    serverUpdatedAt: '2027-01-04T00:00:00.000Z',
    syncedAt: 2,
    offer: { translationId: 'kjv', book: 19, chapter: 23, verse: 4 },
  },
};
const ACCOUNT_FIELDS = {
  drafts: { '43.3.16': { id: 'd', body: 'A draft', nameShown: '' } },
  pendingAmens: { '1.1.1': true },
  confirmedAmens: ['19.23.1'],
};

function createStorage(scope, fields) {
  const entries = Object.entries(fields).map(([name, value]) => [
    `wicklight/v1/${scope}/${name}`,
    JSON.stringify(value),
  ]);
  return createMemoryStorage(new Map(entries));
}

it("opens the reader's database", async () => {
  const device = createTestDevice();
  await (await device.databases.openReaderDatabase()).execAsync(READER_DATABASE);
  const runtime = await launchRuntime(device);
  expect({
    verse: runtime.getVerseLabel(),
    position: runtime.getPosition(),
    savedRefs: [...runtime.savedVerses.store.getState().byRef.keys()],
    ...runtime.readingLog.store.getState(),
  }).toEqual({
    verse: 'John 3:16',
    position: { translationId: 'kjv', book: 45, chapter: 5, verse: 1, readAt: 1799000000000 },
    savedRefs: ['43.11.35'],
    readDays: ['2027-01-04'],
    paceChanges: [{ date: '2027-01-04', pace: 5 }],
  });
});

it("opens the device's fields", async () => {
  const store = await loadDeviceStore(createStorage('device', DEVICE_FIELDS));
  expect(store.getState()).toMatchObject(DEVICE_FIELDS);
});

it("opens an account's fields", async () => {
  const store = await loadAccountStore(createStorage('account/a', ACCOUNT_FIELDS), 'a');
  expect(store.getState()).toMatchObject(ACCOUNT_FIELDS);
});
