import { styled } from "styled-components/native";
import { PLANS } from "../../constants/plans";
import { getColor, radii, shadows, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import PlanBenefits from "./PlanBenefits";

/** @param {{ plan: import("../../services/billing").StorePlan }} props */
export default function PlanOption({ plan, isSelected, isCurrent, onSelect }) {
  return (
    <Container
      role="radio"
      aria-checked={isSelected}
      style={{ boxShadow: shadows.panel }}
      onPress={onSelect}
    >
      <Heading>
        <AppText variant="heading">{PLANS[plan.id].name}</AppText>
        <Price variant="caption" color="textMuted">
          <AppText variant="subheading">{plan.price}</AppText> / month
        </Price>
      </Heading>
      {isCurrent && (
        <Badge>
          <AppText variant="captionStrong">Your plan</AppText>
        </Badge>
      )}
      <PlanBenefits planId={plan.id} />
    </Container>
  );
}

const Container = styled(Touchable)`
  gap: ${spacing.sm}px;
  padding: ${spacing.lg}px 18px;
  border: 2px solid ${(props) => getColor(props["aria-checked"] ? "primary" : "surface")(props)};
  border-radius: ${radii.panel}px;
  background-color: ${getColor("surface")};
`;

const Heading = styled.View`
  flex-flow: row wrap;
  align-items: center;
  column-gap: ${spacing.sm}px;
`;

const Badge = styled.View`
  position: absolute;
  top: -${spacing.md}px;
  left: ${spacing.lg}px;
  padding: 2px ${spacing.sm}px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("header")};
`;

const Price = styled(AppText)`
  margin-left: auto;
`;
