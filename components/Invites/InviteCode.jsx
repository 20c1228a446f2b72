import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import { formatInviteCode } from "../../utils/invites";
import AppText from "../common/AppText";

/** A code in a dashed box. It can be copied, and a screen reader spells it. */
export default function InviteCode({ code }) {
  return (
    <Box>
      <AppText
        variant="title"
        align="center"
        selectable
        accessibilityLabel={`Code ${[...code].join(" ")}`}
        style={{ letterSpacing: 3 }}
      >
        {formatInviteCode(code)}
      </AppText>
    </Box>
  );
}

const Box = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px;
  border: 1.5px dashed ${getColor("border")};
  border-radius: ${radii.field}px;
`;
