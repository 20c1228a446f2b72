import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";

/** The `terms` that the server found in a description, or `unusableMessage` if it found none. */
export default function UnderstoodTerms({ terms, isUnusable, unusableMessage }) {
  return (
    <Container role="status" aria-live="polite">
      {terms.length > 0 && (
        <AppText variant="captionStrong" color="textMuted">
          Understood as
        </AppText>
      )}
      {terms.map((term) => (
        <Tag key={term}>
          <AppText variant="captionStrong" color="onAccentSoft">
            {term}
          </AppText>
        </Tag>
      ))}
      {isUnusable && (
        <AppText variant="caption" color="textMuted">
          {unusableMessage}
        </AppText>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-flow: row wrap;
  align-items: center;
  gap: 6px;
  min-height: 26px;
`;

const Tag = styled.View`
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("accentSoft")};
`;
