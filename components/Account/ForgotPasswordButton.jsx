import { router } from "expo-router";
import { useMeQuery } from "../../api/me";
import Button from "../common/Button";

/** Opens the password reset for the signed-in account, which then leads to `nextHref`. */
export default function ForgotPasswordButton({ nextHref }) {
  const { data: me } = useMeQuery();
  const href = { pathname: "/reset-password", params: { email: me?.email, next: nextHref } };
  return <Button label="Forgot your password?" variant="text" onPress={() => router.push(href)} />;
}
