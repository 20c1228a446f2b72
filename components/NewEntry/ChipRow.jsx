import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";

const ChipRow = styled.View`
  flex-flow: row wrap;
  gap: ${spacing.sm}px;
`;

export default ChipRow;
