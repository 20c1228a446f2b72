import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { styled } from "styled-components/native";
import { useMemoryQuery } from "../../api/calendar";
import { spacing } from "../../constants/theme";
import { describeCard, getCardCaption } from "../../utils/cardCaption";
import Card from "../Card/Card";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Panel from "../common/Panel";
import Touchable from "../common/Touchable";

const MONTHS_PER_YEAR = 12;
const CARD_WIDTH = 46;

function describeAge(monthsAgo) {
  if (monthsAgo === 1) return "One month ago today";
  if (monthsAgo === MONTHS_PER_YEAR) return "One year ago today";
  return `${monthsAgo / MONTHS_PER_YEAR} years ago today`;
}

/** An entry from this day of last month or of an earlier year. Without one, it shows nothing. */
export default function MemoryPanel({ today, style }) {
  const { data: memory } = useMemoryQuery(today);
  if (!memory) return null;

  const { entry } = memory;
  const age = describeAge(memory.months_ago);
  return (
    <Touchable
      aria-label={`${age}: ${describeCard(entry)}`}
      style={style}
      onPress={() => router.push(`/entries/${entry.id}`)}
    >
      <Row>
        <View aria-hidden style={{ transform: [{ rotate: "-4deg" }] }}>
          <Card card={entry} width={CARD_WIDTH} />
        </View>
        <View style={{ flex: 1 }}>
          <AppText variant="caption" color="textMuted">
            {age}
          </AppText>
          <AppText variant="script" numberOfLines={1}>
            {getCardCaption(entry).heading}
          </AppText>
        </View>
        <Icon source={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}

const Row = styled(Panel)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.lg}px;
  padding: ${spacing.md}px ${spacing.lg}px ${spacing.md}px ${spacing.screen}px;
`;
