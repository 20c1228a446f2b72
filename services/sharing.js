import { Share } from "react-native";

export const sharing = {
  /** Opens the share sheet. A link belongs inside `message`, because Android drops `url`. */
  async shareText(message) {
    await Share.share({ message });
  }
};
