import Check from "lucide-react-native/icons/check";
import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import Icon from "./Icon";

/** The ring and tick over a selected tile whose corners have `radius`. */
export default function SelectionBadge({ radius = radii.tile }) {
  return (
    <Ring $radius={radius}>
      <Badge>
        <Icon source={Check} size={16} color="onPrimary" strokeWidth={2.8} />
      </Badge>
    </Ring>
  );
}

const RING_OFFSET = 4;

const Ring = styled.View`
  position: absolute;
  top: -${RING_OFFSET}px;
  right: -${RING_OFFSET}px;
  bottom: -${RING_OFFSET}px;
  left: -${RING_OFFSET}px;
  align-items: flex-end;
  padding: ${spacing.sm}px;
  border: 2.5px solid ${getColor("primary")};
  border-radius: ${({ $radius }) => $radius + RING_OFFSET}px;
  pointer-events: none;
`;

const Badge = styled.View`
  align-items: center;
  justify-content: center;
  width: 26px;
  height: 26px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("primary")};
`;
