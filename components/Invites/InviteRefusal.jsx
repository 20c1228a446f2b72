import { router } from "expo-router";
import { ALBUM_ERROR_MESSAGES } from "../../constants/albums";
import Button from "../common/Button";
import StateView from "../common/StateView";
import InviteLayout from "./InviteLayout";

const ADVICE_BY_CODE = {
  invite_unavailable: "It may have been used or expired. Ask for a new one.",
  album_full: "Your invite will work if someone leaves before it expires."
};

/** True for the error codes that repeating the request cannot change. */
export function isRefusalCode(errorCode) {
  return errorCode in ADVICE_BY_CODE;
}

export default function InviteRefusal({ errorCode }) {
  return (
    <InviteLayout
      footer={<Button label="Go to my albums" onPress={() => router.dismissTo("/albums")} />}
    >
      <StateView
        pose="error"
        title={ALBUM_ERROR_MESSAGES[errorCode]}
        message={ADVICE_BY_CODE[errorCode]}
      />
    </InviteLayout>
  );
}
