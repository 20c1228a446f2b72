import { ScrollView } from "react-native";
import { STYLE_FAMILIES } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import Chip from "../common/Chip";

export const ALL_TAB = "all";
export const CUSTOM_TAB = "custom";

const CONTENT_STYLE = {
  gap: spacing.sm,
  paddingHorizontal: spacing.screen,
  paddingVertical: spacing.sm
};

/** The row of tabs above the styles. `tab` is ALL_TAB, CUSTOM_TAB or the id of a family. */
export default function StyleFilter({ tab, styleCount, hasCustomTab, onChange }) {
  const tabs = [
    { id: ALL_TAB, label: styleCount ? `All ${styleCount}` : "All" },
    ...(hasCustomTab ? [{ id: CUSTOM_TAB, label: "Custom" }] : []),
    ...STYLE_FAMILIES
  ];

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Style family"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={CONTENT_STYLE}
    >
      {tabs.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          label={label}
          isSelected={id === tab}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}
