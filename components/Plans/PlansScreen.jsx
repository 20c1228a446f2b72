import { router } from "expo-router";
import { useState } from "react";
import { styled } from "styled-components/native";
import { useStorePlansQuery } from "../../api/billing";
import { useMeQuery } from "../../api/me";
import { PLANS } from "../../constants/plans";
import { radii, spacing } from "../../constants/theme";
import { usePlanPurchase } from "../../hooks/usePlanPurchase";
import { goBack } from "../../utils/navigation";
import LegalNote from "../Auth/LegalNote";
import ScreenIntro from "../Auth/ScreenIntro";
import Button from "../common/Button";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";
import PlanAction from "./PlanAction";
import PlanOption from "./PlanOption";

const TITLE = "Keep drawing your days";

export default function PlansScreen() {
  const meQuery = useMeQuery();
  const plansQuery = useStorePlansQuery();
  const me = meQuery.data;

  if (me && plansQuery.data?.length > 0) return <PlanChoice me={me} storePlans={plansQuery.data} />;
  return (
    <Screen header={<StackHeader isModal />}>
      {plansQuery.data?.length === 0 ? (
        <StateView
          title="Plans aren't available yet"
          message="Your diary and albums stay yours in the meantime."
        >
          <Button label="Go back" variant="secondary" onPress={() => goBack()} />
        </StateView>
      ) : (
        <QueryFallback query={me ? plansQuery : meQuery} skeleton={<PlansSkeleton />} />
      )}
    </Screen>
  );
}

function PlansSkeleton() {
  return (
    <Column>
      <ScreenIntro title={TITLE} />
      <Skeleton height={148} radius={radii.panel} />
      <Skeleton height={120} radius={radii.panel} />
    </Column>
  );
}

function PlanChoice({ me, storePlans }) {
  const plans = Object.keys(PLANS).flatMap((id) => storePlans.filter((plan) => plan.id === id));
  const [selectedId, setSelectedId] = useState(plans[0].id);
  const { notice, isPurchasing, isRestoring, purchasePlan, restorePlan } = usePlanPurchase();

  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      isLoading={isRestoring}
      isDisabled={isPurchasing}
      onPress={me.is_guest ? () => router.push("/sign-in?next=/plans") : restorePlan}
    />
  );
  const footer = (
    <Footer>
      <OfflineBanner message="Connect to buy a plan." />
      {notice && <Notice {...notice} />}
      <PlanAction
        me={me}
        planId={selectedId}
        isPurchasing={isPurchasing}
        onPurchase={purchasePlan}
      />
      <LegalNote message="Renews monthly until you cancel in the store." />
    </Footer>
  );

  return (
    <Screen header={<StackHeader isModal action={restoreButton} />} footer={footer}>
      <ScreenIntro title={TITLE} />
      <Column role="radiogroup" aria-label="Plan">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedId}
            isCurrent={plan.id === me.plan}
            onSelect={() => setSelectedId(plan.id)}
          />
        ))}
      </Column>
    </Screen>
  );
}

const Column = styled.View`
  gap: ${spacing.lg}px;
`;

const Footer = styled.View`
  gap: ${spacing.sm}px;
`;
