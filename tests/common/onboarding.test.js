import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import OnboardingScreen from "../../components/Onboarding/OnboardingScreen";
import { createWrapper } from "../support/providers";

jest.mock("expo-router", () => ({ router: { push: jest.fn(), replace: jest.fn() } }));

test("the last panel's button requests the photo permission", () => {
  const photoLibrary = { requestPermission: jest.fn() };
  render(<OnboardingScreen />, { wrapper: createWrapper({ services: { photoLibrary } }) });
  const contentOffset = { x: 2 * Dimensions.get("window").width };
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset } });

  fireEvent.press(screen.getByText("Make today's drawing"));

  expect(photoLibrary.requestPermission).toHaveBeenCalledTimes(1);
});
