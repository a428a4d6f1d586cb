import { selectDefaultTranslation } from '@/lib/bible/translations';
import type { Language } from '@/lib/text/language';
import { createQueryClient } from '@/services/api/query-client';
import { createLibrary } from '@/services/bible/library';
import { createAccess } from '@/services/billing/access';
import { watchStorePlan } from '@/services/billing/watch-store-plan';
import { prepareReaderDatabase } from '@/services/database/reader-database';
import type { DeviceServices } from '@/services/device/device-services';
import type { DeviceStatusStore } from '@/services/device/device-status';
import { createFeedController } from '@/services/feed/feed-controller';
import { watchVerseLinks } from '@/services/links/verse-links';
import { createListen } from '@/services/listen/listen';
import { createReading } from '@/services/reading/reading';
import { loadReadingStore } from '@/services/reading/reading-state';
import { createSavedVerses } from '@/services/saved/saved-verses';
import { runWhileSignedIn } from '@/services/session/run-while-signed-in';
import { loadSession } from '@/services/session/session';
import type { DeviceStore, Storage } from '@/services/storage/stored-state';
import { loadReadingLog } from '@/services/streak/reading-log';
import { createResponseCache } from '@/services/study/response-cache';
import { createStudyQueries } from '@/services/study/study-queries';
import { startAccountSync } from '@/services/sync/account-sync';
import { startAmenSync } from '@/services/sync/amen-sync';
import { createPositionSync } from '@/services/sync/position-sync';

interface RuntimeDependencies {
  device: DeviceServices;
  language: Language;
  storage: Storage;
  deviceStore: DeviceStore;
  deviceStatus: DeviceStatusStore;
}

/** The app's services, which live as long as its process. */
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Never waits for the server. It waits briefly for the store if no known plan is current. */
export async function createRuntime({
  device,
  language,
  storage,
  deviceStore,
  deviceStatus,
}: RuntimeDependencies) {
  const { databases, apiUrl, tokenStore } = device;
  const library = createLibrary(
    databases,
    selectDefaultTranslation(language, databases.bundledTranslationIds)
  );
  const access = createAccess(device.billing, deviceStore);
  const readerDatabase = await prepareReaderDatabase(
    await databases.openReaderDatabase(),
    storage.writeQueue
  );
  const [readingStore, readingLog, session] = await Promise.all([
    loadReadingStore(library, readerDatabase),
    loadReadingLog(readerDatabase),
    loadSession({ connection: { apiUrl, language }, tokenStore, storage, deviceStore }),
    watchStorePlan(access, deviceStatus),
  ]);

  const reading = createReading(library, readingStore);
  const openInitialLink = watchVerseLinks(device.links, library, reading);
  await openInitialLink();
  const feed = createFeedController(reading, deviceStatus);
  const positionSync = createPositionSync({
    reading,
    deviceStore,
    deviceStatus,
    isSwiping: feed.isMoving,
  });
  const runSync = runWhileSignedIn(session, (scope) => [
    positionSync.start(scope),
    startAmenSync(scope, deviceStatus),
    startAccountSync(scope, { session, access, deviceStatus }),
  ]);
  const { speech, playback } = device;
  const hasAccess = () => access.store.getState().isActive;
  const listen = createListen({ reading, readingLog, deviceStore, speech, playback, hasAccess });
  access.store.subscribe(({ isActive }) => {
    if (!isActive) listen.stop();
  });

  // For scripture and commentary. Each account's data has its own client, in its scope.
  const queryClient = createQueryClient();
  const study = createStudyQueries(session.publicClient, library, {
    queryClient,
    responseCache: createResponseCache(databases.openCacheDatabase),
    crashReporter: device.crashReporter,
  });

  // Launch does not wait for these, because there can be thousands.
  const savedVerses = createSavedVerses(readerDatabase);
  savedVerses.loadVerses().catch((error) => device.crashReporter.reportError(error, 'launch'));

  return {
    device,
    language,
    deviceStore,
    deviceStatus,
    library,
    reading,
    feed,
    savedVerses,
    readingLog,
    session,
    access,
    positionSync,
    runSync,
    openInitialLink,
    listen,
    queryClient,
    study,
  };
}
