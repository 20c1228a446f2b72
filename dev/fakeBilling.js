import AsyncStorage from "@react-native-async-storage/async-storage";
import { addMonths } from "date-fns/addMonths";
import { getUnixTime } from "date-fns/getUnixTime";
import { randomUUID } from "expo-crypto";

// The fake store's state. End-to-end tests write both keys through localStorage.
const OUTCOME_KEY = "fakeBilling.outcome";
const ENTITLEMENT_KEY = "fakeBilling.entitlement";

const PLANS = [
  { id: "basic", price: "$2.99" },
  { id: "premium", price: "$9.99" }
];

/** @returns {Promise<"success" | "cancelled" | "failed" | "unavailable">} */
async function getOutcome() {
  const storedOutcome = await AsyncStorage.getItem(OUTCOME_KEY);
  return storedOutcome ?? process.env.EXPO_PUBLIC_FAKE_BILLING_OUTCOME ?? "success";
}

async function readEntitlement() {
  const entitlement = JSON.parse(await AsyncStorage.getItem(ENTITLEMENT_KEY));
  return entitlement && new Date(entitlement.periodEnd) > new Date() ? entitlement : null;
}

/** Builds a month's entitlement, with a receipt that dev/fake_receipts.py accepts. */
function createEntitlement(planId, start) {
  const end = addMonths(start, 1);
  return {
    plan: planId,
    periodStart: start.toISOString(),
    periodEnd: end.toISOString(),
    receipt: `fake:${planId}:${randomUUID()}:${getUnixTime(start)}:${getUnixTime(end)}`
  };
}

/** @type {import("../services/billing").Billing} A store with scripted results. */
export const fakeBilling = {
  async getPlans() {
    return (await getOutcome()) === "unavailable" ? [] : PLANS;
  },

  async purchase(planId) {
    const outcome = await getOutcome();
    if (outcome === "cancelled") return null;
    if (outcome !== "success") throw new Error(`Scripted purchase outcome=${outcome}`);
    const current = await readEntitlement();
    // As in the stores, an upgrade starts now and a downgrade after the paid period.
    const isDowngrade = current?.plan === "premium" && planId === "basic";
    const start = isDowngrade ? new Date(current.periodEnd) : new Date();
    const entitlement = createEntitlement(planId, start);
    await AsyncStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
    return entitlement;
  },

  async restore() {
    if ((await getOutcome()) === "failed") throw new Error("Scripted restore outcome=failed");
    return readEntitlement();
  },

  currentEntitlement: readEntitlement
};
