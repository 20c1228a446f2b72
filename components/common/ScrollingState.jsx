import { ScrollView } from "react-native";

/** Lets a state view that stands in for a list scroll, as under a keyboard or with large text. */
export default function ScrollingState({ bottomPadding = 0, ...scrollProps }) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
      {...scrollProps}
    />
  );
}
