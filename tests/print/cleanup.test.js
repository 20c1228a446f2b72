import { renderHook } from "@testing-library/react-native";
import { usePrintOutputCleanup } from "../../hooks/usePrintJob";
import { endSession, startSession } from "../../stores/sessionStore";
import { createWrapper } from "../support/providers";
import { createTokens } from "../support/server";

test("signing out deletes the latest PDF", () => {
  const printing = { clear: jest.fn() };
  startSession(createTokens("user"));
  renderHook(usePrintOutputCleanup, { wrapper: createWrapper({ services: { printing } }) });

  endSession();

  expect(printing.clear).toHaveBeenCalledTimes(1);
});
