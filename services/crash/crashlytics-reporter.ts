import type { CrashReporter } from './crash-reporter';
import { redactError } from './redact-error';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Sends redacted errors only: no user id, log or attribute. Unconfigured, it does nothing. */
export function createCrashlyticsReporter(isConfigured: boolean): CrashReporter {
  if (!isConfigured) return { reportError() {} };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An unconfigured build lacks the native module, so it must not load the library.
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // `getCrashlytics` installs a handler that uploads an uncaught error's message. A debug build
  // uploads nothing, and keeps the message for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const handleUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      handleUncaughtError(redactError(error, 'uncaught'), isFatal)
    );
  }

  return {
    reportError: (error, source) => firebase.recordError(crashlytics, redactError(error, source)),
  };
}
