import Check from "lucide-react-native/icons/check";
import { styled } from "styled-components/native";
import { PLANS } from "../../constants/plans";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

export default function PlanBenefits({ planId }) {
  return (
    <List>
      {PLANS[planId].benefits.map((benefit) => (
        <Row key={benefit}>
          <Icon source={Check} size={18} color="primary" strokeWidth={2.4} />
          <AppText style={{ flex: 1 }}>{benefit}</AppText>
        </Row>
      ))}
    </List>
  );
}

const List = styled.View`
  gap: 6px;
`;

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
`;
