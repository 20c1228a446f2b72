import { createLengthRules } from "../../utils/validation";

const { validate } = createLengthRules({ min: 1, max: 2 }, "Name it.");

test("a family emoji counts as one character", () => {
  expect(validate("👨‍👩‍👧‍👦👨‍👩‍👧‍👦")).toBe(true);
});

test("text over the limit is rejected with the limit", () => {
  expect(validate("abc")).toBe("Use 2 characters or fewer.");
});

test("whitespace alone counts as empty", () => {
  expect(validate("  ")).toBe("Name it.");
});
