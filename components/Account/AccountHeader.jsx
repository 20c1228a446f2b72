import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import { splitCharacters } from "../../utils/text";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import HeaderBand from "../Header/HeaderBand";
import Mascot from "../Mascot/Mascot";

const PORTRAIT_SIZE = 64;

/** The user's name and email, which open the profile. `me` is undefined until it has loaded. */
export default function AccountHeader({ me }) {
  if (!me || me.is_guest) {
    return (
      <HeaderBand>
        <Row>
          <Portrait>
            <Mascot size={46} />
          </Portrait>
          <Texts>
            <AppText variant="heading" role="heading">
              {me ? "Guest" : "Account"}
            </AppText>
            {me && <AppText>Not signed in</AppText>}
          </Texts>
        </Row>
      </HeaderBand>
    );
  }

  const [initial = ""] = splitCharacters(me.display_name);
  return (
    <HeaderBand>
      <Touchable
        aria-label={`${me.display_name}, ${me.email}, edit profile`}
        onPress={() => router.push("/settings/profile")}
      >
        <Row>
          <Portrait aria-hidden>
            <AppText variant="scriptLarge" allowFontScaling={false}>
              {initial.toUpperCase()}
            </AppText>
          </Portrait>
          <Texts>
            <AppText variant="heading" numberOfLines={1}>
              {me.display_name}
            </AppText>
            <AppText numberOfLines={1} ellipsizeMode="middle">
              {me.email}
            </AppText>
          </Texts>
          <Icon source={ChevronRight} size={20} />
        </Row>
      </Touchable>
    </HeaderBand>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.lg}px;
  padding: ${spacing.sm}px 0;
`;

const Portrait = styled.View`
  align-items: center;
  justify-content: center;
  width: ${PORTRAIT_SIZE}px;
  height: ${PORTRAIT_SIZE}px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("surface")};
`;

const Texts = styled.View`
  flex: 1;
`;
