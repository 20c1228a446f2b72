import { renderHook } from "@testing-library/react-native";
import { useBackButton } from "../../hooks/useBackButton";

const mockNavigation = { setOptions: jest.fn() };
jest.mock("expo-router", () => ({
  useFocusEffect: jest.fn(),
  useNavigation: () => mockNavigation
}));

test("iOS's back swipe is disabled only while the screen handles Back itself", () => {
  const { rerender } = renderHook((isEnabled) => useBackButton(jest.fn(), isEnabled), {
    initialProps: true
  });
  expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });

  rerender(false);

  expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: true });
});
