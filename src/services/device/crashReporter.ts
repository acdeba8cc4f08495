import type { CrashReporter } from '../crashReporter';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

const DISABLED_REPORTER: CrashReporter = { recordError: () => {} };

/** Keeps the error's type and stack frames. Its message can quote what a user typed. */
function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) return new Error(`A ${typeof thrownValue} was thrown.`);
  const { name, message, stack = '' } = thrownValue;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

function startCrashlytics(): CrashReporter {
  // Loaded here, so that a build without Firebase files never evaluates the SDK.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  // False in a debug build, whose error overlay needs the message.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return DISABLED_REPORTER;

  // getCrashlytics installed the handler that reports uncaught errors.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  return { recordError: (error) => firebase.recordError(crashlytics, redactError(error)) };
}

/** Drops reports when the build has no Firebase files, or when Firebase fails to start. */
export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  try {
    return hasFirebase ? startCrashlytics() : DISABLED_REPORTER;
  } catch {
    return DISABLED_REPORTER;
  }
}
