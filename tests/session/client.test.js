import { apiClient } from "../../api/client";
import { endSession, onUserChange, startSession, useSessionStore } from "../../stores/sessionStore";
import { createTokens, mockServer } from "../support/server";

const EXPIRED_TOKENS = createTokens("user-1", 1);
const REFRESHED_TOKENS = createTokens("user-1", 2);
const UNAUTHORIZED = { status: 401, data: { code: "invalid_token" } };

function mockServerWithExpiredToken(handleRefresh) {
  return mockServer((config) => {
    if (config.url === "/auth/refresh") return handleRefresh();
    if (config.url === "/auth/guest") return { data: createTokens("guest-2") };
    const isExpired = config.headers.Authorization === `Bearer ${EXPIRED_TOKENS.access}`;
    return isExpired ? UNAUTHORIZED : { data: "content" };
  });
}

const countRequests = (requests, url) => requests.filter((request) => request.url === url).length;

beforeEach(endSession);

test("concurrent first requests create one guest", async () => {
  const requests = mockServerWithExpiredToken();

  await Promise.all([apiClient.get("/me"), apiClient.get("/entries")]);

  expect(countRequests(requests, "/auth/guest")).toBe(1);
});

test("concurrent requests with an expired token succeed after one refresh", async () => {
  startSession(EXPIRED_TOKENS);
  const requests = mockServerWithExpiredToken(() => ({ data: REFRESHED_TOKENS }));

  const responses = await Promise.all([apiClient.get("/me"), apiClient.get("/entries")]);

  expect(responses.map((response) => response.data)).toEqual(["content", "content"]);
  expect(countRequests(requests, "/auth/refresh")).toBe(1);
});

test("a refused refresh requires an account to sign in", async () => {
  startSession(EXPIRED_TOKENS);
  mockServerWithExpiredToken(() => UNAUTHORIZED);

  await expect(apiClient.get("/me")).rejects.toThrow("status=401");

  expect(useSessionStore.getState().isSignInRequired).toBe(true);
});

test("a refused refresh replaces a guest with a new one", async () => {
  startSession(EXPIRED_TOKENS, { isGuest: true });
  mockServerWithExpiredToken(() => UNAUTHORIZED);
  await expect(apiClient.get("/me")).rejects.toThrow("status=401");

  await apiClient.get("/me");

  expect(useSessionStore.getState()).toMatchObject({
    isSignInRequired: false,
    session: { userId: "guest-2" }
  });
});

test("a server failure during a refresh keeps the session", async () => {
  startSession(EXPIRED_TOKENS);
  mockServerWithExpiredToken(() => ({ status: 503 }));

  await expect(apiClient.get("/me")).rejects.toThrow("status=503");

  expect(useSessionStore.getState()).toMatchObject({
    isSignInRequired: false,
    session: EXPIRED_TOKENS
  });
});

test("a request is not repeated as a user who signed in meanwhile", async () => {
  startSession(EXPIRED_TOKENS);
  const requests = mockServerWithExpiredToken(() => {
    startSession(createTokens("user-2"));
    return { data: REFRESHED_TOKENS };
  });

  await expect(apiClient.patch("/entries/1", { title: "Private" })).rejects.toThrow("status=401");

  expect(countRequests(requests, "/entries/1")).toBe(1);
});

test("new tokens of the same user are not a user change", () => {
  startSession(EXPIRED_TOKENS, { isGuest: true });
  const listener = jest.fn();
  const unsubscribe = onUserChange(listener);

  startSession(REFRESHED_TOKENS);
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});
