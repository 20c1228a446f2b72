import * as Sentry from "@sentry/react-native";
import { initializeMonitoring } from "../../utils/monitoring";

function getSentryOptions(dsn) {
  initializeMonitoring(dsn);
  return Sentry.init.mock.lastCall[0];
}

test("monitoring is disabled without a DSN", () => {
  expect(getSentryOptions(undefined).enabled).toBe(false);
});

test("an event loses the fields that can hold titles and tokens", () => {
  const { beforeSend } = getSentryOptions("https://key@example.com/1");

  const event = beforeSend({
    message: "Failure",
    request: { headers: { Authorization: "Bearer secret" } },
    extra: { title: "Private" },
    breadcrumbs: [{ message: "Touched Private" }],
    user: { ip_address: "127.0.0.1" }
  });

  expect(event).toEqual({ message: "Failure" });
});
