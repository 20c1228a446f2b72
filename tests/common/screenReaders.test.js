import { act, render, renderHook, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import Notice from "../../components/common/Notice";
import SwitchRow from "../../components/common/SwitchRow";
import TextField from "../../components/common/TextField";
import { createWrapper } from "../support/providers";

const wrapper = createWrapper();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("an error notice is announced", () => {
  render(<Notice tone="error" title="Couldn't draw." message="No redraw was used." />, { wrapper });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Couldn't draw. No redraw was used."
  );
});

test("an info notice is not announced", () => {
  render(<Notice message="Prints carry a watermark." />, { wrapper });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("a field's error is announced", () => {
  const { result: form } = renderHook(() => useForm({ defaultValues: { name: "" } }));
  render(<TextField control={form.current.control} name="name" label="Name" />, { wrapper });

  act(() => form.current.setError("name", { message: "Enter a name." }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a name.");
});

test("a switch has a native accessibility label", () => {
  render(<SwitchRow label="Remind me" isOn />, { wrapper });

  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Remind me");
});
