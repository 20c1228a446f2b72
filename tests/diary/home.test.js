import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, RefreshControl } from "react-native";
import HomeScreen from "../../components/Home/HomeScreen";
import { startSession } from "../../stores/sessionStore";
import { createTestQueryClient, createWrapper } from "../support/providers";
import { createTokens, mockServer } from "../support/server";

jest.mock("expo-router", () => ({
  useFocusEffect: (effect) => require("react").useEffect(effect, [effect]),
  useNavigation: () => ({ setOptions: jest.fn() }),
  useScrollToTop: jest.fn()
}));

const EMPTY_MESSAGE = "No days yet — draw today's photo.";
const RENDER_TIMEOUT_MS = 30_000;
const REPLIES = {
  "/me": { plan: "none", remaining_entry_count: 1 },
  "/entries": { results: [], next: null },
  "/calendar/days": [],
  "/calendar/months": [],
  "/memory": { memory: null }
};

const queryClient = createTestQueryClient();

// This also stops the garbage collection timer of the memory query.
afterEach(() => queryClient.clear());

async function renderHome() {
  const requests = mockServer(({ url }) => ({ data: REPLIES[url] }));
  const services = { calendarSettings: { getWeekStart: () => 0 } };
  startSession(createTokens("user"));
  render(<HomeScreen />, { wrapper: createWrapper({ services, queryClient }) });
  await screen.findByText(EMPTY_MESSAGE, {}, { timeout: RENDER_TIMEOUT_MS });
  return requests;
}

test("pulling down requests the list, the strip and the counter again", async () => {
  const requests = await renderHome();
  requests.length = 0;

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(new Set(requests.map((request) => request.url))).toEqual(
    new Set(["/entries", "/calendar/days", "/me"])
  );
});

test("Android's back button closes the calendar", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderHome();
  fireEvent.press(screen.getByLabelText(/open calendar$/));
  await screen.findByText("No drawings this month.", {}, { timeout: RENDER_TIMEOUT_MS });
  const [, pressBackButton] = addEventListener.mock.lastCall;

  act(() => {
    pressBackButton();
  });

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});
