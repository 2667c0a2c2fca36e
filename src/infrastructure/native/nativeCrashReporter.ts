import * as Sentry from '@sentry/react-native';

/** Starts Sentry, which from then on also reports uncaught errors and native crashes. */
export function createCrashReporter(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output, request URLs and touches. The native SDKs also read this.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
  });
  return error => Sentry.captureException(error);
}
