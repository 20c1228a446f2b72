import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { sizes, spacing } from "../../constants/theme";
import { goBack } from "../../utils/navigation";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";

/**
 * The bar of a pushed screen: Back, or Close with `isModal`, then `title` and the control `action`.
 */
export default function StackHeader({ title, action, isModal = false, onBack = () => goBack() }) {
  const insets = useSafeAreaInsets();
  return (
    <Bar $topInset={insets.top}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? "Close" : "Back"}
        onPress={() => onBack()}
      />
      <Title variant="subheading" align="center" role={title && "heading"} numberOfLines={1}>
        {title}
      </Title>
      <Action>{action}</Action>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${({ $topInset }) => $topInset + spacing.sm}px ${spacing.sm}px ${spacing.xs}px;
`;

const Title = styled(AppText)`
  flex: 1;
`;

const Action = styled.View`
  flex-direction: row;
  justify-content: flex-end;
  min-width: ${sizes.touchTarget}px;
`;
