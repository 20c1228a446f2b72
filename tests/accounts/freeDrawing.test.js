import { act, renderHook, waitFor } from "@testing-library/react-native";
import { meKey } from "../../api/me";
import { useAllowance } from "../../hooks/useAllowance";
import { useEntitlementSync } from "../../hooks/useEntitlementSync";
import { unavailableBilling } from "../../services/billing";
import { useDeviceStore } from "../../stores/deviceStore";
import { createTestQueryClient, createWrapper } from "../support/providers";

const MEMBER = {
  id: "member",
  is_guest: false,
  plan: "none",
  free_drawing_used: false,
  remaining_entry_count: 1
};
const USED = { free_drawing_used: true, remaining_entry_count: 0 };

function renderAllowance(me) {
  const queryClient = createTestQueryClient();
  queryClient.setQueryDefaults(meKey, { staleTime: Infinity });
  queryClient.setQueryData(meKey, me);
  const wrapper = createWrapper({ queryClient, services: { billing: unavailableBilling } });
  const { result } = renderHook(
    () => {
      useEntitlementSync();
      return useAllowance();
    },
    { wrapper }
  );
  return { result, setMe: (nextMe) => act(() => queryClient.setQueryData(meKey, nextMe)) };
}

const isFlagSet = () => useDeviceStore.getState().isFreeDrawingUsed;

beforeEach(() => useDeviceStore.setState({ isFreeDrawingUsed: false }));

test("a guest's used free drawing sets the device's flag", () => {
  renderAllowance({ ...MEMBER, ...USED, is_guest: true });

  expect(isFlagSet()).toBe(true);
});

test("a member's free drawing sets the flag when it finishes", async () => {
  const { setMe } = renderAllowance(MEMBER);

  setMe({ ...MEMBER, ...USED });

  await waitFor(() => expect(isFlagSet()).toBe(true));
});

test("signing in to an account that drew elsewhere leaves the flag unset", async () => {
  const { result, setMe } = renderAllowance({ ...MEMBER, id: "guest", is_guest: true });

  setMe({ ...MEMBER, ...USED });

  await waitFor(() => expect(result.current.id).toBe("member"));
  expect(isFlagSet()).toBe(false);
});

test.each([
  ["none", 0],
  ["basic", 1]
])("with the flag set and plan=%s, %d entries remain", (plan, expectedCount) => {
  useDeviceStore.setState({ isFreeDrawingUsed: true });

  const { result } = renderAllowance({ ...MEMBER, plan });

  expect(result.current.remaining_entry_count).toBe(expectedCount);
});
