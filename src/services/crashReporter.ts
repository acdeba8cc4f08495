export type CrashReporter = {
  /** Reports a non-fatal error. It never throws, and sends no personal data. */
  recordError: (error: Error) => void;
};
