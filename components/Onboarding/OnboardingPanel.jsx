import { ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";

/** The height that the texts and controls take, which leaves the rest to the illustration. */
const RESERVED_HEIGHT = 400;
const MIN_ILLUSTRATION_SIZE = 160;

export default function OnboardingPanel({ Illustration, title, message, isActive }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const size = Math.max(MIN_ILLUSTRATION_SIZE, Math.min(width - 2 * spacing.screen, freeHeight));

  return (
    <ScrollView
      aria-hidden={!isActive}
      style={{ width }}
      contentContainerStyle={{ flexGrow: 1, alignItems: "center", justifyContent: "space-evenly" }}
    >
      <Stage aria-hidden $size={size}>
        <Illustration size={size} />
      </Stage>
      <Texts>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Texts>
    </ScrollView>
  );
}

const Stage = styled.View`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
`;

const Texts = styled.View`
  gap: ${spacing.md}px;
  max-width: 350px;
  padding: ${spacing.md}px ${spacing.screen}px 0;
`;
