import { configureApi, getAccessToken } from "../../api/client";
import { openLiveConnection } from "../../api/liveConnection";
import { refreshSession } from "../../api/tokens";

jest.mock("../../api/tokens");
jest.mock("../../api/client", () => ({
  ...jest.requireActual("../../api/client"),
  getAccessToken: jest.fn()
}));

const MAX_RETRY_DELAY_MS = 30_000;
let sockets;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn(() => this.onclose({ code: 1000 }));

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

async function startConnection(onEvent = () => {}) {
  const closeConnection = openLiveConnection(onEvent);
  await jest.advanceTimersByTimeAsync(0);
  return closeConnection;
}

/** Drops the latest socket and returns the milliseconds until the next one opens. */
async function measureRetryDelay(code = 1006) {
  const startTime = Date.now();
  sockets.at(-1).onclose({ code });
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  global.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  configureApi("https://crayday.test");
  getAccessToken.mockResolvedValue("access-token");
  refreshSession.mockClear();
});

afterEach(() => {
  jest.useRealTimers();
});

test("the token goes in the first frame and not in the URL", async () => {
  await startConnection();

  sockets[0].onopen();

  expect(sockets[0].url).toBe("wss://crayday.test/api/v1/live");
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"access-token"}');
});

test("the retry delay doubles up to 30 seconds", async () => {
  await startConnection();

  const delays = [];
  while (delays.length < 7) delays.push(await measureRetryDelay());

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test("a received event resets the retry delay", async () => {
  await startConnection();
  await measureRetryDelay();

  sockets.at(-1).onmessage({ data: '{"type":"ready"}' });

  expect(await measureRetryDelay()).toBe(1000);
});

test("a refused token is refreshed before the next attempt", async () => {
  await startConnection();

  await measureRetryDelay(4401);

  expect(refreshSession).toHaveBeenCalledTimes(1);
});

test("a failure to get a token is retried", async () => {
  getAccessToken.mockRejectedValueOnce(new Error("Network Error"));
  await startConnection();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

test("a closed connection does not reconnect", async () => {
  const closeConnection = await startConnection();

  closeConnection();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

test("closing while the token is pending opens no socket", async () => {
  openLiveConnection(() => {})();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(0);
});
