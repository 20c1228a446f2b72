import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import Mascot from "../Mascot/Mascot";
import AppText from "./AppText";

/** The mascot with a message, for a screen without content. `children` are the next steps. */
export default function StateView({ pose = "empty", title, message, children }) {
  return (
    <Container>
      <Mascot pose={pose} size={132} />
      <AppText variant="subheading" align="center" role="heading">
        {title}
      </AppText>
      {message && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
      {children && <Actions>{children}</Actions>}
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.lg}px ${spacing.screen}px;
`;

const Actions = styled.View`
  gap: ${spacing.sm}px;
  min-width: 200px;
  max-width: 100%;
  margin-top: ${spacing.md}px;
`;
