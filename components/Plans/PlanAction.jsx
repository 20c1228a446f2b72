import { router } from "expo-router";
import { PLANS } from "../../constants/plans";
import { useIsOffline } from "../../stores/connectivityStore";
import { openSubscriptionSettings } from "../../utils/links";
import Button from "../common/Button";

/** The main button of Plans, for the selected `planId`. */
export default function PlanAction({ me, planId, isPurchasing, onPurchase }) {
  const isOffline = useIsOffline();
  const { name } = PLANS[planId];

  if (me.is_guest) {
    return (
      <Button
        label={`Sign up to get ${name}`}
        onPress={() => router.push("/sign-up?next=/plans")}
      />
    );
  }
  if (me.plan === planId) {
    return (
      <Button label="Manage subscription" variant="secondary" onPress={openSubscriptionSettings} />
    );
  }
  return (
    <Button
      label={me.plan === "none" ? `Get ${name}` : `Switch to ${name}`}
      isLoading={isPurchasing}
      isDisabled={isOffline}
      onPress={() => onPurchase(planId)}
    />
  );
}
