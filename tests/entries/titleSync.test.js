import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useEntriesQuery } from "../../api/entries";
import { selectAllResults } from "../../api/pagination";
import { useTitleSync } from "../../hooks/useTitleSync";
import { useConnectivityStore } from "../../stores/connectivityStore";
import { endSession, startSession } from "../../stores/sessionStore";
import { queueTitle, useTitleQueueStore } from "../../stores/titleQueueStore";
import { createWrapper } from "../support/providers";
import { createTokens, mockServer } from "../support/server";

const getQueuedTitles = () => useTitleQueueStore.getState().titles;
const listSentTitles = (requests) => requests.map((request) => JSON.parse(request.data).title);
const renderTitleSync = () => renderHook(useTitleSync, { wrapper: createWrapper() });
const waitUntilQueueIsEmpty = () => waitFor(() => expect(getQueuedTitles()).toEqual({}));

beforeEach(() => {
  jest.useFakeTimers();
  endSession();
  startSession(createTokens("mina"));
  useConnectivityStore.setState({ isOffline: false });
});

test("a list shows a queued title in place of the server's", async () => {
  mockServer(() => ({ data: { results: [{ id: "e1", title: "Old" }], next: null } }));
  queueTitle("e1", "New");

  const { result } = renderHook(() => useEntriesQuery({}, { select: selectAllResults }), {
    wrapper: createWrapper()
  });

  await waitFor(() => expect(result.current.data).toEqual([{ id: "e1", title: "New" }]));
});

test("an edit made while the previous one is in flight is sent after it", async () => {
  const requests = mockServer(() => {
    if (requests.length === 1) queueTitle("e1", "Second");
    return { data: { id: "e1" } };
  });
  queueTitle("e1", "First");

  renderTitleSync();

  await waitUntilQueueIsEmpty();
  expect(listSentTitles(requests)).toEqual(["First", "Second"]);
});

test("an edit is sent again after a server error", async () => {
  const statuses = [503, 200];
  const requests = mockServer(() => ({ status: statuses.shift(), data: { id: "e1" } }));
  queueTitle("e1", "Lake");
  renderTitleSync();

  await act(() => jest.advanceTimersByTimeAsync(16_000));

  await waitUntilQueueIsEmpty();
  expect(listSentTitles(requests)).toEqual(["Lake", "Lake"]);
});

test("the edit of a deleted entry does not block later edits", async () => {
  const requests = mockServer(({ url }) =>
    url.endsWith("/gone") ? { status: 404, data: { code: "not_found" } } : { data: { id: "e1" } }
  );
  queueTitle("gone", "Lake");
  queueTitle("e1", "River");

  renderTitleSync();

  await waitUntilQueueIsEmpty();
  expect(listSentTitles(requests)).toEqual(["Lake", "River"]);
});

test("one user's queued edit is never sent as the next user", async () => {
  const requests = mockServer(() => ({ data: { id: "e1" } }));
  useConnectivityStore.setState({ isOffline: true });
  queueTitle("e1", "Lake");
  renderTitleSync();

  act(() => startSession(createTokens("jo")));
  act(() => useConnectivityStore.setState({ isOffline: false }));
  await act(() => jest.advanceTimersByTimeAsync(16_000));

  expect(requests).toEqual([]);
});
