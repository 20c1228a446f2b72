import { Share } from "react-native";
import { sharing } from "../../services/sharing";
import { formatInviteMessage, parseInviteCode } from "../../utils/invites";

const invite = { code: "ABCD2345", url: "https://crayday.test/invite/ABCD2345" };

test.each(["ABCD2345", "abcd2345", " abcd 2345 ", "AB-CD-23-45", `${invite.url}?ref=chat`])(
  "parseInviteCode reads %j",
  (text) => {
    expect(parseInviteCode(text)).toBe("ABCD2345");
  }
);

test.each(["", "ABCD234", "ABCD23456", "ABCD234!", `${invite.url}6`])(
  "parseInviteCode rejects %j",
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  }
);

test("parseInviteCode reads a pasted invite message", () => {
  expect(parseInviteCode(formatInviteMessage({ albumName: "Family", invite }))).toBe("ABCD2345");
});

test("shareText puts the link in the message, because Android drops the url field", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await sharing.shareText(invite.url);

  expect(share).toHaveBeenCalledWith({ message: invite.url });
});
