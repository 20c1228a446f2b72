import * as Sentry from "@sentry/react-native";

/** Starts crash reporting. Without `dsn`, nothing is collected or sent. */
export function initializeMonitoring(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs hold accessibility labels and URLs, hence titles, searches and invite codes.
    maxBreadcrumbs: 0,
    beforeSend: ({ request, user, extra, breadcrumbs, ...event }) => event
  });
}

export function reportError(error) {
  Sentry.captureException(error);
}

/** Reports a failed drawing call by its error `code` alone. */
export function reportFailedDrawing(code) {
  Sentry.captureMessage(`Drawing failed with code=${code}`, "error");
}
