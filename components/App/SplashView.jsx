import { styled } from "styled-components/native";
import { getColor } from "../../constants/theme";
import Mascot from "../Mascot/Mascot";

/** The same picture as the native splash screen, shown while the local cache loads. */
export default function SplashView() {
  return (
    <Container accessible role="progressbar" aria-label="Opening Crayday">
      <Mascot size={160} />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${getColor("header")};
`;
