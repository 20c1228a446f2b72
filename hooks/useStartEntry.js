import { router } from "expo-router";
import { useAllowance } from "./useAllowance";

/** Returns the handler of the + button. With an unknown allowance, the server checks at Draw. */
export function useStartEntry() {
  const allowance = useAllowance();
  return () => router.push(allowance?.remaining_entry_count === 0 ? "/quota" : "/new/photo");
}
