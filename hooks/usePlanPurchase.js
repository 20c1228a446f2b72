import { isAxiosError } from "axios";
import { useState } from "react";
import { usePurchaseMutation, useRestoreMutation } from "../api/billing";
import { getErrorCode } from "../api/errors";
import { PLANS } from "../constants/plans";
import { showToast } from "../stores/toastStore";
import { goBack } from "../utils/navigation";

const STORE_FAILURE_MESSAGE = "The store couldn't finish that. Try again.";
const UNRECORDED_MESSAGE =
  "Your purchase is safe, but we couldn't add it yet. Tap Restore in a moment.";
const REFUSAL_MESSAGES = {
  receipt_in_use: "This subscription belongs to another Crayday account. Sign in to that one.",
  invalid_receipt: "The store didn't confirm this purchase. Try Restore.",
  billing_unavailable: "Plans aren't available yet."
};

/** An error from the server comes after the store's step has succeeded. */
function getFailureMessage(error) {
  if (!isAxiosError(error)) return STORE_FAILURE_MESSAGE;
  return REFUSAL_MESSAGES[getErrorCode(error)] ?? UNRECORDED_MESSAGE;
}

/** Buys or restores a plan. Success closes the screen; any other outcome may set `notice`. */
export function usePlanPurchase() {
  const purchase = usePurchaseMutation();
  const restore = useRestoreMutation();
  const [notice, setNotice] = useState(null);

  const onError = (error) => setNotice({ tone: "error", message: getFailureMessage(error) });

  function closeWithToast(message) {
    showToast(message);
    goBack();
  }

  function handlePurchased(activePlanId, purchasedPlanId) {
    const { name } = PLANS[purchasedPlanId];
    if (activePlanId === purchasedPlanId) {
      closeWithToast(`Welcome to ${name}`);
    } else if (activePlanId) {
      setNotice({ tone: "info", message: `${name} starts when your current month ends.` });
    }
  }

  function handleRestored(activePlanId) {
    if (activePlanId in PLANS) {
      closeWithToast(`${PLANS[activePlanId].name} is restored`);
    } else {
      setNotice({ tone: "info", message: "There's no subscription to restore." });
    }
  }

  return {
    notice,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    purchasePlan(planId) {
      setNotice(null);
      purchase.mutate(planId, { onSuccess: handlePurchased, onError });
    },
    restorePlan() {
      setNotice(null);
      restore.mutate(undefined, { onSuccess: handleRestored, onError });
    }
  };
}
