import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryObserver } from "@tanstack/react-query";
import { queryClient } from "../../api/queryClient";
import { startQueryPersistence } from "../../api/queryPersistence";
import "../../hooks/useAppStartup";
import { endSession, startSession } from "../../stores/sessionStore";
import { createTokens } from "../support/server";

jest.useFakeTimers();

/** Returns the observer of a query that starts with `initialData` and stays subscribed. */
function observeQuery(queryKey, options) {
  const observer = new QueryObserver(queryClient, { queryKey, staleTime: Infinity, ...options });
  observer.subscribe(() => {});
  return observer;
}

beforeAll(() => startQueryPersistence());
beforeEach(() => startSession(createTokens("user-1")));

test("sign-out deletes stored comment drafts although no card was opened since launch", async () => {
  const state = { draftsByCard: { "album/entry": { id: "1", text: "Private" } } };
  await AsyncStorage.setItem("crayday.commentDrafts", JSON.stringify({ state, version: 0 }));

  endSession();

  expect(await AsyncStorage.getItem("crayday.commentDrafts")).not.toContain("Private");
});

test("sign-out deletes the initial data of an observed query", () => {
  observeQuery(["entry"], { initialData: { title: "Private" }, enabled: false });

  endSession();

  expect(queryClient.getQueryData(["entry"])).toBeUndefined();
});

test("sign-out refetches an observed query", async () => {
  observeQuery(["me"], { initialData: "previous user", queryFn: async () => "next user" });

  endSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(["me"])).toBe("next user");
});
