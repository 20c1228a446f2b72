import { styled } from "styled-components/native";
import { FEEDBACK_CHIPS } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";

function describeVersion({ index, feedback_chips: chipIds, feedback_note: note }) {
  if (index === 0) return "The first drawing.";
  const labels = FEEDBACK_CHIPS.filter(({ id }) => chipIds.includes(id)).map(({ label }) => label);
  const reasons = note ? [...labels, `“${note}”`] : labels;
  return reasons.length > 0 ? `Redrawn for: ${reasons.join(", ")}` : "Redrawn.";
}

/** Names a version that is not the current one, and the feedback that led to it. */
export default function VersionSummary({ version }) {
  return (
    <Container>
      <AppText variant="subheading" align="center">
        Version {version.index + 1}
      </AppText>
      <AppText color="textMuted" align="center">
        {describeVersion(version)}
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.xs}px;
`;
