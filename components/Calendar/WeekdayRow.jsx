import { styled } from "styled-components/native";
import AppText from "../common/AppText";

/** Column headings. Screen readers skip them, because each day's label names its weekday. */
export default function WeekdayRow({ labels }) {
  return (
    <Row aria-hidden>
      {labels.map((label) => (
        <Label
          key={label}
          variant="scriptSmall"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Label>
      ))}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
`;

const Label = styled(AppText)`
  flex: 1;
`;
