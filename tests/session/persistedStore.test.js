import { createPersistedStore } from "../../stores/createPersistedStore";
import { endSession, startSession } from "../../stores/sessionStore";
import { createTokens } from "../support/server";

test.each([
  ["user", 0],
  ["device", 1]
])("after sign-out, a store of scope %s holds %i", (scope, expectedCount) => {
  const store = createPersistedStore({ name: scope, scope, initialState: { count: 0 } });
  startSession(createTokens("user-1"));
  store.setState({ count: 1 });

  endSession();

  expect(store.getState().count).toBe(expectedCount);
});
