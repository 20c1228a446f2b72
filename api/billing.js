import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { useSessionStore } from "../stores/sessionStore";
import { apiClient } from "./client";
import { meKey } from "./me";

/**
 * Returns a function that posts an entitlement's receipt and resolves to the user's resulting
 * plan. Given null, it posts nothing and resolves to null.
 */
function useRecordEntitlement() {
  const queryClient = useQueryClient();
  return async (entitlement) => {
    if (!entitlement) return null;
    const { data: me } = await apiClient.post("/me/entitlement", { receipt: entitlement.receipt });
    await queryClient.invalidateQueries({ queryKey: meKey });
    return me.plan;
  };
}

/** The plans on sale, with the store's prices. Empty when no store is attached. */
export function useStorePlansQuery() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["billing", "plans"],
    queryFn: () => billing.getPlans(),
    meta: { isTransient: true }
  });
}

/** Resolves to the user's plan after the purchase, or to null when they cancelled it. */
export function usePurchaseMutation() {
  const { billing } = useServices();
  const recordEntitlement = useRecordEntitlement();
  return useMutation({
    mutationFn: async (planId) => recordEntitlement(await billing.purchase(planId))
  });
}

/** Resolves to the user's plan, or to null when the store knows of no subscription. */
export function useRestoreMutation() {
  const { billing } = useServices();
  const recordEntitlement = useRecordEntitlement();
  return useMutation({ mutationFn: async () => recordEntitlement(await billing.restore()) });
}

/**
 * Posts the store's current entitlement, which records renewals. As an always stale query, it runs
 * on mount, after sign-in, on reconnecting and on each return to the foreground.
 */
export function useEntitlementSyncQuery() {
  const { billing } = useServices();
  const recordEntitlement = useRecordEntitlement();
  const accountId = useSessionStore(({ session }) => (session?.isGuest ? null : session?.userId));
  return useQuery({
    queryKey: ["billing", "entitlement", accountId],
    queryFn: async () => recordEntitlement(await billing.currentEntitlement()),
    enabled: Boolean(accountId),
    staleTime: 0,
    meta: { isTransient: true }
  });
}
