import Check from "lucide-react-native/icons/check";
import { Fragment } from "react";
import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import StackHeader from "../Header/StackHeader";

const STEP_NAMES = ["Photo", "Style", "Title"];
// Three labels and their markers share one row, also at 320 points.
const MAX_FONT_SCALE = 1.3;

/** The header of the new entry screens: `title`, and which of the three steps this is. */
export default function StepHeader({ title, stepIndex }) {
  return (
    <>
      <StackHeader title={title} isModal={stepIndex === 0} />
      <Steps
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${STEP_NAMES.length}: ${STEP_NAMES[stepIndex]}`}
      >
        {STEP_NAMES.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Connector />}
            <Marker $isCurrent={index === stepIndex} $isDone={index < stepIndex}>
              {index < stepIndex ? (
                <Icon source={Check} size={14} color="onAccentSoft" strokeWidth={2.6} />
              ) : (
                <AppText
                  variant="captionStrong"
                  color={index === stepIndex ? "onPrimary" : "textMuted"}
                  maxFontSizeMultiplier={1}
                >
                  {index + 1}
                </AppText>
              )}
            </Marker>
            <AppText
              variant={index === stepIndex ? "captionStrong" : "caption"}
              color={index === stepIndex ? "text" : "textMuted"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {name}
            </AppText>
          </Fragment>
        ))}
      </Steps>
    </>
  );
}

const Steps = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: ${spacing.xs}px ${spacing.screen}px ${spacing.sm}px;
`;

const Marker = styled.View`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  border: ${({ $isCurrent, $isDone }) => ($isCurrent || $isDone ? 0 : 1)}px solid
    ${getColor("border")};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isCurrent, $isDone }) =>
    theme.colors[$isCurrent ? "primary" : $isDone ? "header" : "background"]};
`;

const Connector = styled.View`
  flex-shrink: 1;
  width: 40px;
  height: 1px;
  margin: 0 2px;
  background-color: ${getColor("border")};
`;
