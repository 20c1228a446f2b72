import { router } from "expo-router";
import { styled } from "styled-components/native";
import { useEntitlementSyncQuery } from "../../api/billing";
import { useMeQuery } from "../../api/me";
import { spacing } from "../../constants/theme";
import { useAllowance } from "../../hooks/useAllowance";
import { formatRemainingEntries, formatRenewalDate } from "../../utils/allowance";
import { goBack } from "../../utils/navigation";
import DiaryFan from "../Account/DiaryFan";
import ScreenIntro from "../Auth/ScreenIntro";
import AppText from "../common/AppText";
import Button from "../common/Button";
import OfflineBanner from "../common/OfflineBanner";
import Panel from "../common/Panel";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import StackHeader from "../Header/StackHeader";
import PlanBenefits from "./PlanBenefits";

const NOT_NOW = { label: "Not now" };

/** Returns the texts of the screen and its `actions`. An action without `href` goes back. */
function getVariant(allowance) {
  if (allowance.remaining_entry_count > 0) {
    return {
      pose: "drawing",
      title: "Ready to draw",
      message: `You have ${formatRemainingEntries(allowance)}.`,
      actions: [{ label: "Draw today's photo", href: "/new/photo" }]
    };
  }
  if (allowance.is_guest) {
    return {
      title: "Sign up to keep drawing",
      message:
        "Your free drawing is used. An account keeps your diary safe, and a plan gives you more.",
      actions: [
        { label: "Sign up", href: "/sign-up?next=/plans" },
        { label: "I already have an account", href: "/sign-in?next=/plans" }
      ]
    };
  }
  if (allowance.plan === "none") {
    return {
      title: "Pick a plan to keep drawing",
      message: "You have no diaries left. Your diary and albums stay yours either way.",
      offer: { heading: "Plans start with", planId: "basic" },
      actions: [{ label: "See plans", href: "/plans" }, NOT_NOW]
    };
  }
  const usedUp = {
    title: `That's all ${allowance.entry_limit} for this month`,
    message: `Your diaries renew on ${formatRenewalDate(allowance)}.`
  };
  if (allowance.plan === "basic") {
    return {
      ...usedUp,
      offer: { heading: "Keep going with Premium", planId: "premium" },
      actions: [{ label: "See Premium", href: "/plans" }, NOT_NOW]
    };
  }
  return { ...usedUp, pose: "empty", actions: [{ label: "Back to my diary" }] };
}

function QuotaSkeleton() {
  return (
    <Content style={{ alignItems: "center" }}>
      <Skeleton width={130} height={200} />
      <Skeleton width="75%" height={30} />
      <Skeleton width="90%" height={18} />
    </Content>
  );
}

/** Explains why + cannot start an entry. It updates if a renewal turns out to have arrived. */
export default function QuotaScreen() {
  useEntitlementSyncQuery();
  const meQuery = useMeQuery();
  const allowance = useAllowance();
  const header = <StackHeader isModal />;

  if (!allowance || (allowance.remaining_entry_count > 0 && meQuery.isFetching)) {
    return (
      <Screen header={header}>
        <QueryFallback query={meQuery} skeleton={<QuotaSkeleton />} />
      </Screen>
    );
  }

  const { pose, title, message, offer, actions } = getVariant(allowance);
  const buttons = actions.map(({ label, href }, index) => (
    <Button
      key={label}
      label={label}
      variant={index === 0 ? "primary" : "text"}
      onPress={() => (href ? router.replace(href) : goBack())}
    />
  ));

  return (
    <Screen header={header} footer={buttons}>
      <OfflineBanner message="This count may be out of date." />
      <Content>
        <ScreenIntro illustration={<DiaryFan pose={pose} />} title={title} message={message} />
        {offer && (
          <Panel>
            <AppText variant="subheading">{offer.heading}</AppText>
            <PlanBenefits planId={offer.planId} />
          </Panel>
        )}
      </Content>
    </Screen>
  );
}

const Content = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${spacing.xl}px;
`;
