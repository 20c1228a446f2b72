import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import AlbumNameSheet from "../../components/Albums/AlbumNameSheet";
import CommentComposer from "../../components/Comments/CommentComposer";
import ReportSheet from "../../components/Reports/ReportSheet";
import { useCommentDraftStore } from "../../stores/commentDraftStore";
import { startSession } from "../../stores/sessionStore";
import { createWrapper } from "../support/providers";
import { createTokens, mockServer } from "../support/server";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";
const OUTAGE = { status: 503, data: { code: "service_unavailable" } };

function renderWithProviders(element) {
  return render(element, { wrapper: createWrapper() });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

beforeEach(() => {
  startSession(createTokens("mina"));
  useCommentDraftStore.setState({ draftsByCard: {} });
});

describe("the album name", () => {
  function submitName(name, onSubmit) {
    renderWithProviders(<AlbumNameSheet isVisible onSubmit={onSubmit} onClose={() => {}} />);
    fireEvent.changeText(screen.getByLabelText("Album name"), name);
    pressButton("Create album");
  }

  test.each([
    ["  ", "Give the album a name."],
    ["a".repeat(31), "Use 30 characters or fewer."]
  ])("%j is refused with %j", async (name, message) => {
    const onSubmit = jest.fn();

    submitName(name, onSubmit);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test("a retry after a failure sends the same id and name", async () => {
    const onSubmit = jest.fn().mockRejectedValue(new Error("Network Error"));
    submitName("Family", onSubmit);
    await screen.findByText("Something went wrong. Try again.");

    pressButton("Create album");

    await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(2));
    expect(onSubmit.mock.calls[1]).toEqual(onSubmit.mock.calls[0]);
  });
});

describe("a comment", () => {
  function typeComment(text) {
    renderWithProviders(<CommentComposer albumId="album" entryId="entry" />);
    fireEvent.changeText(screen.getByLabelText("Comment"), text);
  }

  test.each([
    ["blank", " \n", true],
    ["301 letters long", "a".repeat(301), true],
    ["300 emoji long", FAMILY_EMOJI.repeat(300), false]
  ])("that is %s sets the Send button's disabled state", (description, text, isDisabled) => {
    typeComment(text);

    expect(screen.getByLabelText("Send comment").props.accessibilityState.disabled).toBe(
      isDisabled
    );
  });

  test("that failed is resent with the same id", async () => {
    const replies = [OUTAGE, { status: 201 }];
    const requests = mockServer(() => replies.shift());
    typeComment("Lovely");
    pressButton("Send comment");
    await screen.findByText(/^Not sent/);

    pressButton("Send comment");

    await waitFor(() => expect(screen.getByLabelText("Comment")).toHaveDisplayValue(""));
    expect(requests[1].data).toBe(requests[0].data);
  });

  test("that is edited while it is being sent stays in the field", async () => {
    const requests = mockServer(() => ({ status: 201 }));
    typeComment("Lovely");
    pressButton("Send comment");

    fireEvent.changeText(screen.getByLabelText("Comment"), "Lovely day");

    await waitFor(() => expect(requests).toHaveLength(1));
    await waitFor(() => expect(screen.getByLabelText("Send comment")).toBeEnabled());
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Lovely day");
  });
});

test.each([
  [{}, "/entries/entry/reports"],
  [{ albumId: "album" }, "/albums/album/cards/entry/reports"],
  [{ albumId: "album", commentId: "c1" }, "/albums/album/cards/entry/comments/c1/reports"]
])("a report of %j goes to %s", async (target, expectedPath) => {
  const requests = mockServer(() => ({ status: 204 }));
  const onClose = jest.fn();
  renderWithProviders(<ReportSheet entryId="entry" {...target} isVisible onClose={onClose} />);

  fireEvent.press(screen.getByRole("radio", { name: "Spam" }));
  pressButton("Send report");

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(requests.map(({ url }) => url)).toEqual([expectedPath]);
});
