import { router } from "expo-router";
import { styled } from "styled-components/native";
import { PLANS } from "../../constants/plans";
import { spacing } from "../../constants/theme";
import { formatRemainingEntries, formatRenewalDate } from "../../utils/allowance";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Panel from "../common/Panel";
import ProgressBar from "../common/ProgressBar";

function formatUsage(allowance) {
  const entries = `${allowance.remaining_entry_count} of ${allowance.entry_limit} diaries`;
  const customStyles = `${allowance.remaining_custom_style_count} of ${allowance.custom_style_limit} custom styles`;
  return allowance.custom_style_limit > 0
    ? `${entries} and ${customStyles} left`
    : `${entries} left`;
}

/** The plan and what is left of it, or the next step for someone without one. */
export default function PlanPanel({ allowance }) {
  if (allowance.plan !== "none") {
    return (
      <Panel>
        <Heading
          title={PLANS[allowance.plan].name}
          note={`Renews ${formatRenewalDate(allowance)}`}
        />
        <ProgressBar
          label="Diaries left"
          progress={allowance.remaining_entry_count / allowance.entry_limit}
        />
        <AppText variant="caption" color="textMuted">
          {formatUsage(allowance)}
        </AppText>
      </Panel>
    );
  }

  return (
    <Panel>
      <Heading title="No plan" note={formatRemainingEntries(allowance)} />
      {allowance.is_guest ? (
        <>
          <AppText color="textMuted">
            Only this phone can open your diary. Sign up to keep it safe.
          </AppText>
          <Buttons>
            <WideButton label="Sign up" isCompact onPress={() => router.push("/sign-up")} />
            <WideButton
              label="Sign in"
              variant="secondary"
              isCompact
              onPress={() => router.push("/sign-in")}
            />
          </Buttons>
        </>
      ) : (
        <>
          <AppText color="textMuted">
            A plan gives you new diaries every month, and saves without a watermark.
          </AppText>
          <Button label="See plans" isCompact onPress={() => router.push("/plans")} />
        </>
      )}
    </Panel>
  );
}

function Heading({ title, note }) {
  return (
    <HeadingRow>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {note}
      </AppText>
    </HeadingRow>
  );
}

const HeadingRow = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
`;

const Buttons = styled.View`
  flex-flow: row wrap;
  gap: ${spacing.sm}px;
`;

const WideButton = styled(Button)`
  flex-grow: 1;
`;
