/**
 * @typedef {"basic" | "premium"} PlanId
 *
 * @typedef {object} StorePlan
 * @property {PlanId} id
 * @property {string} price The monthly price, formatted by the store in the buyer's currency.
 *
 * @typedef {object} Entitlement
 * @property {PlanId} plan
 * @property {string} periodStart ISO 8601.
 * @property {string} periodEnd ISO 8601.
 * @property {string} receipt Opaque. The server records only what its verifier reads from this.
 *
 * @typedef {object} Billing Every method rejects when the store fails. See docs/billing.md.
 * @property {() => Promise<StorePlan[]>} getPlans Empty when nothing can be bought.
 * @property {(planId: PlanId) => Promise<Entitlement | null>} purchase Null when cancelled.
 * @property {() => Promise<Entitlement | null>} restore Asks the store, which may show a sign-in.
 * @property {() => Promise<Entitlement | null>} currentEntitlement Never prompts.
 */

/** @type {Billing} Production's billing until a store is attached. It sells nothing. */
export const unavailableBilling = {
  getPlans: async () => [],
  purchase: async (planId) => {
    throw new Error(`Cannot purchase planId=${planId}: no store is attached`);
  },
  restore: async () => null,
  currentEntitlement: async () => null
};
