import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { styled } from "styled-components/native";
import IconButton from "./IconButton";

/**
 * Previous and Next buttons around `children`.
 *
 * @param {object} props
 * @param {string} props.unit Completes the buttons' labels, as in "Previous month".
 * @param {(step: -1 | 1) => boolean} props.canStep
 * @param {(step: -1 | 1) => void} props.onStep
 */
export default function Pager({ unit, canStep, onStep, children }) {
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        isDisabled={!canStep(-1)}
        onPress={() => onStep(-1)}
      />
      <Center aria-live="polite">{children}</Center>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        isDisabled={!canStep(1)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Center = styled.View`
  flex: 1;
  align-items: center;
`;
