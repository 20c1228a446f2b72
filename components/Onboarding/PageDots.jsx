import { styled } from "styled-components/native";
import { radii, spacing } from "../../constants/theme";

export default function PageDots({ count, activeIndex }) {
  return (
    <Row accessible role="img" aria-label={`Page ${activeIndex + 1} of ${count}`}>
      {Array.from({ length: count }, (_, index) => (
        <Dot key={index} $isActive={index === activeIndex} />
      ))}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  justify-content: center;
  gap: ${spacing.sm}px;
  margin-bottom: ${spacing.lg}px;
`;

const Dot = styled.View`
  width: ${({ $isActive }) => ($isActive ? 22 : 7)}px;
  height: 7px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? "primary" : "border"]};
`;
