import BookHeart from "lucide-react-native/icons/book-heart";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import GalleryVerticalEnd from "lucide-react-native/icons/gallery-vertical-end";
import { Platform, View } from "react-native";
import { styled } from "styled-components/native";
import { useHasUnseenAlbums } from "../../api/albums";
import { getColor, radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

const TABS = {
  index: { label: "Diary", icon: BookHeart },
  albums: { label: "Albums", icon: GalleryVerticalEnd },
  account: { label: "Account", icon: CircleUserRound }
};
// iOS has no accessibility trait for a tab, so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export default function TabBar({ state, navigation, insets }) {
  const hasUnseenAlbums = useHasUnseenAlbums();

  function openTab(route) {
    // The event lets the tab that is already open scroll to its top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <Bar role="tablist" $bottomInset={insets.bottom}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name];
        const isSelected = index === state.index;
        const hasDot = route.name === "albums" && hasUnseenAlbums;
        const color = isSelected ? "primary" : "textMuted";
        return (
          <Tab
            key={route.key}
            role={TAB_ROLE}
            aria-label={hasDot ? `${label}, something new` : label}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
          >
            <View>
              <Icon source={icon} size={24} color={color} />
              {hasDot && <Dot />}
            </View>
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </Tab>
        );
      })}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  border-top-width: 1px;
  border-top-color: ${getColor("surfaceMuted")};
  background-color: ${getColor("background")};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: ${spacing.sm}px 0;
`;

const Dot = styled.View`
  position: absolute;
  top: -2px;
  right: -5px;
  width: 12px;
  height: 12px;
  border: 2px solid ${getColor("background")};
  border-radius: ${radii.pill}px;
  background-color: ${getColor("primary")};
`;
