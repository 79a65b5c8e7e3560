import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '@/di';

/** Creating it also installs Crashlytics' handlers for uncaught errors and rejections. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return {
    // Crashlytics discards a value that is not an Error.
    recordError: (error, operation) =>
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(String(error)),
        operation,
      ),
    setUserId: userId => void setUserId(crashlytics, userId ?? ''),
  };
}
